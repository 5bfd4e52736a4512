import { memo } from 'react';
import Icon from '../components/typography/Icon';
import createThemedStyles from '../hooks/createThemedStyles';

const TabIcon = ({ icon, isSelected }) => {
  const styles = useStyles();
  return (
    <Icon
      icon={icon}
      color={isSelected ? 'link' : 'muted'}
      size={22}
      style={isSelected && styles.indicator}
    />
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
}));

export default memo(TabIcon);
