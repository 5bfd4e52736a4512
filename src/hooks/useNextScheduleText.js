import { formatNextSchedule } from '../domain/focusText';
import useEffectiveFocus from './useEffectiveFocus';
import useIs24Hour from './useIs24Hour';

/** Returns "Work starts tomorrow at 09:00", or null if focus is on or none is due. */
export default function useNextScheduleText() {
  const { focus, now } = useEffectiveFocus();
  const is24Hour = useIs24Hour();
  return focus.mode === 'off'
    ? formatNextSchedule(focus.schedules, now, is24Hour)
    : null;
}
