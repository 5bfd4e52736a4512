import { parseEntryId } from '../../domain/capture/entryIds';
import { getContactIndex } from '../../domain/senders';
import { createListIndex } from './createListIndex';
import { findEvent } from './findEvent';
import { findItem } from './itemLookup';
import { selectAppLabel } from './rules';

// Repost windows last at most 30 minutes, so a start parses only recent ids.
const RECENT_EVENT_COUNT = 2000;
// Android keeps 25 messages in a list.
const MAX_IDS_PER_KEY = 100;
const NO_ITEMS = [];

const getParsedIdsByKeyHash = createListIndex(
  () => new Map(),
  (index, removedEvents, addedEvents) => {
    // A changed event is both removed and added, and keeps its index.
    const removedIds = new Set(removedEvents.map(event => event.id));
    const firstRecentIndex = addedEvents.length - RECENT_EVENT_COUNT;
    addedEvents.forEach((event, eventIndex) => {
      const isRecent = eventIndex >= firstRecentIndex || event.seenAt;
      if (isRecent && !removedIds.delete(event.id)) {
        const parsedId = parseEntryId(event.id);
        const { keyHash } = parsedId;
        if (keyHash) {
          const earlierIds = index.get(keyHash) ?? NO_ITEMS;
          index.set(keyHash, [
            ...earlierIds.slice(1 - MAX_IDS_PER_KEY),
            parsedId,
          ]);
        }
      }
    });
    for (const id of removedIds) {
      const { keyHash } = parseEntryId(id);
      const remaining = index.get(keyHash)?.filter(other => other.id !== id);
      if (remaining?.length > 0) {
        index.set(keyHash, remaining);
      } else {
        index.delete(keyHash);
      }
    }
  },
);

// A version 1 id is `time-hash`, in base 36.
const getVersion1IdsByTime = createListIndex(
  () => new Map(),
  (idsByTime, removedEvents, addedEvents) => {
    for (const { id } of addedEvents.filter(event => event.id.includes('-'))) {
      const time = parseInt(id, 36);
      idsByTime.set(time, [...(idsByTime.get(time) ?? NO_ITEMS), id]);
    }
  },
);

/** @returns {import('../../domain/types').CaptureLookups} */
export function selectCaptureLookups(state) {
  const { events, notifications, metadata } = state;
  const getEvent = id => findEvent(events, id);
  return {
    getEvent,
    getRecord: id => findItem(notifications, id),
    getParsedIds: keyHash =>
      getParsedIdsByKeyHash(events).get(keyHash) ?? NO_ITEMS,
    getVersion1Events: time =>
      time <= metadata.lastVersion1Time
        ? (getVersion1IdsByTime(events).get(time) ?? NO_ITEMS)
            .map(getEvent)
            .filter(Boolean)
        : NO_ITEMS,
    getAppLabel: post => selectAppLabel(state, post),
    contactIndex: getContactIndex(state.device.contacts),
    recordCount: notifications.count,
  };
}
