import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import {
  DAYS_PER_WEEK,
  HOUR_MS,
  MINUTE_MS,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
} from './durations';

// Below this age, a time on the previous date is formatted in hours.
const RECENT_HOUR_COUNT = 6;

/** `formatTimeOfDay(21, 5, is24Hour)` is "21:05" or "9:05 PM". */
export function formatTimeOfDay(hours, minutes, is24Hour) {
  const padDigits = value => String(value).padStart(2, '0');
  return is24Hour
    ? `${padDigits(hours)}:${padDigits(minutes)}`
    : `${hours % 12 || 12}:${padDigits(minutes)} ${hours < 12 ? 'AM' : 'PM'}`;
}

export function formatClockTime(time, is24Hour) {
  const date = new Date(time);
  return formatTimeOfDay(date.getHours(), date.getMinutes(), is24Hour);
}

/** Returns "09:12" on the day of `now`, and "6 Jan, 09:12" on another day. */
export const formatPastTime = (time, now, is24Hour) =>
  differenceInCalendarDays(now, time) === 0
    ? formatClockTime(time, is24Hour)
    : `${format(time, 'd MMM')}, ${formatClockTime(time, is24Hour)}`;

/** Returns "" on the date of `now`, then "tomorrow", "Monday" or "next Monday". */
function formatUpcomingDay(time, now) {
  const dayCount = differenceInCalendarDays(time, now);
  if (dayCount <= 1) {
    return dayCount === 1 ? 'tomorrow' : '';
  }
  return format(time, dayCount < DAYS_PER_WEEK ? 'EEEE' : "'next' EEEE");
}

/** Returns "at 09:00", "tomorrow at 09:00" or "Monday at 09:00". */
export const formatUpcomingTime = (time, now, is24Hour) =>
  [formatUpcomingDay(time, now), 'at', formatClockTime(time, is24Hour)]
    .join(' ')
    .trim();

export const formatLongDate = time => format(time, 'EEEE d MMMM');

/** Returns "now", "2 min", "3 h", "Yesterday", "Mon" or "7 Jan". */
export function formatElapsedTime(time, now) {
  const elapsedMs = now - time;
  if (elapsedMs < MINUTE_MS) {
    return 'now';
  }
  if (elapsedMs < HOUR_MS) {
    return `${Math.floor(elapsedMs / MINUTE_MS)} min`;
  }
  const hourCount = Math.floor(elapsedMs / HOUR_MS);
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0 || hourCount < RECENT_HOUR_COUNT) {
    return `${hourCount} h`;
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  return format(time, dayCount < DAYS_PER_WEEK ? 'EEE' : 'd MMM');
}

/** Formats `minuteCount` as "0 min", "1 h", "1 h 5 min" or "2 d 3 h". */
export function formatMinutes(minuteCount) {
  const days = Math.floor(minuteCount / MINUTES_PER_DAY);
  const hours = Math.floor((minuteCount % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minutes = minuteCount % MINUTES_PER_HOUR;
  const hasMinutes = days === 0 && (minutes > 0 || hours === 0);
  return [
    days > 0 && `${days} d`,
    hours > 0 && `${hours} h`,
    hasMinutes && `${minutes} min`,
  ]
    .filter(Boolean)
    .join(' ');
}
