import { memo } from 'react';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import createThemedStyles from '../../hooks/createThemedStyles';
import useTheme from '../../hooks/useTheme';
import { TRANSITION } from '../../theme';

const THUMB_SIZE = 22;
const THUMB_OFFSET = 18;
const TRACK_PADDING = 3;

/** Draws a switch's state. The enclosing `Touchable` has the role `switch`. */
const SwitchIndicator = ({ isOn }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const trackColor = isOn ? colors.primary : colors.inactive;
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(trackColor, TRANSITION),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, TRANSITION) },
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Animated.View>
  );
};

const useStyles = createThemedStyles(({ colors, radius }) => ({
  track: {
    width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
  },
}));

export default memo(SwitchIndicator);
