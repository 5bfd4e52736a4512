import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { memo } from 'react';
import { Platform } from 'react-native';
import DateTimeBox from '../components/forms/DateTimeBox';

/** Edits the date or the time of `value` (epoch ms) with the system's picker. */
const DateTimeField = ({ mode, value, label, onChange }) => {
  const pickerProps = {
    mode,
    value: new Date(value),
    onValueChange: (_event, date) => onChange(date.getTime()),
  };
  return Platform.OS === 'android' ? (
    <DateTimeBox
      mode={mode}
      value={value}
      label={label}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  ) : (
    <DateTimeBox mode={mode} value={value}>
      <DateTimePicker
        accessibilityLabel={label}
        display="compact"
        {...pickerProps}
      />
    </DateTimeBox>
  );
};

export default memo(DateTimeField);
