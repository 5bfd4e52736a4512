import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import AppText from '../typography/AppText';
import Touchable from './Touchable';

/** Each option is `{value, label, testID}`. `label` is the accessible name. */
const SegmentedControl = ({ label, options, value, onChange, style }) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                color={isSelected ? 'onPrimary' : 'muted'}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  track: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
  target: { flexGrow: 1, flexShrink: 1, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.sm,
  },
  selected: { backgroundColor: colors.primary },
  label: { fontWeight: '500', textAlign: 'center' },
}));

export default memo(SegmentedControl);
