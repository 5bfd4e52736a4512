import fc from 'fast-check';
import { updateSortedArray } from '../../src/domain/updateSortedArray';

const compareRanks = (a, b) => a.rank - b.rank;
const itemArrays = fc.array(
  fc.record({ rank: fc.nat(9), id: fc.uuid(), isRemoved: fc.boolean() }),
  { maxLength: 50, size: 'max' },
);

it('gives the result of a filter and a stable sort, and leaves its input unchanged', () => {
  fc.assert(
    fc.property(itemArrays, itemArrays, (unsortedItems, addedItems) => {
      const items = Object.freeze([...unsortedItems].sort(compareRanks));
      const removedItems = items.filter(item => item.isRemoved);
      const keptItems = items.filter(item => !item.isRemoved);
      expect(
        updateSortedArray(items, removedItems, addedItems, compareRanks),
      ).toEqual([...keptItems, ...addedItems].sort(compareRanks));
    }),
  );
});

it('ignores a removed item that the array does not hold', () => {
  const items = [{ rank: 1 }, { rank: 2 }];
  expect(updateSortedArray(items, [{ rank: 2 }], [], compareRanks)).toEqual(
    items,
  );
});

it('returns the same array when nothing changes', () => {
  const items = [{ rank: 1 }];
  expect(updateSortedArray(items, [], [], compareRanks)).toBe(items);
});
