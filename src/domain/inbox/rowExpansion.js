import { getNewRecords } from './rows';

/**
 * How many records an expanded row shows.
 *
 * @typedef {object} Expansion
 * @property {number} newLimit Counted from the oldest new record.
 * @property {number} earlierLimit Counted from the newest other record.
 */

// A row is one cell of the list, so all of its visible records are mounted.
const PAGE_SIZES = { newLimit: 200, earlierLimit: 20 };

/** Returns the first expansion of `row`. A search shows read records at once. */
export function createExpansion(row, isSearch) {
  if (isSearch) {
    return { newLimit: PAGE_SIZES.newLimit, earlierLimit: PAGE_SIZES.newLimit };
  }
  return getNewRecords(row).length > 0
    ? { ...PAGE_SIZES, earlierLimit: 0 }
    : PAGE_SIZES;
}

/** `limitName` is `newLimit` or `earlierLimit`. */
export const addPage = (expansion, limitName) => ({
  ...expansion,
  [limitName]: expansion[limitName] + PAGE_SIZES[limitName],
});

/** Returns the records that `expansion` shows, oldest first, and counts the rest. */
export function getExpandedRecords(row, { newLimit, earlierLimit }) {
  const newRecords = getNewRecords(row);
  const newIds = new Set(newRecords.map(record => record.id));
  const earlierRecords = row.records.filter(record => !newIds.has(record.id));
  const hiddenEarlierCount = Math.max(0, earlierRecords.length - earlierLimit);
  return {
    earlierRecords: earlierRecords.slice(hiddenEarlierCount),
    newRecords: newRecords.slice(0, newLimit),
    hiddenEarlierCount,
    hiddenNewCount: Math.max(0, newRecords.length - newLimit),
  };
}
