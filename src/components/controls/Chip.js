import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import AppText from '../typography/AppText';
import Icon from '../typography/Icon';
import Touchable from './Touchable';

/**
 * With `role` "checkbox" or "radio", `isSelected` is also the checked state.
 * The touch target is taller than the outline, so wrapped chips need no row gap.
 */
const Chip = ({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  isCompact = false,
  role = 'button',
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const color = isSelected ? 'link' : 'secondary';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View
        style={[
          styles.chip,
          isCompact && styles.compactChip,
          isSelected && styles.selectedChip,
        ]}
      >
        {icon && <Icon icon={icon} color={color} size={14} />}
        <AppText
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={14} />}
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  target: { maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  compactChip: { paddingHorizontal: spacing.xs },
  selectedChip: { borderColor: colors.tint, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
}));

export default memo(Chip);
