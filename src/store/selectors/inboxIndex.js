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

const countUnread = record => (record === null || record.isRead ? 0 : 1);

/** Replaces `removed` with `added` in `row`; either can be null. */
function spliceRecord(row, removed, added) {
  const { records } = row;
  const end = findUpperBound(records, (removed ?? added).postedAt);
  if (removed === null) {
    records.splice(end, 0, added);
  } else if (added === null) {
    records.splice(records.lastIndexOf(removed, end - 1), 1);
  } else {
    records[records.lastIndexOf(removed, end - 1)] = added;
  }
  row.unreadRecordCount += countUnread(added) - countUnread(removed);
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

  // A changed record keeps its index among records that have the same time.
  const removedById = new Map(
    removedRecords.map(record => [record.id, record]),
  );
  const deletedRecords = new Set(removedRecords.reverse());
  for (const record of addedRecords) {
    const removed = removedById.get(record.id);
    const isInPlace =
      removed?.postedAt === record.postedAt && deletedRecords.delete(removed);
    spliceRecord(getDraftRow(record.key), isInPlace ? removed : null, record);
  }
  deletedRecords.forEach(record =>
    spliceRecord(getDraftRow(record.key), record, null),
  );

  index.groups = null;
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
 * `row.searchText`, `app.group` and `groups` are caches that the selectors fill.
 */
export const getInboxIndex = createListIndex(
  () => ({
    rowsByKey: new Map(),
    appsByPackage: new Map(),
    unreadCount: 0,
    groups: null,
  }),
  updateIndex,
);
