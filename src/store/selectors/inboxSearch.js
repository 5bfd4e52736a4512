import { formatAppLabel } from '../../domain/apps';
import { memoizeByReference } from '../../domain/memoizeByReference';
import { buildSearchableText, foldText } from '../../domain/textSearch';

// About 3 ms of work on a desktop without a JIT.
const WARM_UP_STEP_LENGTH = 100_000;

function buildRecordLine(record) {
  const { text, title, senderName, subText } = record;
  const sender = senderName === title ? null : senderName;
  // With a space as the separator, numbers in adjacent fields would join.
  return buildSearchableText(
    [text, title, sender, subText, formatAppLabel(record)].join('\0'),
  );
}

/** Returns the searchable text of `records`, with one line per record. */
const getRecordLines = memoizeByReference(records =>
  records.map(buildRecordLine).join('\n'),
);

/** Returns whether one line of `text` contains all of the `words`. */
function hasMatchingLine(text, words) {
  let lineStart = 0;
  let foundCount = 0;
  for (let index = 0; foundCount < words.length; index += 1) {
    const offset = text.indexOf(words[index % words.length], lineStart);
    if (offset === -1) {
      return false;
    }
    // Lines before this word's line lack the word, so the count restarts there.
    const wordLineStart = text.lastIndexOf('\n', offset) + 1;
    foundCount = wordLineStart === lineStart ? foundCount + 1 : 1;
    lineStart = wordLineStart;
  }
  return true;
}

/** A result has the matching `rows`, and their `texts` at the same indexes. */
function filterResult({ rows, texts }, words) {
  const result = { words, rows: [], texts: [] };
  const [firstWord] = words;
  for (let index = 0; index < texts.length; index += 1) {
    const text = texts[index];
    if (
      text.includes(firstWord) &&
      (words.length === 1 || hasMatchingLine(text, words))
    ) {
      result.rows.push(rows[index]);
      result.texts.push(text);
    }
  }
  return result;
}

const getResultCache = memoizeByReference(rows => {
  const texts = rows.map(row => getRecordLines(row.records));
  const unfiltered = { words: [], rows, texts };
  return { unfiltered, latest: unfiltered };
});

/** Returns whether every match of `words` also matches `previousWords`. */
const isNarrowerQuery = (words, previousWords) =>
  previousWords.every(previous => words.some(word => word.includes(previous)));

/**
 * Returns the `rows` in which `searchRecords` finds a record. `rows` and each
 * `row.records` must be immutable, because they are cache keys.
 */
export function searchRows(rows, words) {
  if (words.length === 0) {
    return rows;
  }
  const cache = getResultCache(rows);
  const { unfiltered, latest } = cache;
  if (latest.words !== words) {
    const candidates = isNarrowerQuery(words, latest.words)
      ? latest
      : unfiltered;
    cache.latest = filterResult(candidates, words);
  }
  return cache.latest.rows;
}

/** Returns the `records` that contain all of the `words` from `parseQuery`. */
export function searchRecords(records, words) {
  if (words.length === 0) {
    return records;
  }
  const lines = getRecordLines(records).split('\n');
  return records.filter((_, index) =>
    words.every(word => lines[index].includes(word)),
  );
}

/** Fills the caches of `searchRows` for `groups`, and yields after each step. */
export function* warmUpSearch(groups) {
  let stepLength = 0;
  for (const { rows } of groups) {
    for (const { records } of rows) {
      stepLength += getRecordLines(records).length;
      if (stepLength >= WARM_UP_STEP_LENGTH) {
        stepLength = 0;
        yield;
      }
    }
    getResultCache(rows);
  }
}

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
