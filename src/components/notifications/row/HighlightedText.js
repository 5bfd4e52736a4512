import { Fragment, memo } from 'react';
import { Text } from 'react-native';
import { findMatchRanges } from '../../../domain/textSearch';
import createThemedStyles from '../../../hooks/createThemedStyles';

/** `text` with the matches of `words` marked. It must be inside a `Text`. */
const HighlightedText = ({ text, words }) => {
  const styles = useStyles();
  const ranges = findMatchRanges(text, words);
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end, start)}
          <Text testID="search-match" style={styles.match}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end)}
    </>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  match: {
    borderRadius: 3,
    color: colors.onBright,
    backgroundColor: colors.highlight,
  },
}));

export default memo(HighlightedText);
