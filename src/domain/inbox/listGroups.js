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

/** Maps the id of each row with deferred records to that row without them, or null. */
function removeDeferredRecords(rowsById, deferredRecords) {
  const drawnRowsById = new Map();
  groupChanges(deferredRecords, [], getRowId).forEach(({ removed }, id) => {
    if (rowsById.has(id)) {
      drawnRowsById.set(id, getDrawnRow(rowsById.get(id), removed));
    }
  });
  return drawnRowsById;
}

/**
 * Returns `groups` without `deferredRecords`, and the number of rows that have
 * one. `pinnedRecordsById` maps the id of each row that the user has read on
 * this screen to the records that were unread. Such a pinned row keeps its
 * position and its content.
 *
 * @returns {{groups: ListGroup[], deferredRowCount: number}}
 */
export function createListGroups({
  groups,
  getGroupId,
  rowsById,
  deferredRecords,
  pinnedRecordsById,
}) {
  const drawnRowsById = removeDeferredRecords(rowsById, deferredRecords);
  const storedRows = Array.from(drawnRowsById.keys(), id => rowsById.get(id));
  const drawnGroups = updateGroups(
    groups,
    storedRows,
    Array.from(drawnRowsById.values()).filter(Boolean),
    getGroupId,
  );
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
    deferredRowCount: storedRows.filter(getGroupId).length,
  };
}

export const sumCounts = (items, getCount) =>
  items.reduce((sum, item) => sum + getCount(item), 0);
