import { Picker } from '@react-native-picker/picker';
import { memo } from 'react';
import { View } from 'react-native';
import FormField from '../../components/forms/FormField';
import createThemedStyles from '../../hooks/createThemedStyles';
import useTheme from '../../hooks/useTheme';

/** Each option is `{value, label}`. */
const PickerField = ({ label, options, value, onChange, testID }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <FormField label={label}>
      <View style={styles.box}>
        <Picker
          aria-label={label}
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          // The first argument is a string on the web, so the index is used.
          onValueChange={(_, index) => onChange(options[index].value)}
          dropdownIconColor={colors.muted}
          testID={testID}
          style={styles.picker}
        >
          {options.map(option => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
    </FormField>
  );
};

const useStyles = createThemedStyles(
  ({ colors, radius, spacing, touchTarget, typography }) => ({
    box: {
      paddingHorizontal: spacing.sm,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.md,
      backgroundColor: colors.background,
    },
    picker: {
      minHeight: touchTarget,
      borderWidth: 0,
      borderRadius: radius.md,
      backgroundColor: colors.background,
      color: colors.text,
      fontFamily: 'System',
      fontSize: typography.label.fontSize,
    },
  }),
);

export default memo(PickerField);
