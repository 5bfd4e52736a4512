import { filterItems, getChunks, mapItems } from '../chunkedList';
import { appendEvents } from '../eventsSlice';

/** Maps each id to its last item in `list`. */
function indexById(list) {
  const itemsById = new Map();
  for (const { items } of getChunks(list)) {
    items.forEach(item => itemsById.set(item.id, item));
  }
  return itemsById;
}

const removeStaleCopies = (list, itemsById = indexById(list)) =>
  itemsById.size === list.count
    ? list
    : filterItems(list, item => itemsById.get(item.id) === item);

const createCollectedEvent = record => ({
  id: record.id,
  packageName: record.packageName,
  postedAt: record.postedAt,
  action: 'collected',
  seenAt: Math.max(record.postedAt, record.capturedAt),
  ...(record.isWorkProfile && { isWorkProfile: true }),
});

/** Gives every record a `collected` event. Modifies `recordsById`. */
function restoreMissingEvents(events, recordsById) {
  for (const { items } of getChunks(events)) {
    items.forEach(
      ({ id, action }) => action === 'collected' && recordsById.delete(id),
    );
  }
  if (recordsById.size === 0) {
    return events;
  }
  const updatedEvents = mapItems(events, event => {
    const record = recordsById.get(event.id);
    return recordsById.delete(event.id) ? createCollectedEvent(record) : event;
  });
  const newEvents = Array.from(recordsById.values(), createCollectedEvent);
  return appendEvents(updatedEvents, newEvents);
}

/**
 * Repairs what an interrupted commit of several calls can leave: an item in
 * both its old and its new chunk, and a record without its event.
 */
export function repairLists({ notifications, meetUps, events }) {
  const recordsById = indexById(notifications);
  return {
    notifications: removeStaleCopies(notifications, recordsById),
    meetUps: removeStaleCopies(meetUps),
    events: restoreMissingEvents(events, recordsById),
  };
}
