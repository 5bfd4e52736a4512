import { memo, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Touchable from '../../components/controls/Touchable';
import AppText from '../../components/typography/AppText';
import Icon from '../../components/typography/Icon';
import { FOCUS_MODES } from '../../domain/focus';
import createThemedStyles from '../../hooks/createThemedStyles';
import useTheme from '../../hooks/useTheme';
import { TRANSITION } from '../../theme';
import { FOCUS_MODE_DETAILS } from './focusModes';

const SEGMENT_PERCENT = 100 / FOCUS_MODES.length;

const FocusToggle = ({ mode, onChange }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const selectedIndex = FOCUS_MODES.indexOf(mode);
  const position = useSharedValue(selectedIndex);
  const positionStyle = useAnimatedStyle(() => ({
    left: `${position.value * SEGMENT_PERCENT}%`,
  }));
  const backgroundColor = colors[FOCUS_MODE_DETAILS[mode].background];

  useEffect(() => {
    position.value = withTiming(selectedIndex, TRANSITION);
  }, [position, selectedIndex]);

  return (
    <View style={styles.track}>
      <View role="radiogroup" aria-label="Focus mode" style={styles.segments}>
        <Animated.View
          style={[styles.thumb, { backgroundColor }, positionStyle]}
        />
        {FOCUS_MODES.map(option => {
          const { icon, label, foreground } = FOCUS_MODE_DETAILS[option];
          const color = option === mode ? foreground : 'muted';
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={option === mode}
              testID={`focus-${option}`}
              onPress={() => onChange(option)}
              style={styles.segment}
            >
              <Icon icon={icon} color={color} size={24} />
              <AppText variant="label" color={color} style={styles.label}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  track: {
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
  segments: { flexDirection: 'row' },
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: `${SEGMENT_PERCENT}%`,
    borderRadius: radius.sm,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
  },
  label: { textAlign: 'center' },
}));

export default memo(FocusToggle);
