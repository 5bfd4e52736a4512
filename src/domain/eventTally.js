import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { getAppId } from './apps';
import { DAY_MS, HOUR_MS } from './durations';
import { memoizeByReference } from './memoizeByReference';

export const HOURS_PER_DAY = 24;

/**
 * @typedef {object} AppTally
 * @property {string} packageName
 * @property {boolean} isWorkProfile
 * @property {number} collected
 * @property {number} hidden
 * @property {number} allowed
 * @property {number} timeSensitive Messages, sign-in codes and reminders.
 * @property {number} interruptions Allowed only because focus was off.
 * @property {number} timeSensitiveInterruptions
 */

const createTally = () => ({
  countsByHour: new Array(HOURS_PER_DAY).fill(0),
  talliesByAppId: new Map(),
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
      timeSensitive: 0,
      interruptions: 0,
      timeSensitiveInterruptions: 0,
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

const tallyEvents = memoizeByReference(events => {
  const tally = createTally();
  const getHour = createHourReader();
  for (const event of events) {
    const appTally = getAppTally(tally, event);
    const timeSensitiveCount = event.kind === undefined ? 0 : 1;
    tally.countsByHour[getHour(event.postedAt)] += 1;
    appTally[event.action] += 1;
    appTally.timeSensitive += timeSensitiveCount;
    if (event.reason === 'focus_off') {
      appTally.interruptions += 1;
      appTally.timeSensitiveInterruptions += timeSensitiveCount;
    }
  }
  return tally;
});

function addTally(sum, tally) {
  for (let hour = 0; hour < HOURS_PER_DAY; hour += 1) {
    sum.countsByHour[hour] += tally.countsByHour[hour];
  }
  tally.talliesByAppId.forEach(appTally => {
    const appSum = getAppTally(sum, appTally);
    appSum.collected += appTally.collected;
    appSum.hidden += appTally.hidden;
    appSum.allowed += appTally.allowed;
    appSum.timeSensitive += appTally.timeSensitive;
    appSum.interruptions += appTally.interruptions;
    appSum.timeSensitiveInterruptions += appTally.timeSensitiveInterruptions;
  });
}

export const getTimeRange = memoizeByReference(events => {
  const times = events.map(event => event.postedAt);
  return { min: Math.min(...times), max: Math.max(...times) };
});

/** Returns the chunks, or their parts, from `start` until before `end`. */
function sliceChunks(eventChunks, { start, end }) {
  const isInRange = ({ postedAt }) => postedAt >= start && postedAt < end;
  const slices = [];
  for (const events of eventChunks) {
    const { min, max } = getTimeRange(events);
    if (max >= start && min < end) {
      slices.push(
        min >= start && max < end ? events : events.filter(isInRange),
      );
    }
  }
  return slices;
}

export const countEvents = (eventChunks, range) =>
  sliceChunks(eventChunks, range).reduce(
    (count, events) => count + events.length,
    0,
  );

export function tallyChunks(eventChunks, range) {
  const sum = createTally();
  sliceChunks(eventChunks, range).forEach(events =>
    addTally(sum, tallyEvents(events)),
  );
  return sum;
}
