import { formatAppLabel } from '../../domain/apps';
import { memoizeByReference } from '../../domain/memoizeByReference';
import { buildSearchableText, foldText } from '../../domain/textSearch';

const getRecordText = memoizeByReference(record => {
  const { title, senderName, subText, text } = record;
  const sender = senderName === title ? null : senderName;
  return buildSearchableText(
    [text, title, sender, subText, formatAppLabel(record)].join('\0'),
  );
});

const isMatch = (record, words) =>
  words.every(word => getRecordText(record).includes(word));

/** Returns the `records` that contain all of the `words` from `parseQuery`. */
export const searchRecords = (records, words) =>
  records.filter(record => isMatch(record, words));

/** Returns the `rows` in which `searchRecords` finds a record. */
export const searchRows = (rows, words) =>
  words.length === 0
    ? rows
    : rows.filter(row => row.records.some(record => isMatch(record, words)));

const FIELD_SEPARATOR = '\0';
const FIELDS_PER_RECORD = 3;

/** Folds the row's records, newest first, into one string. */
function buildSearchText({ records }) {
  const fields = [];
  for (let index = records.length - 1; index >= 0; index -= 1) {
    const { title, text, senderName } = records[index];
    fields.push(title, text, senderName === title ? '' : senderName);
  }
  return foldText(fields.join(FIELD_SEPARATOR));
}

const getSearchText = row => (row.searchText ??= buildSearchText(row));

const lastSearchByGroup = new WeakMap();

/** A query that extends the previous one searches only that one's matches. */
function searchGroup(group, foldedQuery) {
  const last = lastSearchByGroup.get(group);
  if (last?.foldedQuery === foldedQuery) {
    return last.rows;
  }
  const isNarrower = last && foldedQuery.includes(last.foldedQuery);
  const rows = (isNarrower ? last.rows : group.rows).filter(row =>
    getSearchText(row).includes(foldedQuery),
  );
  lastSearchByGroup.set(group, { foldedQuery, rows });
  return rows;
}

/**
 * Returns the inbox `groups` with only their matching rows. `packageName` is
 * null for all apps, and `foldedQuery` comes from `foldQuery`.
 */
export function filterGroups(
  groups,
  { packageName = null, isUnreadOnly = false, foldedQuery = '' },
) {
  return groups
    .filter(group => packageName === null || group.packageName === packageName)
    .map(group => {
      const found = foldedQuery ? searchGroup(group, foldedQuery) : group.rows;
      const rows = isUnreadOnly ? found.filter(row => row.isUnread) : found;
      return rows === group.rows ? group : { ...group, rows };
    })
    .filter(group => group.rows.length > 0);
}

/** Returns the row's newest record whose title, text or sender matches, or null. */
export function findMatchingRecord(row, foldedQuery) {
  const searchText = getSearchText(row);
  const offset = searchText.indexOf(foldedQuery);
  if (offset === -1) {
    return null;
  }
  const fieldIndex =
    searchText.slice(0, offset).split(FIELD_SEPARATOR).length - 1;
  const indexFromEnd = Math.floor(fieldIndex / FIELDS_PER_RECORD);
  return row.records[row.earlierCount - indexFromEnd] ?? null;
}
