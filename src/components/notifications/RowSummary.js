import { memo } from 'react';
import { View } from 'react-native';
import { formatElapsedTime } from '../../domain/formatTime';
import { getRecordBody, getRecordTitle } from '../../domain/inbox/rowText';
import createThemedStyles from '../../hooks/createThemedStyles';
import AppText from '../typography/AppText';
import HighlightedText from './HighlightedText';

/** The title, app, time and text of a row's newest record. */
const RowSummary = ({ row, now, foldedQuery, isExpanded }) => {
  const styles = useStyles();
  const { record, isUnread, hasHeldArrival } = row;
  const body = getRecordBody(record);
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
          <AppText variant="caption" color="muted">
            {` · ${formatElapsedTime(record.postedAt, now)}`}
          </AppText>
          {hasHeldArrival && (
            <AppText
              variant="captionStrong"
              color="link"
              numberOfLines={1}
              style={styles.arrivalMarker}
            >
              Updated
            </AppText>
          )}
        </View>
      </View>
      {isUnread && (
        <View role="img" aria-label="Unread" style={styles.unreadDot} />
      )}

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
  // The app and time move above a title that needs the whole width.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginEnd: 14,
  },
  title: { maxWidth: '100%' },
  readTitle: { fontWeight: '400' },
  source: { flexDirection: 'row', maxWidth: '100%' },
  appLabel: { flexShrink: 1 },
  unreadDot: {
    position: 'absolute',
    top: 6,
    end: 0,
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.collected,
  },
  // Covers the app and time, so that the row keeps its height.
  arrivalMarker: {
    position: 'absolute',
    inset: 0,
    textAlign: 'right',
    backgroundColor: colors.card,
  },
}));

export default memo(RowSummary);
