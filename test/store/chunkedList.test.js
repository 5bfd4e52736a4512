import fc from 'fast-check';
import {
  appendItems,
  createList,
  diffChunks,
  dropOldestChunk,
  filterItems,
  getChunks,
  getItems,
  mapItems,
  replaceItem,
} from '../../src/store/chunkedList';
import { findChunks, findItem } from '../../src/store/selectors/itemLookup';

const MAX_ID = 150;
const ALL_IDS = Array.from({ length: MAX_ID + 1 }, (_, id) => id);

const fitsChunk = items => items.length <= 3;
const createItem = id => ({ id, version: 0 });
const incrementVersion = item => ({ ...item, version: item.version + 1 });

// Each operation returns the new list, and the same change to a plain array.
const OPERATIONS = {
  append(list, items, ids) {
    const newItems = ids
      .filter(id => !items.some(item => item.id === id))
      .map(createItem);
    return [appendItems(list, newItems, fitsChunk), [...items, ...newItems]];
  },
  update(list, items, ids) {
    const mapItem = item =>
      ids.includes(item.id) ? incrementVersion(item) : item;
    return [mapItems(list, mapItem, findChunks(list, ids)), items.map(mapItem)];
  },
  remove(list, items, ids) {
    const isKept = item => !ids.includes(item.id);
    return [
      filterItems(list, isKept, findChunks(list, ids)),
      items.filter(isKept),
    ];
  },
};

const operationArrays = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(OPERATIONS)),
    fc.oneof(fc.uniqueArray(fc.nat(MAX_ID)), fc.shuffledSubarray(ALL_IDS)),
  ),
);

/** Calls `checkStep(previousList, list, expectedItems)` after each operation. */
function runOperations(operations, checkStep) {
  let list = createList();
  let expectedItems = [];
  for (const [name, ids] of operations) {
    const previousList = list;
    [list, expectedItems] = OPERATIONS[name](list, expectedItems, ids);
    checkStep(previousList, list, expectedItems);
  }
  return list;
}

it('holds the same items as a plain array after any operations', () => {
  fc.assert(
    fc.property(operationArrays, operations => {
      const finalList = runOperations(operations, (_, list, expectedItems) => {
        expect(getItems(list)).toEqual(expectedItems);
        expect(list.count).toBe(expectedItems.length);
      });
      const items = getItems(finalList);
      expect(ALL_IDS.map(id => findItem(finalList, id))).toEqual(
        ALL_IDS.map(id => items.find(item => item.id === id)),
      );
    }),
  );
});

it('reports the changes that turn a copy of the previous chunks into the new ones', () => {
  fc.assert(
    fc.property(operationArrays, operations => {
      const itemsByChunkId = [];
      runOperations(operations, (previousList, list, expectedItems) => {
        for (const change of diffChunks(previousList, list)) {
          expect(change.previousItems).toEqual(itemsByChunkId[change.id] ?? []);
          itemsByChunkId[change.id] = change.items;
        }
        expect(itemsByChunkId.flat()).toEqual(expectedItems);
      });
    }),
  );
});

describe('a list of many chunks', () => {
  const list = appendItems(createList(), ALL_IDS.map(createItem), fitsChunk);

  it('visits and changes only the chunk of an item that is found by id', () => {
    const isKept = jest.fn(item => item.id !== 7);
    const result = filterItems(list, isKept, findChunks(list, [7]));
    expect(isKept).toHaveBeenCalledTimes(3);
    expect(diffChunks(list, result).map(change => change.id)).toEqual([2]);
  });

  it('keeps its reference when no item changes', () => {
    expect(mapItems(list, item => item)).toBe(list);
  });

  it('replaces an item at its index', () => {
    const result = replaceItem(list, findItem(list, 7), createItem(-1));
    expect(getItems(result).slice(6, 9)).toEqual([6, -1, 8].map(createItem));
  });

  it('drops its oldest chunk', () => {
    const result = dropOldestChunk(list);
    expect(getChunks(result)).toEqual(getChunks(list).slice(1));
    expect(result.count).toBe(list.count - 3);
  });
});
