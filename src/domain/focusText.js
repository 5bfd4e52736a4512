import { formatUpcomingTime } from './formatTime';
import { findNextPeriod } from './schedules';

/** Returns "Work starts tomorrow at 09:00", or null if no schedule will start. */
export function formatNextSchedule(schedules, now, is24Hour) {
  const period = findNextPeriod(schedules, now);
  if (!period) {
    return null;
  }
  const startText = formatUpcomingTime(period.startsAt, now, is24Hour);
  return `${period.names[0]} starts ${startText}`;
}
