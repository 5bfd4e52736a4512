import { memo } from 'react';
import { View } from 'react-native';
import Touchable from '../../components/controls/Touchable';
import AppText from '../../components/typography/AppText';
import createThemedStyles from '../../hooks/createThemedStyles';
import useTheme from '../../hooks/useTheme';
import { TONES } from '../../theme';

const DayToggle = ({ name, isSelected, tone, onPress }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];
  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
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
          maxFontSizeMultiplier={1.6}
        >
          {name[0]}
        </AppText>
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ radius }) => ({
  // Seven targets of the default minimum width do not fit in a card.
  target: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '88%',
    maxWidth: 40,
    aspectRatio: 1,
    borderRadius: radius.pill,
  },
}));

export default memo(DayToggle);
