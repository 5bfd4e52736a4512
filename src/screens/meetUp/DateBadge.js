import { format } from 'date-fns/format';
import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/typography/AppText';
import createThemedStyles from '../../hooks/createThemedStyles';

const DateBadge = ({ time, isMuted }) => {
  const styles = useStyles();
  const color = isMuted ? 'muted' : 'link';
  return (
    <View style={[styles.badge, isMuted && styles.mutedBadge]}>
      <AppText variant="overline" color={color}>
        {format(time, 'EEE')}
      </AppText>
      <AppText variant="heading" color={color}>
        {format(time, 'd')}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  badge: {
    alignItems: 'center',
    minWidth: 54,
    padding: spacing.sm,
    paddingBottom: 6,
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
  mutedBadge: { backgroundColor: colors.background },
}));

export default memo(DateBadge);
