/**
 * An immutable list held as `sealed` chunks plus a `tail`, so that an append
 * copies and stores one small chunk. A chunk is `{id, items}`, and ids ascend.
 * All versions of one list share the `listIdentity` object, which is the
 * WeakMap key of its indexes. Only the tail can be empty.
 */

import { memoizeByReference } from '../domain/memoizeByReference';
import { findUpperBound, updateSortedArray } from '../domain/updateSortedArray';

const NO_ITEMS = [];

const hasItems = chunk => chunk.items.length > 0;
const compareIds = (a, b) => a.id - b.id;

export const createList = (chunks = []) => ({
  listIdentity: {},
  sealed: chunks.slice(0, -1).filter(hasItems),
  tail: chunks[chunks.length - 1] ?? { id: 0, items: NO_ITEMS },
  count: chunks.reduce((count, chunk) => count + chunk.items.length, 0),
});

export const getChunks = list => list.sealed.concat([list.tail]);

/** Returns the chunk with `id`, which must be in `list`. */
export const getChunk = ({ sealed, tail }, id) =>
  id === tail.id
    ? tail
    : sealed[findUpperBound(sealed, { id }, compareIds) - 1];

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

/**
 * Applies `transformItems(items)` to `chunks`, which must be in `list`.
 * Unchanged chunks, and an unchanged list, keep their references.
 */
function transformChunks(list, chunks, transformItems) {
  const removedChunks = [];
  const addedChunks = [];
  let { tail, count } = list;
  for (const chunk of chunks) {
    const items = transformItems(chunk.items);
    if (areItemsEqual(items, chunk.items)) {
      continue;
    }
    count += items.length - chunk.items.length;
    if (chunk === list.tail) {
      tail = { id: chunk.id, items };
    } else {
      removedChunks.push(chunk);
      addedChunks.push({ id: chunk.id, items });
    }
  }
  const sealed = updateSortedArray(
    list.sealed,
    removedChunks,
    addedChunks.filter(hasItems),
    compareIds,
  );
  return sealed === list.sealed && tail === list.tail
    ? list
    : { ...list, sealed, tail, count };
}

/** `chunks` limits the work to the chunks that can change. */
export const mapItems = (list, mapItem, chunks = getChunks(list)) =>
  transformChunks(list, chunks, items => items.map(mapItem));

/** `chunks` limits the work to the chunks that can change. */
export const filterItems = (list, isKept, chunks = getChunks(list)) =>
  transformChunks(list, chunks, items => items.filter(isKept));

/**
 * Returns `dropExpired(list, cutoff)`, which removes the items whose
 * `getTime(item)` precedes `cutoff` and skips chunks that have none.
 */
export function createExpiryFilter(getTime) {
  const getMinTime = memoizeByReference(items =>
    Math.min(...items.map(getTime)),
  );
  return (list, cutoff) =>
    transformChunks(list, getChunks(list), items =>
      getMinTime(items) >= cutoff
        ? items
        : items.filter(item => getTime(item) >= cutoff),
    );
}

export const dropOldestChunk = list =>
  transformChunks(list, [list.sealed[0] ?? list.tail], () => NO_ITEMS);

/**
 * Replaces `item`, which must be in `list`. It searches from the newest chunk,
 * so a recent item needs no full scan.
 */
export function replaceItem(list, item, replacement) {
  const chunk = getChunks(list).findLast(({ items }) => items.includes(item));
  return mapItems(list, other => (other === item ? replacement : other), [
    chunk,
  ]);
}

/** Returns `a` and `b` without the chunks that they share at either end. */
function trimSharedChunks(a, b) {
  const maxCount = Math.min(a.length, b.length);
  const lengthDifference = b.length - a.length;
  let start = 0;
  while (start < maxCount && a[start] === b[start]) {
    start += 1;
  }
  let last = a.length - 1;
  while (last >= start && a[last] === b[last + lengthDifference]) {
    last -= 1;
  }
  return [
    a.slice(start, last + 1),
    b.slice(start, last + 1 + lengthDifference),
  ];
}

/** Returns `[{id, previousItems, items}]`, by id, for the chunks that differ. */
export function diffChunks(previousList, list) {
  if (previousList === list) {
    return [];
  }
  const [previous, current] =
    previousList.sealed === list.sealed
      ? [[], []]
      : trimSharedChunks(previousList.sealed, list.sealed);
  previous.push(previousList.tail);
  current.push(list.tail);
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
