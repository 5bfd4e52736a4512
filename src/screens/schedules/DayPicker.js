import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import DayToggle from './DayToggle';

// The numbers are those of `Date.prototype.getDay`.
const WEEKDAYS = [
  [1, 'Monday'],
  [2, 'Tuesday'],
  [3, 'Wednesday'],
  [4, 'Thursday'],
  [5, 'Friday'],
  [6, 'Saturday'],
  [0, 'Sunday'],
];

const toggleDay = (days, day) =>
  days.includes(day)
    ? days.filter(otherDay => otherDay !== day)
    : [...days, day].sort();

/** The selected `days` are grey unless the schedule `isEnabled`. */
const DayPicker = ({ label, days, isEnabled = true, onChange }) => (
  <View role="group" aria-label={label} style={styles.days}>
    {WEEKDAYS.map(([day, name]) => (
      <DayToggle
        key={day}
        name={name}
        isSelected={days.includes(day)}
        tone={isEnabled ? 'info' : 'neutral'}
        onPress={() => onChange(toggleDay(days, day))}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  // The margin makes each target 44 dp wide on a 360 dp screen.
  days: { flexDirection: 'row', marginHorizontal: -7 },
});

export default memo(DayPicker);
