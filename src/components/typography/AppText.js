import { memo } from 'react';
import { Text } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import useTheme from '../../hooks/useTheme';

/** `variant` names a text style of the theme, and `color` one of its colours. */
const AppText = ({ variant = 'body', color = 'text', style, ...textProps }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Text
      style={[styles[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
};

const useStyles = createThemedStyles(({ typography }) => typography);

export default memo(AppText);
