import { sumCounts } from '../inbox/listGroups';
import { compareRows } from '../inbox/rows';
import { updateSortedArray } from '../updateSortedArray';

/**
 * A record matches if it has all of the `words`, in any of its fields.
 *
 * @typedef {object} Search
 * @property {string[]} words From `parseQuery`.
 * @property {object} recordIndex From `createRecordIndex`.
 */

const NO_MATCHES = { rows: [], matchCount: 0 };

function searchRecords(records, { recordIndex, words }) {
  const documentIds = recordIndex.indexRecords(records);
  const matchFlags = recordIndex.findDocuments(words);
  const matches = [];
  // These loops run for the whole history, where callbacks take twice as long.
  for (let index = 0, { length } = documentIds; index < length; index += 1) {
    if (matchFlags[documentIds[index]]) {
      matches.push(records[index]);
    }
  }
  return matches;
}

/** Returns `row` with only its matching records, or null if it has none. */
function searchRow(row, search) {
  const records = searchRecords(row.records, search);
  if (records.length === 0) {
    return null;
  }
  const unreadRecords = searchRecords(row.unreadRecords, search);
  return {
    ...row,
    record: records[records.length - 1],
    records,
    unreadRecords,
    isUnread: unreadRecords.length > 0,
  };
}

function searchRows(allRows, search) {
  const documentIds = search.recordIndex.indexRows(allRows);
  const matchFlags = search.recordIndex.findDocuments(search.words);
  const rows = [];
  let matchCount = 0;
  for (let index = 0, { length } = documentIds; index < length; index += 1) {
    const documentId = documentIds[index];
    if (typeof documentId !== 'number') {
      const row = searchRow(allRows[index], search);
      if (row) {
        rows.push(row);
        matchCount += row.records.length;
      }
    } else if (matchFlags[documentId]) {
      rows.push(allRows[index]);
      matchCount += 1;
    }
  }
  return { rows, matchCount };
}

/**
 * Returns `group` with only the records that match `search`, and their count.
 * An action on one of its rows leaves the rest of that conversation unchanged.
 *
 * @param {import('../inbox/listGroups').ListGroup} group
 */
export function searchGroup(
  group,
  { search, isUnreadOnly, pinnedRecordsById },
) {
  const newRows = [];
  const readMatches = [];
  for (const row of searchRows(group.newRows, search).rows) {
    if (row.isUnread) {
      newRows.push(row);
    } else if (pinnedRecordsById.has(row.id)) {
      newRows.push({ ...row, pinnedRecords: pinnedRecordsById.get(row.id) });
    } else if (!isUnreadOnly) {
      readMatches.push(row);
    }
  }
  const earlier = isUnreadOnly
    ? NO_MATCHES
    : searchRows(group.earlierRows, search);
  const earlierRows = updateSortedArray(
    earlier.rows,
    [],
    readMatches,
    compareRows,
  );
  return {
    id: group.id,
    rows: newRows.concat(earlierRows),
    newRows,
    earlierRows,
    unreadCount: newRows.filter(row => row.isUnread).length,
    matchCount:
      earlier.matchCount +
      sumCounts(newRows.concat(readMatches), row => row.records.length),
  };
}
