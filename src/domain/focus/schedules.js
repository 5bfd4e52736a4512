import { addDays } from 'date-fns/addDays';
import { DAY_MS, DAYS_PER_WEEK, MINUTES_PER_DAY } from '../durations';
import { getDayNumber, getLocalTime } from '../localTime';
import { memoizeByReference } from '../memoizeByReference';

/**
 * @typedef {object} Schedule
 * @property {string} id
 * @property {string} name
 * @property {number[]} days The weekdays on which it starts; 0 is Sunday.
 * @property {number} startMinute Minutes after local midnight.
 * @property {number} endMinute Below `startMinute` if it ends on the next day.
 * @property {boolean} isEnabled
 * @property {?number} suppressedDay The `getDayNumber` of the occurrence that
 *   the user ended early. A date, unlike a time, survives a change of zone.
 */

/**
 * Occurrences that overlap or touch, merged.
 *
 * @typedef {object} ScheduledPeriod
 * @property {number} startsAt
 * @property {?number} endsAt Null if the schedules cover the whole week.
 * @property {string[]} names The schedules' names, in order of their start.
 */

export const MAX_SCHEDULE_COUNT = 10;

/** @type {Schedule[]} */
export const INITIAL_SCHEDULES = [
  {
    id: 'work',
    name: 'Work',
    days: [1, 2, 3, 4, 5],
    startMinute: 9 * 60,
    endMinute: 12 * 60,
    isEnabled: false,
    suppressedDay: null,
  },
  {
    id: 'sleep',
    name: 'Sleep',
    days: [0, 1, 2, 3, 4, 5, 6],
    startMinute: 22 * 60 + 30,
    endMinute: 7 * 60,
    isEnabled: false,
    suppressedDay: null,
  },
];

// Schedules repeat weekly, so a period with an end is shorter than this.
const WINDOW_DAY_COUNT = DAYS_PER_WEEK + 1;

export const isOvernight = ({ startMinute, endMinute }) =>
  endMinute < startMinute;

/** Returns the length in minutes on a day with no daylight saving change. */
export const getMinuteCount = ({ startMinute, endMinute }) =>
  (endMinute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;

/** Returns the occurrence of `schedule` that starts on the date of `day`. */
function getOccurrence(schedule, day) {
  const { name, startMinute } = schedule;
  return {
    name,
    dayNumber: getDayNumber(day),
    startsAt: getLocalTime(day, startMinute),
    endsAt: getLocalTime(day, startMinute + getMinuteCount(schedule)),
  };
}

const listOccurrences = (schedule, dates) =>
  dates
    .filter(date => schedule.isEnabled && schedule.days.includes(date.getDay()))
    .map(date => getOccurrence(schedule, date))
    .filter(
      ({ dayNumber, startsAt, endsAt }) =>
        dayNumber !== schedule.suppressedDay && startsAt < endsAt,
    );

function computePeriods(schedules, dayStart) {
  const dates = Array.from({ length: 2 * WINDOW_DAY_COUNT + 1 }, (_, index) =>
    addDays(dayStart, index - WINDOW_DAY_COUNT),
  );
  const occurrences = schedules
    .flatMap(schedule => listOccurrences(schedule, dates))
    .sort((a, b) => a.startsAt - b.startsAt);
  const periods = [];
  let period = null;
  for (const { name, startsAt, endsAt } of occurrences) {
    if (period === null || startsAt > period.endsAt) {
      period = { startsAt, endsAt, names: [] };
      periods.push(period);
    }
    period.endsAt = Math.max(period.endsAt, endsAt);
    if (!period.names.includes(name)) {
      period.names.push(name);
    }
  }
  const windowEnd = getLocalTime(dates[dates.length - 1], MINUTES_PER_DAY);
  const weekStart = windowEnd - DAYS_PER_WEEK * DAY_MS;
  if (period?.endsAt >= windowEnd && period.startsAt < weekStart) {
    period.endsAt = null;
  }
  return periods;
}

const getPeriodCache = memoizeByReference(() => ({ dayStart: null }));

/** Every capture calls this, so the periods are cached per day and zone. */
function listPeriods(schedules, time) {
  const cache = getPeriodCache(schedules);
  const dayStart = new Date(time).setHours(0, 0, 0, 0);
  if (cache.dayStart !== dayStart) {
    cache.dayStart = dayStart;
    cache.periods = computePeriods(schedules, dayStart);
  }
  return cache.periods;
}

const containsTime = ({ startsAt, endsAt }, time) =>
  startsAt <= time && time < (endsAt ?? Infinity);

/** @returns {ScheduledPeriod|undefined} The period that contains `time`. */
export const findPeriodAt = (schedules, time) =>
  listPeriods(schedules, time).find(period => containsTime(period, time));

/** @returns {ScheduledPeriod|undefined} The first period to start after `time`. */
export const findNextPeriod = (schedules, time) =>
  listPeriods(schedules, time).find(period => period.startsAt > time);

const findOccurrenceAt = (schedule, time) =>
  listOccurrences(schedule, [addDays(time, -1), new Date(time)]).find(
    occurrence => containsTime(occurrence, time),
  );

export const listRunningSchedules = (schedules, time) =>
  schedules.filter(schedule => findOccurrenceAt(schedule, time));

function suppressOccurrence(schedule, now) {
  const occurrence = findOccurrenceAt(schedule, now);
  return occurrence
    ? { ...schedule, suppressedDay: occurrence.dayNumber }
    : schedule;
}

/** Suppresses the occurrences that are in progress at `now`, and no later one. */
export const suppressOccurrences = (schedules, now) =>
  schedules.map(schedule => suppressOccurrence(schedule, now));

/**
 * Applies `changes` to `schedule`. An occurrence that the user ended early
 * stays suppressed, unless it now starts after `now` or the switch was changed.
 */
export function updateSchedule(schedule, changes, now) {
  const unsuppressed = { ...schedule, suppressedDay: null };
  const isSuppressed =
    findOccurrenceAt(unsuppressed, now)?.dayNumber === schedule.suppressedDay;
  const updated = { ...unsuppressed, ...changes };
  return isSuppressed ? suppressOccurrence(updated, now) : updated;
}
