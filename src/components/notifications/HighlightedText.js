import { Fragment, memo } from 'react';
import { Text } from 'react-native';
import { getExcerpt, PREVIEW_LINE_COUNT } from '../../domain/inbox/rowText';
import { findMatchRanges } from '../../domain/textSearch';
import createThemedStyles from '../../hooks/createThemedStyles';
import AppText from '../typography/AppText';

/** Marks the matches of `foldedQuery` in the whole text or in its excerpt. */
const HighlightedText = ({ text, foldedQuery, isExpanded, ...textProps }) => {
  const styles = useStyles();
  const shownText = isExpanded ? text : getExcerpt(text, foldedQuery);
  const ranges = findMatchRanges(shownText, foldedQuery);
  // A line limit could hide the match, and its excerpt is already short.
  const isClamped = !isExpanded && ranges.length === 0;
  return (
    <AppText
      numberOfLines={isClamped ? PREVIEW_LINE_COUNT : undefined}
      {...textProps}
    >
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {shownText.slice(ranges[index - 1]?.end, start)}
          <Text testID="search-match" style={styles.match}>
            {shownText.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {shownText.slice(ranges.at(-1)?.end)}
    </AppText>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  match: { color: colors.onBright, backgroundColor: colors.highlight },
}));

export default memo(HighlightedText);
