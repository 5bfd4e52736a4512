import { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import useTheme from '../../hooks/useTheme';
import { TRANSITION } from '../../theme';

/** Returns a style that animates to the two theme colours of these names. */
export default function useAnimatedColors(
  backgroundName,
  borderName = backgroundName,
) {
  const { colors } = useTheme();
  const backgroundColor = colors[backgroundName];
  const borderColor = colors[borderName];
  return useAnimatedStyle(() => ({
    backgroundColor: withTiming(backgroundColor, TRANSITION),
    borderColor: withTiming(borderColor, TRANSITION),
  }));
}
