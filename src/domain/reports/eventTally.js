import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { getAppId } from '../apps';
import { DAY_MS, HOUR_MS } from '../durations';

export const HOURS_PER_DAY = 24;

/**
 * @typedef {object} AppTally
 * @property {string} packageName
 * @property {boolean} isWorkProfile
 * @property {number} collected
 * @property {number} hidden
 * @property {number} allowed
 * @property {number} timeSensitiveCount Messages, sign-in codes and reminders.
 * @property {number} interruptionCount Allowed only because focus was off.
 * @property {number} timeSensitiveInterruptionCount
 */

export const createTally = () => ({
  countsByHour: new Array(HOURS_PER_DAY).fill(0),
  talliesByAppId: new Map(),
  getHour: createHourReader(),
});

/** Returns the `AppTally` of `app` in `tally`, adding it if it is missing. */
function getAppTally({ talliesByAppId }, app) {
  const appId = getAppId(app);
  let appTally = talliesByAppId.get(appId);
  if (appTally === undefined) {
    appTally = {
      packageName: app.packageName,
      isWorkProfile: app.isWorkProfile === true,
      collected: 0,
      hidden: 0,
      allowed: 0,
      timeSensitiveCount: 0,
      interruptionCount: 0,
      timeSensitiveInterruptionCount: 0,
    };
    talliesByAppId.set(appId, appTally);
  }
  return appTally;
}

/**
 * Returns `getHour(time)`. A `Date` per event is slow on Hermes, so it is used
 * only on days with a daylight saving transition.
 */
function createHourReader() {
  let dayStart = 0;
  let dayEnd = 0;
  return time => {
    if (time < dayStart || time >= dayEnd) {
      dayStart = startOfDay(time).getTime();
      dayEnd = startOfDay(addDays(time, 1)).getTime();
    }
    return dayEnd - dayStart === DAY_MS
      ? Math.floor((time - dayStart) / HOUR_MS)
      : new Date(time).getHours();
  };
}

/** Adds `events` to `tally`, or subtracts them if `increment` is -1. */
export function updateTally(tally, events, increment) {
  for (const event of events) {
    const appTally = getAppTally(tally, event);
    const timeSensitiveIncrement = event.kind === undefined ? 0 : increment;
    tally.countsByHour[tally.getHour(event.postedAt)] += increment;
    appTally[event.action] += increment;
    appTally.timeSensitiveCount += timeSensitiveIncrement;
    if (event.reason === 'focus_off') {
      appTally.interruptionCount += increment;
      appTally.timeSensitiveInterruptionCount += timeSensitiveIncrement;
    }
  }
}
