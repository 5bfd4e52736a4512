import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import DayToggle, { TARGET_WIDTH } from './DayToggle';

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

// Below this window width, the weekend wraps to a second row.
const MIN_SINGLE_ROW_WIDTH = 352;

const toggleDay = (days, day) =>
  days.includes(day)
    ? days.filter(otherDay => otherDay !== day)
    : [...days, day].sort();

/** The selected `days` are grey unless the schedule `isEnabled`. */
const DayPicker = ({ label, days, isEnabled = true, onChange }) => {
  const isWrapped = useWindowDimensions().width < MIN_SINGLE_ROW_WIDTH;
  return (
    <View
      role="group"
      aria-label={label}
      style={isWrapped ? styles.grid : styles.row}
    >
      {WEEKDAYS.map(([day, name]) => (
        <DayToggle
          key={day}
          name={name}
          shortName={name.slice(0, isWrapped ? 3 : 1)}
          isSelected={days.includes(day)}
          tone={isEnabled ? 'info' : 'neutral'}
          onPress={() => onChange(toggleDay(days, day))}
          style={isWrapped && styles.gridCell}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  // On a 360 dp screen, the row extends into the card's padding.
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    minWidth: WEEKDAYS.length * TARGET_WIDTH,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
  // Five cells of 20% can exceed the row's width by a rounding error.
  gridCell: { width: '19.9%' },
});

export default memo(DayPicker);
