import { getRowId } from '../../domain/getRowId';
import { groupChanges } from '../../domain/inbox/groupChanges';
import { updateGroups } from '../../domain/inbox/rowGroups';
import { createRow, updateRow } from '../../domain/inbox/rows';
import { createListIndex } from './createListIndex';

/** Replaces `previousRow` with `row` in `index`; either can be absent. */
function replaceRow(index, previousRow, row) {
  if (previousRow) {
    index.rowsById.delete(previousRow.id);
    index.unreadCount -= previousRow.isUnread ? 1 : 0;
  }
  if (row) {
    index.rowsById.set(row.id, row);
    index.unreadCount += row.isUnread ? 1 : 0;
  }
  index.groupings.forEach(({ removedRows, addedRows }) => {
    if (previousRow && !addedRows.delete(previousRow)) {
      removedRows.add(previousRow);
    }
    if (row) {
      addedRows.add(row);
    }
  });
}

function updateIndex(index, removedRecords, addedRecords) {
  groupChanges(removedRecords, addedRecords, getRowId).forEach(
    ({ removed, added }, id) => {
      const previousRow = index.rowsById.get(id);
      const row = previousRow
        ? updateRow(previousRow, removed, added)
        : createRow(id, index.nextSequence++, added);
      replaceRow(index, previousRow, row);
    },
  );
}

/** Returns the rows of the notifications list as `{rowsById, unreadCount}`. */
export const getInboxIndex = createListIndex(
  () => ({
    rowsById: new Map(),
    unreadCount: 0,
    nextSequence: 0,
    groupings: new Map(),
  }),
  updateIndex,
);

/**
 * Groups the rows by `getGroupId(row)`, which must be a module-level function.
 * A call applies only the rows that changed since the previous call.
 *
 * @returns {import('../../domain/inbox/rowGroups').RowGroup[]}
 */
export function selectRowGroups(state, getGroupId) {
  const { rowsById, groupings } = getInboxIndex(state.notifications);
  if (!groupings.has(getGroupId)) {
    groupings.set(getGroupId, {
      groups: [],
      removedRows: new Set(),
      addedRows: new Set(rowsById.values()),
    });
  }
  const grouping = groupings.get(getGroupId);
  const { groups, removedRows, addedRows } = grouping;
  if (removedRows.size + addedRows.size > 0) {
    grouping.groups = updateGroups(groups, removedRows, addedRows, getGroupId);
    removedRows.clear();
    addedRows.clear();
  }
  return grouping.groups;
}
