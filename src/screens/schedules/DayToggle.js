import { memo } from 'react';
import { View } from 'react-native';
import Touchable from '../../components/controls/Touchable';
import AppText from '../../components/typography/AppText';
import createThemedStyles from '../../hooks/createThemedStyles';
import useTheme from '../../hooks/useTheme';
import { TONES } from '../../theme';

export const TARGET_WIDTH = 44;

const DayToggle = ({ name, shortName, isSelected, tone, onPress, style }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];
  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.circle,
          isSelected && { backgroundColor: colors[background] },
        ]}
      >
        <AppText
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={isSelected ? foreground : 'muted'}
          maxFontSizeMultiplier={1.4}
        >
          {shortName}
        </AppText>
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ radius }) => ({
  // Seven targets of the default minimum width do not fit in a card.
  target: {
    minWidth: TARGET_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radius.pill,
  },
}));

export default memo(DayToggle);
