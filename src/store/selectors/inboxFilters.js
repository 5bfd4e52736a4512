import { sumCounts } from '../../domain/inbox/listGroups';
import { searchRecords, searchRows } from './inboxSearch';

/** Returns `row` with only `records`. */
function restrictRow(row, records) {
  if (records.length === row.records.length) {
    return row;
  }
  const unreadRecords = row.isUnread
    ? records.filter(({ isRead }) => !isRead)
    : [];
  return {
    ...row,
    record: records[records.length - 1],
    records,
    unreadRecords,
    isUnread: unreadRecords.length > 0,
  };
}

/** Returns `group` with only the records that match `words`, and their count. */
function searchGroup(group, { words, isUnreadOnly, pinnedRecordsById }) {
  const newRows = [];
  const earlierRows = [];
  for (const row of searchRows(group.rows, words)) {
    const match =
      row.records.length === 1
        ? row
        : restrictRow(row, searchRecords(row.records, words));
    const pinnedRecords = pinnedRecordsById.get(row.id);
    if (match.isUnread) {
      newRows.push(match);
    } else if (pinnedRecords) {
      newRows.push({ ...match, pinnedRecords });
    } else if (!isUnreadOnly) {
      earlierRows.push(match);
    }
  }
  const rows = newRows.concat(earlierRows);
  return {
    id: group.id,
    rows,
    newRows,
    earlierRows,
    unreadCount: newRows.filter(row => row.isUnread).length,
    matchCount: sumCounts(rows, row => row.records.length),
  };
}

function filterGroup(group, filters) {
  if (filters.words.length > 0) {
    return searchGroup(group, filters);
  }
  return filters.isUnreadOnly
    ? { ...group, rows: group.newRows, earlierRows: [] }
    : group;
}

/**
 * Applies `{words, isUnreadOnly, pinnedRecordsById}` to `groups`. A row that
 * matches `words` holds only its matching records, so an action on it leaves
 * the rest of its conversation unchanged.
 *
 * @returns {import('../../domain/inbox/listGroups').ListGroup[]}
 */
export const filterGroups = (groups, filters) =>
  groups
    .map(group => filterGroup(group, filters))
    .filter(group => group.rows.length > 0);
