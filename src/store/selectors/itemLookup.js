import { getChunk } from '../chunkedList';
import { createListIndex } from './createListIndex';

const getChunkIdsByItemId = createListIndex(
  () => new Map(),
  (chunkIds, removedItems, addedItems, chunkChanges) => {
    removedItems.forEach(item => chunkIds.delete(item.id));
    for (const { id, items } of chunkChanges) {
      items.forEach(item => chunkIds.set(item.id, id));
    }
  },
);

/** Returns the chunks of `list` that hold an item with one of the `itemIds`. */
export function findChunks(list, itemIds) {
  const chunkIdsByItemId = getChunkIdsByItemId(list);
  const chunkIds = new Set(itemIds.map(id => chunkIdsByItemId.get(id)));
  chunkIds.delete(undefined);
  return Array.from(chunkIds, id => getChunk(list, id));
}

/** Returns the item of `list` with `itemId`, or undefined. */
export function findItem(list, itemId) {
  const chunkId = getChunkIdsByItemId(list).get(itemId);
  return chunkId === undefined
    ? undefined
    : getChunk(list, chunkId).items.find(item => item.id === itemId);
}
