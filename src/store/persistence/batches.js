import {
  LIST_NAMES,
  MAX_KEYS_PER_CALL,
  parseKey,
  PARTIAL_COMMIT_KEY,
  QUARANTINE_PREFIX,
  VERSION_KEY,
} from './format';

export function splitIntoBatches(items) {
  const batches = [];
  for (let start = 0; start < items.length; start += MAX_KEYS_PER_CALL) {
    batches.push(items.slice(start, start + MAX_KEYS_PER_CALL));
  }
  return batches;
}

const WRITE_ORDER = [VERSION_KEY, QUARANTINE_PREFIX, ...LIST_NAMES];

function getWriteRank(name) {
  const index = WRITE_ORDER.indexOf(name);
  return index === -1 ? WRITE_ORDER.length : index;
}

/**
 * Splits `[key, json]` entries into batches, ordered so that a crash between
 * two of them loses nothing. Newer chunks come first, because a moved record
 * must reach its new chunk before it leaves the old one. Records precede
 * events, because a `collected` event without its record means "deleted".
 */
export function splitWrite(entries) {
  if (entries.length <= MAX_KEYS_PER_CALL) {
    return [entries];
  }
  const ordered = entries
    .filter(([key]) => key !== PARTIAL_COMMIT_KEY)
    .map(entry => ({ entry, ...parseKey(entry[0]) }))
    .sort(
      (a, b) =>
        getWriteRank(a.name) - getWriteRank(b.name) ||
        b.chunkId - a.chunkId ||
        0,
    );
  return splitIntoBatches([
    [PARTIAL_COMMIT_KEY, 'true'],
    ...ordered.map(({ entry }) => entry),
    [PARTIAL_COMMIT_KEY, 'false'],
  ]);
}
