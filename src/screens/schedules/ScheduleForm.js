import { memo } from 'react';
import { View } from 'react-native';
import FieldError from '../../components/forms/FieldError';
import FormField from '../../components/forms/FormField';
import TextField from '../../components/forms/TextField';
import TimeOfDayField from '../../components/forms/TimeOfDayField';
import Card from '../../components/layout/Card';
import Subtitle from '../../components/typography/Subtitle';
import { formatScheduleLength } from '../../domain/focus/focusText';
import { isOvernight } from '../../domain/focus/schedules';
import createThemedStyles from '../../hooks/createThemedStyles';
import DayPicker from './DayPicker';

const ScheduleForm = ({ draft, errors, onChange }) => {
  const styles = useStyles();
  const daysLabel = isOvernight(draft) ? 'Days it starts' : 'Days';
  const renderTimeField = (label, fieldName) => (
    <TimeOfDayField
      label={label}
      minuteOfDay={draft[fieldName]}
      onChange={minuteOfDay => onChange({ [fieldName]: minuteOfDay })}
      style={styles.timeField}
    />
  );
  return (
    <Card>
      <TextField
        label="Name"
        placeholder="Study, gym, dinner…"
        testID="schedule-name"
        value={draft.name}
        error={errors.name}
        onChangeText={name => onChange({ name })}
      />
      <FormField label={daysLabel} error={errors.days}>
        <DayPicker
          label={daysLabel}
          days={draft.days}
          onChange={days => onChange({ days })}
        />
      </FormField>
      <View style={styles.times}>
        {renderTimeField('Start', 'startMinute')}
        {renderTimeField('End', 'endMinute')}
      </View>
      {errors.time ? (
        <FieldError message={errors.time} />
      ) : (
        <Subtitle text={formatScheduleLength(draft)} />
      )}
    </Card>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  timeField: { flexGrow: 1, minWidth: '45%' },
}));

export default memo(ScheduleForm);
