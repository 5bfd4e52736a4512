import { createList, diffChunks } from '../chunkedList';

const subtractItems = (items, excluded) =>
  excluded.length === 0
    ? items
    : items.filter(item => !excluded.includes(item));

/**
 * Returns `getIndex(list)`, which keeps one mutable index per chunked list and
 * calls `updateIndex(index, removedItems, addedItems, chunkChanges)` with only
 * the changes since its previous call. A changed item is removed and added.
 */
export function createListIndex(createIndex, updateIndex) {
  const entriesByListIdentity = new WeakMap();
  return list => {
    let entry = entriesByListIdentity.get(list.listIdentity);
    if (!entry) {
      entry = { list: createList(), index: createIndex() };
      entriesByListIdentity.set(list.listIdentity, entry);
    }
    if (entry.list !== list) {
      const removedItems = [];
      const addedItems = [];
      const chunkChanges = diffChunks(entry.list, list);
      for (const { previousItems, items } of chunkChanges) {
        removedItems.push(...subtractItems(previousItems, items));
        addedItems.push(...subtractItems(items, previousItems));
      }
      updateIndex(entry.index, removedItems, addedItems, chunkChanges);
      entry.list = list;
    }
    return entry.index;
  };
}
