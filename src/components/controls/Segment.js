import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import useTheme from '../../hooks/useTheme';
import { TONES } from '../../theme';
import AppText from '../typography/AppText';
import Touchable from './Touchable';

const MAX_SHORT_LABEL_LENGTH = 10;

/** One option of a `SegmentedControl`. */
const Segment = ({ label, tone = 'primary', isSelected, onPress, testID }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      testID={testID}
      onPress={onPress}
      style={[
        styles.target,
        label.length > MAX_SHORT_LABEL_LENGTH && styles.wideTarget,
      ]}
    >
      <View
        style={[
          styles.segment,
          isSelected && { backgroundColor: colors[background] },
        ]}
      >
        <AppText color={isSelected ? foreground : 'muted'} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  target: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: 1,
    paddingVertical: spacing.xs,
  },
  wideTarget: { flex: 1.2 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.background,
  },
  label: { fontWeight: '500', textAlign: 'center' },
}));

export default memo(Segment);
