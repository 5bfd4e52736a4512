import { memo } from 'react';
import { View } from 'react-native';
import useTheme from '../../hooks/useTheme';

/** Draws the decorative lucide component `icon` in a colour of the theme. */
const Icon = ({ icon: Glyph, color = 'muted', size = 20, style }) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
};

export default memo(Icon);
