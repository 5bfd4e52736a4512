import { appendItems, createExpiryFilter, createList } from './chunkedList';
import { createPlainReducer } from './createPlainReducer';
import { retentionApplied } from './sharedActions';

/** An item is `{id, key, json, quarantinedAt}`, and has a chunk to itself. */
export const appendQuarantinedItems = (list, items) =>
  appendItems(list, items, () => false);

const dropExpiredItems = createExpiryFilter(item => item.quarantinedAt);

export default createPlainReducer(createList, {
  [retentionApplied.type]: (list, { recordCutoff }) =>
    dropExpiredItems(list, recordCutoff),
});
