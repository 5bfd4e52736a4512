import { MAX_EVENT_COUNT } from '../domain/limits';
import {
  appendItems,
  createList,
  dropOldestChunk,
  filterItems,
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

export default createPlainReducer(createList, {
  [postCaptured.type]: (list, { action, newEvents, changedEvents }) => {
    const changeAction = (events, event) =>
      replaceItem(events, event, [{ ...event, action }]);
    return appendEvents(changedEvents.reduce(changeAction, list), newEvents);
  },

  [retentionApplied.type]: (list, { eventCutoff }) =>
    filterItems(list, event => (event.seenAt ?? event.postedAt) >= eventCutoff),
});
