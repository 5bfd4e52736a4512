import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { DAY_MS, HOUR_MS } from './durations';
import { memoizeByReference } from './memoizeByReference';

const HOURS_PER_DAY = 24;

const createTally = () => ({
  total: 0,
  countsByAction: { collected: 0, hidden: 0, allowed: 0 },
  countsByHour: new Array(HOURS_PER_DAY).fill(0),
  countsByPackage: new Map(),
});

const addCount = (counts, key, count) =>
  counts.set(key, (counts.get(key) ?? 0) + count);

/**
 * Returns `getHour(time)`. A `Date` per event is slow on Hermes, so it is used
 * only on days when the clocks change.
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
  tally.total = events.length;
  for (const { action, postedAt, packageName } of events) {
    tally.countsByAction[action] += 1;
    tally.countsByHour[getHour(postedAt)] += 1;
    addCount(tally.countsByPackage, packageName, 1);
  }
  return tally;
});

function addTally(sum, tally) {
  sum.total += tally.total;
  sum.countsByAction.collected += tally.countsByAction.collected;
  sum.countsByAction.hidden += tally.countsByAction.hidden;
  sum.countsByAction.allowed += tally.countsByAction.allowed;
  for (let hour = 0; hour < HOURS_PER_DAY; hour += 1) {
    sum.countsByHour[hour] += tally.countsByHour[hour];
  }
  tally.countsByPackage.forEach((count, packageName) =>
    addCount(sum.countsByPackage, packageName, count),
  );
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
