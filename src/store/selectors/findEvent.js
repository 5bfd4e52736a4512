import { memoizeByReference } from '../../domain/memoizeByReference';
import { getChunks } from '../chunkedList';
import { createListIndex } from './createListIndex';

// An id begins with a time in base 36, so one prefix spans about 17 hours.
const getPrefix = id => id.slice(0, 3);

const getPrefixBounds = memoizeByReference(events => {
  let minId = events[0]?.id ?? '';
  let maxId = minId;
  events.forEach(({ id }) => {
    if (id > maxId) {
      maxId = id;
    } else if (id < minId) {
      minId = id;
    }
  });
  return { min: getPrefix(minId), max: getPrefix(maxId) };
});

function buildBucket(list, prefix) {
  const eventsById = new Map();
  for (const { items } of getChunks(list)) {
    const { min, max } = getPrefixBounds(items);
    if (min <= prefix && prefix <= max) {
      items
        .filter(({ id }) => getPrefix(id) === prefix)
        .forEach(event => eventsById.set(event.id, event));
    }
  }
  return eventsById;
}

const getBucketsByPrefix = createListIndex(
  () => new Map(),
  (buckets, removedEvents, addedEvents) => {
    // The first update adds the whole history, before any bucket exists.
    if (buckets.size > 0) {
      const getBucket = ({ id }) => buckets.get(getPrefix(id));
      removedEvents.forEach(event => getBucket(event)?.delete(event.id));
      addedEvents.forEach(event => getBucket(event)?.set(event.id, event));
    }
  },
);

/**
 * Returns the event of `list` with `id`, or undefined. Events are indexed per id
 * prefix on first use, so a start does not index the whole history.
 */
export function findEvent(list, id) {
  const buckets = getBucketsByPrefix(list);
  const prefix = getPrefix(id);
  if (!buckets.has(prefix)) {
    buckets.set(prefix, buildBucket(list, prefix));
  }
  return buckets.get(prefix).get(id);
}
