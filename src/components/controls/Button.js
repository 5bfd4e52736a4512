import { memo } from 'react';
import createThemedStyles from '../../hooks/createThemedStyles';
import AppText from '../typography/AppText';
import Icon from '../typography/Icon';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  link: 'link',
  danger: 'onPrimary',
};

/** `color` overrides the label colour of `variant`. */
const Button = ({
  label,
  icon,
  variant = 'primary',
  color = LABEL_COLORS[variant],
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  secondary: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  link: { paddingHorizontal: spacing.md },
  danger: { backgroundColor: colors.danger },
}));

export default memo(Button);
