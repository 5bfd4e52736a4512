import { startOfYear } from 'date-fns/startOfYear';
import { memo } from 'react';
import { getLocalTime, getMinuteOfDay } from '../../domain/localTime';
import useServices from '../../hooks/useServices';
import FormField from './FormField';

/** Edits `minuteOfDay`, the minutes after midnight, with the system's picker. */
const TimeOfDayField = ({ label, minuteOfDay, onChange, style }) => {
  const { clock, DateTimeField } = useServices();
  // No zone changes its offset on 1 January, so that date has every minute.
  const date = startOfYear(clock.getTime());
  return (
    <FormField label={label} style={style}>
      <DateTimeField
        mode="time"
        label={label}
        value={getLocalTime(date, minuteOfDay)}
        onChange={time => onChange(getMinuteOfDay(time))}
      />
    </FormField>
  );
};

export default memo(TimeOfDayField);
