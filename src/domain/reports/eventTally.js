import { getAppId } from '../apps';
import { HOUR_MS } from '../durations';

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
});

function addAppTally(talliesByAppId, app) {
  const appTally = {
    packageName: app.packageName,
    isWorkProfile: app.isWorkProfile === true,
    collected: 0,
    hidden: 0,
    allowed: 0,
    timeSensitiveCount: 0,
    interruptionCount: 0,
    timeSensitiveInterruptionCount: 0,
  };
  talliesByAppId.set(getAppId(app), appTally);
  return appTally;
}

/**
 * Adds `events` to `tally`, or subtracts them if `increment` is -1. A `Date` per
 * event is slow on Hermes, so one is created only when the local hour changes.
 */
export function updateTally(
  { countsByHour, talliesByAppId },
  events,
  increment,
) {
  let hour = 0;
  let hourStart = 0;
  let hourEnd = 0;
  for (let index = 0; index < events.length; index += 1) {
    const event = events[index];
    const { action, kind, postedAt } = event;
    if (postedAt < hourStart || postedAt >= hourEnd) {
      const date = new Date(postedAt);
      hour = date.getHours();
      hourStart = date.setMinutes(0, 0, 0);
      hourEnd = hourStart + HOUR_MS;
    }
    countsByHour[hour] += increment;

    const appTally =
      talliesByAppId.get(getAppId(event)) ?? addAppTally(talliesByAppId, event);
    appTally[action] += increment;
    if (kind) {
      appTally.timeSensitiveCount += increment;
    }
    if (action === 'allowed' && event.reason === 'focus_off') {
      appTally.interruptionCount += increment;
      appTally.timeSensitiveInterruptionCount += kind ? increment : 0;
    }
  }
}
