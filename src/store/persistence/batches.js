import {
  LIST_NAMES,
  MAX_KEYS_PER_CALL,
  parseKey,
  PARTIAL_COMMIT_KEY,
} from './format';

export function splitIntoBatches(items) {
  const batches = [];
  for (let start = 0; start < items.length; start += MAX_KEYS_PER_CALL) {
    batches.push(items.slice(start, start + MAX_KEYS_PER_CALL));
  }
  return batches;
}

/**
 * Splits `[key, json]` entries into batches, ordered so that a crash between
 * two of them loses nothing:
 *
 * - `PARTIAL_COMMIT_KEY` comes first, so that the next load repairs the lists.
 * - Lists follow the order of `LIST_NAMES`.
 * - Newer chunks come first, so a restored item reaches its new chunk before it
 *   leaves the old one.
 * - The version shares the last batch with the values that depend on it.
 */
export function splitWrite(entries) {
  if (entries.length <= MAX_KEYS_PER_CALL) {
    return [entries];
  }
  const parsed = entries.map(entry => ({ entry, ...parseKey(entry[0]) }));
  const chunks = LIST_NAMES.flatMap(listName =>
    parsed
      .filter(({ name }) => name === listName)
      .sort((a, b) => b.chunkId - a.chunkId),
  );
  const values = parsed.filter(({ name }) => !LIST_NAMES.includes(name));
  const batches = [...splitIntoBatches(chunks), values]
    .filter(batch => batch.length > 0)
    .map(batch => batch.map(({ entry }) => entry));
  return [[[PARTIAL_COMMIT_KEY, 'true']], ...batches];
}
