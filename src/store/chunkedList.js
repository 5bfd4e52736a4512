/**
 * An immutable list held as `sealed` chunks plus a `tail`, so that an append
 * copies and stores one small chunk. A chunk is `{id, items}`, and ids ascend.
 * All versions of one list share the `listIdentity` object, which keys its indexes.
 * Versions whose `sealed` differ only by appended chunks share `sealedEpoch`.
 */

import { memoizeByReference } from '../domain/memoizeByReference';

const NO_ITEMS = [];

const assembleList = (listIdentity, chunks) => ({
  listIdentity,
  sealedEpoch: {},
  sealed: chunks.slice(0, -1).filter(chunk => chunk.items.length > 0),
  tail: chunks[chunks.length - 1] ?? { id: 0, items: NO_ITEMS },
  count: chunks.reduce((count, chunk) => count + chunk.items.length, 0),
});

export const createList = (chunks = []) => assembleList({}, chunks);

export const getChunks = (list, startIndex = 0) => [
  ...list.sealed.slice(startIndex),
  list.tail,
];

export const getItems = list => getChunks(list).flatMap(chunk => chunk.items);

/** `fitsChunk(items)` tells whether `items` may form one chunk. */
export function appendItems(list, items, fitsChunk) {
  if (items.length === 0) {
    return list;
  }
  const newlySealed = [];
  let { tail } = list;
  for (const item of items) {
    const extended = [...tail.items, item];
    if (tail.items.length === 0 || fitsChunk(extended)) {
      tail = { id: tail.id, items: extended };
    } else {
      newlySealed.push(tail);
      tail = { id: tail.id + 1, items: [item] };
    }
  }
  return {
    ...list,
    sealed:
      newlySealed.length > 0 ? list.sealed.concat(newlySealed) : list.sealed,
    tail,
    count: list.count + items.length,
  };
}

const areItemsEqual = (a, b) =>
  a === b ||
  (a.length === b.length && a.every((item, index) => item === b[index]));

/** Unchanged chunks, and an unchanged list, keep their references. */
function transformChunks(list, transformItems) {
  const chunks = getChunks(list);
  const transformed = chunks.map(chunk => {
    const items = transformItems(chunk.items);
    return areItemsEqual(items, chunk.items) ? chunk : { id: chunk.id, items };
  });
  return areItemsEqual(chunks, transformed)
    ? list
    : assembleList(list.listIdentity, transformed);
}

export const mapItems = (list, mapItem) =>
  transformChunks(list, items => items.map(mapItem));

export const filterItems = (list, isKept) =>
  transformChunks(list, items => items.filter(isKept));

/**
 * Returns `dropExpired(list, cutoff)`, which removes the items whose
 * `getTime(item)` precedes `cutoff` and skips chunks that have none.
 */
export function createExpiryFilter(getTime) {
  const getMinTime = memoizeByReference(items =>
    Math.min(...items.map(getTime)),
  );
  return (list, cutoff) =>
    transformChunks(list, items =>
      getMinTime(items) >= cutoff
        ? items
        : items.filter(item => getTime(item) >= cutoff),
    );
}

export const dropOldestChunk = list =>
  assembleList(list.listIdentity, getChunks(list).slice(1));

/**
 * Replaces `item`, which must be in `list`, with zero or one `replacements`.
 * It searches from the newest chunk, so a recent item needs no full scan.
 */
export function replaceItem(list, item, replacements) {
  const replaceInChunk = ({ id, items }) => ({
    id,
    items: items.flatMap(other => (other === item ? replacements : other)),
  });
  const count = list.count - 1 + replacements.length;
  if (list.tail.items.includes(item)) {
    return { ...list, tail: replaceInChunk(list.tail), count };
  }
  const sealed = list.sealed.slice();
  const index = sealed.findLastIndex(({ items }) => items.includes(item));
  const chunk = replaceInChunk(sealed[index]);
  sealed.splice(index, 1, ...(chunk.items.length > 0 ? [chunk] : []));
  return { ...list, sealedEpoch: {}, sealed, count };
}

/** Returns `[{id, previousItems, items}]` for chunks that differ by reference. */
export function diffChunks(previousList, list) {
  if (previousList === list) {
    return [];
  }
  const sharedCount =
    previousList.sealedEpoch === list.sealedEpoch
      ? Math.min(previousList.sealed.length, list.sealed.length)
      : 0;
  const previous = getChunks(previousList, sharedCount);
  const current = getChunks(list, sharedCount);
  const changes = [];
  let previousIndex = 0;
  let index = 0;
  while (previousIndex < previous.length || index < current.length) {
    const previousChunk = previous[previousIndex];
    const chunk = current[index];
    if (previousChunk === chunk) {
      previousIndex += 1;
      index += 1;
    } else {
      const id = Math.min(previousChunk?.id ?? Infinity, chunk?.id ?? Infinity);
      changes.push({
        id,
        previousItems:
          previousChunk?.id === id ? previous[previousIndex++].items : NO_ITEMS,
        items: chunk?.id === id ? current[index++].items : NO_ITEMS,
      });
    }
  }
  return changes;
}
