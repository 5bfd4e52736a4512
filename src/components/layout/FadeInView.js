import { memo, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { TRANSITION } from '../../theme';

/** Fades in when it mounts, moving up by `distance`. */
const FadeInView = ({ distance = 0, style, ...viewProps }) => {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{ translateY: distance * (1 - progress.value) }],
  }));

  useEffect(() => {
    progress.value = withTiming(1, TRANSITION);
  }, [progress]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
};

export default memo(FadeInView);
