import { DAY_MS, MINUTES_PER_DAY, MINUTES_PER_HOUR } from './durations';

/** Returns the minutes after local midnight that the clock reads at `time`. */
export function getMinuteOfDay(time) {
  const date = new Date(time);
  return date.getHours() * MINUTES_PER_HOUR + date.getMinutes();
}

/** Returns the local date of the `Date` `date`, as days since 1 January 1970. */
export const getDayNumber = date =>
  Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;

/**
 * Returns the first time at which the local clock reads `minuteOfDay` or later,
 * on the date of `day`. A `minuteOfDay` of 1,440 or more is on the next date.
 */
export function getLocalTime(day, minuteOfDay) {
  const date = new Date(day);
  date.setHours(0, minuteOfDay, 0, 0);
  // Date turns 02:30 into 03:30 when daylight saving skips from 02:00 to 03:00.
  const isSkipped = getMinuteOfDay(date) !== minuteOfDay % MINUTES_PER_DAY;
  return isSkipped ? date.setMinutes(0) : date.getTime();
}

/** Returns the first time after `now` at which the clock reads `minuteOfDay`. */
export function getNextLocalTime(minuteOfDay, now) {
  const timeToday = getLocalTime(now, minuteOfDay);
  return timeToday > now
    ? timeToday
    : getLocalTime(now, minuteOfDay + MINUTES_PER_DAY);
}
