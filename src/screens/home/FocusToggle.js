import { memo, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { FOCUS_MODES } from '../../domain/focus/focusState';
import createThemedStyles from '../../hooks/createThemedStyles';
import { TRANSITION } from '../../theme';
import FocusOption from './FocusOption';
import useAnimatedColors from './useAnimatedColors';

const OPTION_PERCENT = 100 / FOCUS_MODES.length;

const FocusToggle = ({ mode, palette, onChange }) => {
  const styles = useStyles();
  const selectedIndex = FOCUS_MODES.indexOf(mode);
  const position = useSharedValue(selectedIndex);
  const positionStyle = useAnimatedStyle(() => ({
    left: `${position.value * OPTION_PERCENT}%`,
  }));
  const trackStyle = useAnimatedColors(palette.track);
  const thumbStyle = useAnimatedColors(palette.thumb, palette.thumbBorder);

  useEffect(() => {
    position.value = withTiming(selectedIndex, TRANSITION);
  }, [position, selectedIndex]);

  return (
    <Animated.View style={[styles.track, trackStyle]}>
      <View role="radiogroup" aria-label="Focus mode" style={styles.options}>
        <Animated.View style={[styles.thumb, thumbStyle, positionStyle]} />
        {FOCUS_MODES.map(option => (
          <FocusOption
            key={option}
            mode={option}
            isSelected={option === mode}
            color={option === mode ? palette.thumbText : palette.mutedText}
            onSelect={onChange}
          />
        ))}
      </View>
    </Animated.View>
  );
};

const useStyles = createThemedStyles(({ radius, spacing }) => ({
  track: { padding: spacing.xs, borderRadius: radius.lg },
  options: { flexDirection: 'row' },
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: `${OPTION_PERCENT}%`,
    borderWidth: 1,
    borderRadius: radius.md,
  },
}));

export default memo(FocusToggle);
