import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppIcon from '../../components/apps/AppIcon';
import Card from '../../components/layout/Card';
import AppText from '../../components/typography/AppText';
import Icon from '../../components/typography/Icon';
import { formatCount } from '../../domain/formatCount';
import createThemedStyles from '../../hooks/createThemedStyles';
import {
  selectInboxGroups,
  selectUnreadCount,
} from '../../store/selectors/inbox';

const MAX_ICON_COUNT = 3;

const UnreadCard = ({ onPress }) => {
  const styles = useStyles();
  const unreadCount = useSelector(selectUnreadCount);
  const groups = useSelector(selectInboxGroups).filter(
    group => group.unreadCount > 0,
  );
  return (
    <Card
      accessibilityHint="Opens the Inbox"
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.summary}>
        <AppText testID="unread-count" variant="display">
          {unreadCount}
        </AppText>
        <View>
          <AppText variant="strong">unread</AppText>
          <AppText variant="caption" color="muted">
            {unreadCount === 0
              ? 'You are all caught up'
              : `from ${formatCount(groups.length, 'app')}`}
          </AppText>
        </View>
      </View>
      {groups.slice(0, MAX_ICON_COUNT).map(({ packageName, appLabel }) => (
        <AppIcon
          key={packageName}
          packageName={packageName}
          appLabel={appLabel}
          size={24}
        />
      ))}
      <Icon icon={ChevronRight} />
    </Card>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
}));

export default memo(UnreadCard);
