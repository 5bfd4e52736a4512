import { memoizeByReference } from '../../domain/memoizeByReference';
import { getChunks } from '../chunkedList';
import { createListIndex } from './createListIndex';

const getTimeBounds = memoizeByReference(events => {
  const times = events.map(event => event.postedAt);
  return { min: Math.min(...times), max: Math.max(...times) };
});

/** Returns the earliest `postedAt` in the first chunk of `list`, or Infinity. */
export const getOldestTime = list =>
  getTimeBounds((list.sealed[0] ?? list.tail).items).min;

const filterByRange = (events, { start, end }) =>
  events.filter(({ postedAt }) => postedAt >= start && postedAt < end);

/** Returns the events of `list` that are in `range`, as one array per chunk. */
function sliceChunks(list, range) {
  const slices = [];
  for (const { items } of getChunks(list)) {
    const { min, max } = getTimeBounds(items);
    if (min >= range.start && max < range.end) {
      slices.push(items);
    } else if (max >= range.start && min < range.end) {
      slices.push(filterByRange(items, range));
    }
  }
  return slices;
}

/**
 * Returns `getAggregate(list, key, range)`, which keeps a mutable aggregate of
 * the events from `range.start` until before `range.end`. It scans the list
 * only when the range of `key` changes. `updateAggregate(aggregate, events,
 * increment)` receives 1 for added events and -1 for removed ones.
 */
export function createRangeIndex(createAggregate, updateAggregate) {
  const getEntriesByKey = createListIndex(
    () => new Map(),
    (entriesByKey, removedEvents, addedEvents) =>
      entriesByKey.forEach(({ aggregate, range }) => {
        updateAggregate(aggregate, filterByRange(removedEvents, range), -1);
        updateAggregate(aggregate, filterByRange(addedEvents, range), 1);
      }),
  );
  return (list, key, range) => {
    const entriesByKey = getEntriesByKey(list);
    const cachedRange = entriesByKey.get(key)?.range;
    if (cachedRange?.start !== range.start || cachedRange.end !== range.end) {
      const aggregate = createAggregate();
      sliceChunks(list, range).forEach(events =>
        updateAggregate(aggregate, events, 1),
      );
      entriesByKey.set(key, { aggregate, range });
    }
    return entriesByKey.get(key).aggregate;
  };
}
