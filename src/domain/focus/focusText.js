import { format } from 'date-fns/format';
import { DAY_MS, MINUTES_PER_HOUR } from '../durations';
import { formatList } from '../formatList';
import {
  formatClockTime,
  formatMinutes,
  formatTimeOfDay,
  formatUpcomingTime,
} from '../formatTime';
import { findNextPeriod, getMinuteCount, isOvernight } from './schedules';

export const FOCUS_MODE_LABELS = {
  off: 'Off',
  collect_all: 'Collect All',
  hide_all: 'Hide All',
};

export const NOT_COLLECTING_TITLE = 'Nothing is being collected';

const MAX_SCHEDULE_NAME_COUNT = 2;

export const formatScheduleNames = names =>
  formatList(names, MAX_SCHEDULE_NAME_COUNT);

/**
 * Returns "07:00", or "Monday 07:00" from 24 hours ahead. It never returns
 * "tomorrow", because the indicator and the tile are not updated at midnight.
 */
export function formatEndTime(endsAt, now, is24Hour) {
  const clockTime = formatClockTime(endsAt, is24Hour);
  return endsAt - now < DAY_MS
    ? clockTime
    : `${format(endsAt, 'EEEE')} ${clockTime}`;
}

/** Returns the words that follow "until": "15:00" or "you stop it". */
export const formatEnd = (endsAt, now, is24Hour) =>
  endsAt === null ? 'you stop it' : formatEndTime(endsAt, now, is24Hour);

/** Returns "Work starts tomorrow at 09:00", or null if no schedule will start. */
export function formatNextSchedule(schedules, now, is24Hour) {
  const period = findNextPeriod(schedules, now);
  if (!period) {
    return null;
  }
  const startText = formatUpcomingTime(period.startsAt, now, is24Hour);
  return `${period.names[0]} starts ${startText}`;
}

/** Returns "09:00 to 12:00" or "22:30 to 07:00 the next day". */
export function formatScheduleTimes(schedule, is24Hour) {
  const [start, end] = [schedule.startMinute, schedule.endMinute].map(minute =>
    formatTimeOfDay(
      Math.floor(minute / MINUTES_PER_HOUR),
      minute % MINUTES_PER_HOUR,
      is24Hour,
    ),
  );
  return `${start} to ${end}${isOvernight(schedule) ? ' the next day' : ''}`;
}

/** Returns "Lasts 3 h" or "Lasts 8 h 30 min and ends the next day". */
export function formatScheduleLength(schedule) {
  const suffix = isOvernight(schedule) ? ' and ends the next day' : '';
  return `Lasts ${formatMinutes(getMinuteCount(schedule))}${suffix}`;
}
