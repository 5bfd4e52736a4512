import { memo } from 'react';
import { View } from 'react-native';
import { formatRelativeTime } from '../../domain/formatTime';
import { getRecordBody, getRecordTitle } from '../../domain/inbox/rowText';
import createThemedStyles from '../../hooks/createThemedStyles';
import AppText from '../AppText';
import HighlightedText from './HighlightedText';

/** The title, app, time and text of a row's newest record. */
const RowSummary = ({ row, now, foldedQuery, isExpanded }) => {
  const styles = useStyles();
  const { record, isUnread, hasHeldArrival } = row;
  const body = getRecordBody(record);
  const time = hasHeldArrival
    ? 'Updated'
    : formatRelativeTime(record.postedAt, now);
  return (
    <>
      <View style={styles.header}>
        <HighlightedText
          text={getRecordTitle(record)}
          foldedQuery={foldedQuery}
          isExpanded={isExpanded}
          variant="strong"
          style={[styles.title, !isUnread && styles.readTitle]}
        />
        <View style={styles.source}>
          <AppText
            variant="caption"
            color="muted"
            numberOfLines={1}
            style={styles.appLabel}
          >
            {record.appLabel}
          </AppText>
          <AppText variant="caption" color={hasHeldArrival ? 'link' : 'muted'}>
            {` · ${time}`}
          </AppText>
          {isUnread && (
            <View role="img" aria-label="Unread" style={styles.unreadDot} />
          )}
        </View>
      </View>
      {body !== '' && (
        <HighlightedText
          text={body}
          foldedQuery={foldedQuery}
          isExpanded={isExpanded}
          color="secondary"
        />
      )}
    </>
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  readTitle: { fontWeight: '400' },
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '58%',
    marginTop: 2,
  },
  appLabel: { flexShrink: 1 },
  unreadDot: {
    width: 8,
    height: 8,
    marginStart: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.collected,
  },
}));

export default memo(RowSummary);
