import { memo } from 'react';
import { View } from 'react-native';
import { formatElapsedTime } from '../../domain/formatTime';
import { getRecordBody } from '../../domain/inbox/rowText';
import createThemedStyles from '../../hooks/createThemedStyles';
import AppText from '../typography/AppText';
import HighlightedText from './HighlightedText';

/** Includes the record's title where it differs from `rowTitle`. */
const EarlierRecord = ({ record, rowTitle, now, foldedQuery, isExpanded }) => {
  const styles = useStyles();
  const text = [
    record.title !== rowTitle && record.title,
    getRecordBody(record),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View testID="earlier-record" style={styles.record}>
      <HighlightedText
        text={text}
        foldedQuery={foldedQuery}
        isExpanded={isExpanded}
        color="secondary"
        style={styles.text}
      />
      <AppText variant="caption" color="muted">
        {formatElapsedTime(record.postedAt, now)}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  record: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingStart: spacing.sm,
    borderStartWidth: 2,
    borderColor: colors.border,
  },
  text: { flex: 1 },
}));

export default memo(EarlierRecord);
