import { memo } from 'react';
import { View } from 'react-native';
import { formatElapsedTime } from '../../../domain/formatTime';
import createThemedStyles from '../../../hooks/createThemedStyles';
import AppText from '../../typography/AppText';
import HighlightedText from './HighlightedText';
import RowText from './RowText';

/** A row's app, time and unread dot, and its `title`, which is a `PreviewText`. */
const RowHeader = ({ row, title, now, words }) => {
  const styles = useStyles();
  const { record, isUnread, pinnedRecords, hasDeferredRecords } = row;
  return (
    <View style={styles.header}>
      <RowText
        {...title}
        words={words}
        isUnread={isUnread}
        style={styles.title}
      />
      <View
        style={[styles.source, (isUnread || pinnedRecords) && styles.dotInset]}
      >
        <AppText
          variant="caption"
          color="muted"
          numberOfLines={1}
          style={styles.appLabel}
        >
          <HighlightedText text={record.appLabel} words={words} />
        </AppText>
        <AppText variant="caption" color="muted">
          {` · ${formatElapsedTime(record.postedAt, now)}`}
        </AppText>
        {isUnread && <View role="img" aria-label="Unread" style={styles.dot} />}
        {hasDeferredRecords && (
          <AppText
            variant="captionStrong"
            color="link"
            numberOfLines={1}
            style={styles.updateLabel}
          >
            Updated
          </AppText>
        )}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  // The app and time move above a title that needs the whole width. `source`
  // grows only there, which keeps the dot at the end of its line.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1000, maxWidth: '100%' },
  source: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
  },
  appLabel: { flexShrink: 1 },
  dotInset: { paddingEnd: 14 },
  dot: {
    position: 'absolute',
    end: 0,
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.collected,
  },
  // Covers the app and time, so that the row keeps its height.
  updateLabel: {
    position: 'absolute',
    inset: 0,
    textAlign: 'right',
    backgroundColor: colors.card,
  },
}));

export default memo(RowHeader);
