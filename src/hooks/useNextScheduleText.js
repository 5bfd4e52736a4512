import { useSelector } from 'react-redux';
import { formatNextSchedule } from '../domain/focus/focusText';
import { selectHasAccess } from '../store/selectors/focus';
import useEffectiveFocus from './useEffectiveFocus';
import useIs24Hour from './useIs24Hour';

/**
 * Returns "Work starts tomorrow at 09:00", or null if focus is on, no schedule
 * is enabled or the listener is not connected.
 */
export default function useNextScheduleText() {
  const { focus, now } = useEffectiveFocus();
  const is24Hour = useIs24Hour();
  const hasAccess = useSelector(selectHasAccess);
  return focus.mode === 'off' && hasAccess
    ? formatNextSchedule(focus.schedules, now, is24Hour)
    : null;
}
