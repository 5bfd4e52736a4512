import { getAppId } from '../apps';
import { updateSortedArray } from '../updateSortedArray';
import { groupChanges } from './groupChanges';
import { compareRows } from './rows';

/**
 * The rows of one app, or of one section of Texts. Each array is newest first.
 *
 * @typedef {object} RowGroup
 * @property {string} id
 * @property {import('./rows').Row[]} rows Never empty.
 * @property {import('./rows').Row[]} unreadRows
 * @property {import('./rows').Row[]} readRows
 */

const EMPTY_GROUP = { rows: [], unreadRows: [], readRows: [] };

export const getAppGroupId = row => getAppId(row.record);

/** Returns `segment:section`, or null for a row that Texts does not list. */
export function getTextGroupId({ record, hasContact, isGroupChat }) {
  const segment = hasContact ? 'contacts' : 'unknown';
  const section = isGroupChat ? 'groups' : 'direct';
  return record.isMessage ? `${segment}:${section}` : null;
}

/** Returns `{packageName, isWorkProfile, appLabel}` for a group of the Inbox. */
export function getGroupApp({ rows }) {
  const { packageName, isWorkProfile, appLabel } = rows[0].record;
  return { packageName, isWorkProfile, appLabel };
}

function updateGroup(id, group, { removed, added }) {
  const updateRows = (rows, isIncluded) =>
    updateSortedArray(
      rows,
      removed.filter(isIncluded),
      added.filter(isIncluded),
      compareRows,
    );
  return {
    id,
    rows: updateSortedArray(group.rows, removed, added, compareRows),
    unreadRows: updateRows(group.unreadRows, row => row.isUnread),
    readRows: updateRows(group.readRows, row => !row.isUnread),
  };
}

/**
 * Returns `groups` without `removedRows` and with `addedRows`, newest group
 * first. Unchanged groups keep their references.
 *
 * @returns {RowGroup[]}
 */
export function updateGroups(groups, removedRows, addedRows, getGroupId) {
  const changesById = groupChanges(removedRows, addedRows, getGroupId);
  changesById.delete(null);
  if (changesById.size === 0) {
    return groups;
  }
  const changedGroups = Array.from(changesById, ([id, changes]) => {
    const group = groups.find(other => other.id === id) ?? EMPTY_GROUP;
    return updateGroup(id, group, changes);
  });
  return updateSortedArray(
    groups,
    groups.filter(group => changesById.has(group.id)),
    changedGroups.filter(group => group.rows.length > 0),
    (a, b) => compareRows(a.rows[0], b.rows[0]),
  );
}
