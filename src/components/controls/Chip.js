import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import AppText from '../typography/AppText';
import Icon from '../typography/Icon';
import Touchable from './Touchable';

/**
 * `leading` is an element before the label, and `count` is text after it.
 * With `role` "checkbox" or "radio", `isSelected` is also the checked state.
 * The touch target is taller than the outline, so wrapped chips need no row gap.
 */
const Chip = ({
  label,
  icon,
  leading,
  count,
  trailingIcon,
  isSelected = false,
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
          leading && styles.chipWithLeading,
          isSelected && styles.selectedChip,
        ]}
      >
        {leading}
        {icon && <Icon icon={icon} color={color} size={14} />}
        <AppText
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {count !== undefined && (
          <AppText
            variant="caption"
            color={isSelected ? color : 'text'}
            style={styles.count}
          >
            {count}
          </AppText>
        )}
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
    gap: 6,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  chipWithLeading: { paddingStart: 7, paddingVertical: 5 },
  selectedChip: { borderColor: colors.tint, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
  count: { fontWeight: '700' },
}));

export default memo(Chip);
