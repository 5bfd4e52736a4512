import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import Icon from '../../components/typography/Icon';
import useTheme from '../../hooks/useTheme';
import { FOCUS_MODE_OPTIONS } from './focusModes';

const STROKE_WIDTH = 6;

/** The icon of `mode` inside a clockwise arc of `percent` of a circle. */
const TimerRing = ({ mode, palette, percent, size }) => {
  const { colors } = useTheme();
  const { text, mutedText } = palette;
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    stroke: colors[text],
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.rotated}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} strokeOpacity={0.18} />
          {percent > 0 && (
            <Circle
              {...circleProps}
              strokeLinecap="round"
              strokeDasharray={[(circumference * percent) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      <Icon
        icon={FOCUS_MODE_OPTIONS[mode].icon}
        color={mode === 'off' ? mutedText : text}
        size={Math.round(size * 0.38)}
        style={styles.icon}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle's stroke starts at three o'clock.
  rotated: { transform: [{ rotate: '-90deg' }] },
  icon: { position: 'absolute' },
});

export default memo(TimerRing);
