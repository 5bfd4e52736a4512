import { memo } from 'react';
import Animated from 'react-native-reanimated';
import Touchable from '../../components/controls/Touchable';
import AppText from '../../components/typography/AppText';
import createThemedStyles from '../../hooks/createThemedStyles';
import useAnimatedColors from './useAnimatedColors';

const EndTimeChip = ({ label, isSelected, palette, ...touchableProps }) => {
  const styles = useStyles();
  const colorStyle = useAnimatedColors(
    isSelected ? palette.thumb : palette.track,
    isSelected ? palette.text : palette.track,
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <Animated.View style={[styles.chip, colorStyle]}>
        <AppText
          variant="captionStrong"
          color={isSelected ? palette.thumbText : palette.text}
        >
          {label}
        </AppText>
      </Animated.View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ radius, spacing }) => ({
  target: { flexGrow: 1, justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
}));

export default memo(EndTimeChip);
