import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/typography/AppText';
import Icon from '../../components/typography/Icon';
import { formatFocusSummary } from '../../domain/focus/homeText';
import { formatCount } from '../../domain/formatCount';
import createThemedStyles from '../../hooks/createThemedStyles';
import useEffectiveFocus from '../../hooks/useEffectiveFocus';
import useIs24Hour from '../../hooks/useIs24Hour';
import { selectUnreadCount } from '../../store/selectors/inbox';

const CAPTION_PROPS = { variant: 'caption', color: 'muted' };

const UnreadSummary = ({ appCount }) => {
  const styles = useStyles();
  const unreadCount = useSelector(selectUnreadCount);
  const { focus, now } = useEffectiveFocus();
  const summaryText = formatFocusSummary(focus.summary, now, useIs24Hour());
  const isInboxEmpty = useSelector(state => state.notifications.count === 0);
  const readTitle = isInboxEmpty ? 'Your inbox is empty' : 'All caught up';
  const hasUnread = unreadCount > 0;
  return (
    <View style={styles.summary}>
      {hasUnread ? (
        <AppText
          testID="unread-count"
          variant="display"
          maxFontSizeMultiplier={1.2}
        >
          {unreadCount}
        </AppText>
      ) : (
        <Icon icon={CircleCheck} color="success" size={30} />
      )}
      <View style={styles.text}>
        <AppText variant="strong">{hasUnread ? 'unread' : readTitle}</AppText>
        {!hasUnread && (
          <AppText {...CAPTION_PROPS}>
            <AppText testID="unread-count" {...CAPTION_PROPS}>
              0
            </AppText>{' '}
            unread
          </AppText>
        )}
        {summaryText && (
          <AppText testID="focus-summary" {...CAPTION_PROPS}>
            {summaryText}
          </AppText>
        )}
        {hasUnread && !summaryText && (
          <AppText {...CAPTION_PROPS}>
            from {formatCount(appCount, 'app')}
          </AppText>
        )}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  summary: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
}));

export default memo(UnreadSummary);
