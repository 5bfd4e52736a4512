import { MAX_EVENT_COUNT } from '../domain/limits';
import {
  appendItems,
  createExpiryFilter,
  createList,
  dropOldestChunk,
  replaceItem,
} from './chunkedList';
import { createPlainReducer } from './createPlainReducer';
import { postCaptured, retentionApplied } from './sharedActions';

const MAX_CHUNK_EVENT_COUNT = 64;

const fitsChunk = events => events.length <= MAX_CHUNK_EVENT_COUNT;

export function appendEvents(list, events) {
  let result = appendItems(list, events, fitsChunk);
  while (result.count > MAX_EVENT_COUNT) {
    result = dropOldestChunk(result);
  }
  return result;
}

const dropExpiredEvents = createExpiryFilter(
  event => event.seenAt ?? event.postedAt,
);

export default createPlainReducer(createList, {
  [postCaptured.type]: (list, { newEvents, eventChanges }) => {
    const applyChange = (events, { previous, event }) =>
      replaceItem(events, previous, event);
    return appendEvents(eventChanges.reduce(applyChange, list), newEvents);
  },

  [retentionApplied.type]: (list, { eventCutoff }) =>
    dropExpiredEvents(list, eventCutoff),
});
