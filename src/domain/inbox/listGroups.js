import { getRowId } from '../getRowId';
import { updateSortedArray } from '../updateSortedArray';
import { groupChanges } from './groupChanges';
import { updateGroups } from './rowGroups';
import { compareRows, updateRow } from './rows';

/**
 * A `RowGroup` as a list draws it. Each array is newest first.
 *
 * @typedef {object} ListGroup
 * @property {string} id
 * @property {import('./rows').Row[]} rows
 * @property {import('./rows').Row[]} newRows The unread and the pinned rows.
 * @property {import('./rows').Row[]} earlierRows All other rows.
 * @property {number} unreadCount
 * @property {number} [matchCount] The number of records that match a search.
 */

const NO_ROWS = [];

// A new deferred record replaces its stored row, so the row is the cache key.
const drawnRowsByStoredRow = new WeakMap();

/** Returns `storedRow` without `deferredRecords`, or null if it has no other record. */
function getDrawnRow(storedRow, deferredRecords) {
  if (!drawnRowsByStoredRow.has(storedRow)) {
    const row = updateRow(storedRow, deferredRecords, []);
    drawnRowsByStoredRow.set(
      storedRow,
      row && { ...row, hasDeferredRecords: true },
    );
  }
  return drawnRowsByStoredRow.get(storedRow);
}

/**
 * Returns `groups` without `deferredRecords`. `deferredGroups` has the rows of
 * those records, each with only its deferred ones. `pinnedRecordsById` maps the
 * id of each row that the user has read on this screen to the records that were
 * unread. Such a pinned row keeps its position and its content.
 *
 * @returns {{groups: ListGroup[], deferredGroups: ListGroup[]}}
 */
export function createListGroups({
  groups,
  getGroupId,
  rowsById,
  deferredRecords,
  pinnedRecordsById,
}) {
  const drawnRowsById = new Map();
  const deferredRows = [];
  groupChanges([], deferredRecords, getRowId).forEach(({ added }, id) => {
    const row = rowsById.get(id);
    if (row) {
      drawnRowsById.set(id, getDrawnRow(row, added));
      deferredRows.push({ ...row, records: added, unreadRecords: added });
    }
  });
  const drawnGroups = updateGroups(
    groups,
    deferredRows.map(row => rowsById.get(row.id)),
    Array.from(drawnRowsById.values()).filter(Boolean),
    getGroupId,
  );
  const deferredGroups = updateGroups([], [], deferredRows, getGroupId);
  const pinnedRows = Array.from(pinnedRecordsById.keys(), id =>
    (drawnRowsById.has(id) ? drawnRowsById : rowsById).get(id),
  ).filter(row => row && !row.isUnread);
  const pinnedByGroupId = groupChanges(pinnedRows, [], getGroupId);
  const pinRow = row => ({
    ...row,
    pinnedRecords: pinnedRecordsById.get(row.id),
  });

  function createListGroup({ id, rows, unreadRows, readRows }) {
    const pinned = pinnedByGroupId.get(id)?.removed ?? NO_ROWS;
    return {
      id,
      rows,
      newRows: updateSortedArray(
        unreadRows,
        [],
        pinned.map(pinRow),
        compareRows,
      ),
      earlierRows: updateSortedArray(readRows, pinned, [], compareRows),
      unreadCount: unreadRows.length,
    };
  }

  return {
    groups: drawnGroups.map(createListGroup),
    deferredGroups: deferredGroups.map(createListGroup),
  };
}

export const sumCounts = (items, getCount) =>
  items.reduce((sum, item) => sum + getCount(item), 0);

export const countUnreadRows = groups =>
  sumCounts(groups, group => group.unreadCount);
