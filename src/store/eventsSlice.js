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
  [postCaptured.type]: (list, { action, newEvents, changedEvents }) => {
    const changeAction = (events, event) =>
      replaceItem(events, event, [{ ...event, action }]);
    return appendEvents(changedEvents.reduce(changeAction, list), newEvents);
  },

  [retentionApplied.type]: (list, { eventCutoff }) =>
    dropExpiredEvents(list, eventCutoff),
});
