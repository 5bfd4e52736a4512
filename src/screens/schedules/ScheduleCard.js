import { memo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { editSchedule } from '../../application/schedules';
import FieldError from '../../components/forms/FieldError';
import Card from '../../components/layout/Card';
import { validateSchedule } from '../../domain/focus/validateSchedule';
import createThemedStyles from '../../hooks/createThemedStyles';
import DayPicker from './DayPicker';
import ScheduleHeader from './ScheduleHeader';

const ScheduleCard = ({ schedule, onEdit }) => {
  const dispatch = useDispatch();
  const styles = useStyles();
  // Keyed by `schedule`, so that any later change to it removes the error.
  const [error, setError] = useState(null);

  function changeDays(days) {
    const draft = { ...schedule, days };
    const [message] = Object.values(validateSchedule(draft));
    if (message) {
      setError({ schedule, message });
    } else {
      dispatch(editSchedule(schedule.id, draft));
    }
  }

  return (
    <Card testID={`schedule-${schedule.id}`} style={styles.card}>
      <ScheduleHeader schedule={schedule} onEdit={onEdit} />
      <DayPicker
        label={`Days of ${schedule.name}`}
        days={schedule.days}
        isEnabled={schedule.isEnabled}
        onChange={changeDays}
      />
      <FieldError message={error?.schedule === schedule && error.message} />
    </Card>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: 2, paddingTop: spacing.sm, paddingBottom: 10 },
}));

export default memo(ScheduleCard);
