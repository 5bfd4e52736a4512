import { memo } from 'react';
import { View } from 'react-native';
import Touchable from '../components/controls/Touchable';
import AppText from '../components/typography/AppText';
import Icon from '../components/typography/Icon';
import createThemedStyles from '../hooks/createThemedStyles';

const MAX_BADGE_COUNT = 99;

const TabBarItem = ({
  label,
  icon,
  unreadCount = 0,
  isSelected,
  ...touchableProps
}) => {
  const styles = useStyles();
  const color = isSelected ? 'link' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      style={styles.item}
      {...touchableProps}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={icon} color={color} size={22} />
        {unreadCount > 0 && (
          <View style={styles.badge}>
            <AppText
              color="onPrimary"
              maxFontSizeMultiplier={1.3}
              style={styles.badgeText}
            >
              {unreadCount > MAX_BADGE_COUNT
                ? `${MAX_BADGE_COUNT}+`
                : unreadCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant={isSelected ? 'badge' : 'small'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  item: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selectedIndicator: { backgroundColor: colors.tint },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    end: 0,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  badgeText: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    textAlign: 'center',
  },
}));

export default memo(TabBarItem);
