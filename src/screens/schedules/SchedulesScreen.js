import Plus from 'lucide-react-native/icons/plus';
import { memo, useCallback } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../components/controls/Button';
import Screen from '../../components/layout/Screen';
import AppText from '../../components/typography/AppText';
import { MAX_SCHEDULE_COUNT } from '../../domain/focus/schedules';
import { SCHEDULE_LIMIT_MESSAGE } from '../../domain/focus/validateSchedule';
import { selectSchedules } from '../../store/selectors/focus';
import ScheduleCard from './ScheduleCard';

const SchedulesScreen = ({ navigation }) => {
  const schedules = useSelector(selectSchedules);
  const canNotify = useSelector(
    ({ device, settings }) =>
      device.permissions.notifications === 'granted' || !settings.hasUsedFocus,
  );
  const openEditor = useCallback(
    scheduleId => navigation.navigate('ScheduleEditor', { scheduleId }),
    [navigation],
  );
  return (
    <Screen hasBackButton isScrollable title="Schedules">
      <AppText color="secondary">
        Collect All turns on by itself.
        {canNotify &&
          ' When it ends, one notification tells you what is waiting.'}
      </AppText>
      {schedules.map(schedule => (
        <ScheduleCard
          key={schedule.id}
          schedule={schedule}
          onEdit={openEditor}
        />
      ))}
      {schedules.length < MAX_SCHEDULE_COUNT ? (
        <Button
          variant="secondary"
          color="link"
          icon={Plus}
          label="Add a schedule"
          testID="schedule-add"
          onPress={() => openEditor()}
        />
      ) : (
        <AppText color="muted">{SCHEDULE_LIMIT_MESSAGE}</AppText>
      )}
    </Screen>
  );
};

export default memo(SchedulesScreen);
