import { memo } from 'react';
import { Pressable } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';

/**
 * The base of every control: a full touch target with pressed feedback. Inside
 * a swipeable, `component` must be gesture-handler's `Pressable`.
 */
const Touchable = ({
  component: Component = Pressable,
  role = 'button',
  disabled,
  style,
  ...pressableProps
}) => {
  const styles = useStyles();
  return (
    <Component
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
};

const useStyles = createThemedStyles(({ opacity, touchTarget }) => ({
  target: { minWidth: touchTarget, minHeight: touchTarget },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));

export default memo(Touchable);
