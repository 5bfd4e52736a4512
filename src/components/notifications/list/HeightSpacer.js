import { memo, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { TRANSITION } from '../../../theme';

/**
 * An empty view that animates from `initialHeight` to `height`. `withTiming`
 * skips the animation when the system asks for reduced motion.
 */
const HeightSpacer = ({ initialHeight, height }) => {
  const currentHeight = useSharedValue(initialHeight);
  const style = useAnimatedStyle(() => ({ height: currentHeight.value }));

  useEffect(() => {
    currentHeight.value = withTiming(height, TRANSITION);
  }, [currentHeight, height]);

  return <Animated.View style={style} />;
};

export default memo(HeightSpacer);
