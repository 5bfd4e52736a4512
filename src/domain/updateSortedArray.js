// Above this count, one pass over the array is faster than a splice per change.
const MAX_SPLICE_COUNT = 32;

/** Returns the index after the last of `items` that sorts at or before `item`. */
export function findUpperBound(items, item, compare) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(items[middle], item) <= 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/**
 * Returns a copy of `items`, which is sorted by `compare`, without
 * `removedItems` and with each of `addedItems` after the items equal to it.
 * Returns `items` itself if both arrays are empty.
 */
export function updateSortedArray(items, removedItems, addedItems, compare) {
  const changeCount = removedItems.length + addedItems.length;
  if (changeCount === 0) {
    return items;
  }
  if (changeCount > MAX_SPLICE_COUNT) {
    const removedSet = new Set(removedItems);
    return items
      .filter(item => !removedSet.has(item))
      .concat(addedItems)
      .sort(compare);
  }
  const result = items.slice();
  for (const item of removedItems) {
    const endIndex = findUpperBound(result, item, compare);
    const index = result.lastIndexOf(item, endIndex - 1);
    if (index !== -1) {
      result.splice(index, 1);
    }
  }
  for (const item of addedItems) {
    result.splice(findUpperBound(result, item, compare), 0, item);
  }
  return result;
}
