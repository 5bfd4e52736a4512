import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '../typography/Icon';
import Touchable from './Touchable';

/** `label` is the accessible name. */
const IconButton = ({
  icon,
  label,
  color,
  size = 22,
  style,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    style={[styles.button, style]}
    {...touchableProps}
  >
    <Icon icon={icon} color={color} size={size} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});

export default memo(IconButton);
