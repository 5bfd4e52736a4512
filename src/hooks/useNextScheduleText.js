import { useSelector } from 'react-redux';
import { formatNextSchedule } from '../domain/focus/focusText';
import { selectCaptureError } from '../store/selectors/focus';
import useEffectiveFocus from './useEffectiveFocus';
import useIs24Hour from './useIs24Hour';

/**
 * Returns "Work starts tomorrow at 09:00", or null if focus is on, no schedule
 * is enabled or nothing can be collected.
 */
export default function useNextScheduleText() {
  const { focus, now } = useEffectiveFocus();
  const is24Hour = useIs24Hour();
  const captureError = useSelector(selectCaptureError);
  return focus.mode === 'off' && !captureError
    ? formatNextSchedule(focus.schedules, now, is24Hour)
    : null;
}
