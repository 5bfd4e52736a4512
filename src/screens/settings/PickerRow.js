import { Picker } from '@react-native-picker/picker';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ListRow from '../../components/layout/ListRow';
import createThemedStyles from '../../hooks/createThemedStyles';

/** A label-and-value row below a transparent `Picker`. Each option is `{value, label}`. */
const PickerRow = ({ title, subtitle, options, value, onChange, testID }) => {
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  const label = subtitle ? `${title}, ${subtitle}` : title;
  return (
    <View
      onTouchStart={() => setIsPressed(true)}
      onTouchEnd={() => setIsPressed(false)}
      onTouchCancel={() => setIsPressed(false)}
    >
      <ListRow
        aria-hidden
        hasChevron
        title={title}
        subtitle={subtitle}
        value={options.find(option => option.value === value)?.label ?? value}
        style={isPressed && styles.pressed}
      />
      <Picker
        aria-label={label}
        accessibilityLabel={label}
        prompt={title}
        selectedValue={value}
        // The first argument is a string on the web, so the index is used.
        onValueChange={(_, index) => onChange(options[index].value)}
        testID={testID}
        style={[StyleSheet.absoluteFill, styles.picker]}
      >
        {options.map(option => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, opacity }) => ({
  pressed: { opacity: opacity.pressed },
  // TalkBack skips a view whose opacity is 0.
  picker: { opacity: 0.002, backgroundColor: colors.card, color: colors.text },
}));

export default memo(PickerRow);
