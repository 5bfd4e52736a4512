import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import Segment from './Segment';

/**
 * Each option is `{value, label, tone, testID}`, where `tone` is its key of
 * `TONES` while selected. `label` is the accessible name.
 */
const SegmentedControl = ({ label, options, value, onChange }) => (
  <View role="radiogroup" aria-label={label} style={useStyles().track}>
    {options.map(option => (
      <Segment
        key={option.value}
        {...option}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

const useStyles = createThemedStyles(({ colors, radius }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
}));

export default memo(SegmentedControl);
