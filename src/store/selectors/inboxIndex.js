import { createListIndex } from './createListIndex';

/** Returns the index after the last record posted at or before `postedAt`. */
function findUpperBound(records, postedAt) {
  let low = 0;
  let high = records.length;
  if (high === 0 || records[high - 1].postedAt <= postedAt) {
    return high;
  }
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (records[middle].postedAt <= postedAt) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function detachRow(index, row) {
  const { packageName } = row.record;
  const app = index.appsByPackage.get(packageName);
  app.rows.delete(row);
  app.group = null;
  if (app.rows.size === 0) {
    index.appsByPackage.delete(packageName);
  }
  index.unreadCount -= row.isUnread ? 1 : 0;
}

function attachRow(index, row) {
  const { packageName } = row.record;
  let app = index.appsByPackage.get(packageName);
  if (!app) {
    app = { rows: new Set(), group: null };
    index.appsByPackage.set(packageName, app);
  }
  app.rows.add(row);
  app.group = null;
  index.rowsByKey.set(row.key, row);
  index.unreadCount += row.isUnread ? 1 : 0;
}

function updateIndex(index, removedRecords, addedRecords) {
  const draftRows = new Map();
  const getDraftRow = key => {
    let row = draftRows.get(key);
    if (!row) {
      const previous = index.rowsByKey.get(key);
      if (previous) {
        detachRow(index, previous);
      }
      row = {
        key,
        record: null,
        records: previous?.records ?? [],
        earlierCount: 0,
        unreadRecordCount: previous?.unreadRecordCount ?? 0,
        isUnread: false,
        searchText: null,
      };
      draftRows.set(key, row);
    }
    return row;
  };

  for (const record of removedRecords.reverse()) {
    const row = getDraftRow(record.key);
    const lastIndex = findUpperBound(row.records, record.postedAt) - 1;
    row.records.splice(row.records.lastIndexOf(record, lastIndex), 1);
    row.unreadRecordCount -= record.isRead ? 0 : 1;
  }
  for (const record of addedRecords) {
    const row = getDraftRow(record.key);
    row.records.splice(findUpperBound(row.records, record.postedAt), 0, record);
    row.unreadRecordCount += record.isRead ? 0 : 1;
  }
  draftRows.forEach(row => {
    if (row.records.length === 0) {
      index.rowsByKey.delete(row.key);
      return;
    }
    row.earlierCount = row.records.length - 1;
    row.record = row.records[row.earlierCount];
    row.isUnread = row.unreadRecordCount > 0;
    attachRow(index, row);
  });
}

/**
 * Groups the notifications list into rows, one per notification key.
 *
 * A row is `{key, record, records, earlierCount, isUnread}`, where `record` is
 * the newest. A changed row is a new object, but `records` (oldest first) is
 * shared between its versions, so a long conversation is never copied.
 * `row.searchText` and `app.group` are caches that the selectors fill.
 */
export const getInboxIndex = createListIndex(
  () => ({ rowsByKey: new Map(), appsByPackage: new Map(), unreadCount: 0 }),
  updateIndex,
);
