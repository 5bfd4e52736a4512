import {
  eventSchema,
  metadataSchema,
  quarantineSchema,
  recordSchema,
} from './schemas/captureSchemas';
import { focusSchema } from './schemas/focusSchema';
import { meetUpSchema, restroomCacheSchema } from './schemas/placeSchemas';
import { allowlistSchema, rulesSchema } from './schemas/ruleSchemas';
import { settingsSchema } from './schemas/settingsSchema';

/**
 * @typedef {object} Schema
 * @property {(value: unknown) => boolean} isValid
 * @property {(value: object) => object} [migrateVersion1] Converts a whole
 *   value of format version 1. It may throw if the value is corrupt.
 */

export const FORMAT_VERSION = 2;
export const VERSION_KEY = 'version';
// Present from the first call of a commit of several calls until it has ended.
export const PARTIAL_COMMIT_KEY = 'partialCommit';

// SQLite on older Android accepts 999 variables per statement.
export const MAX_KEYS_PER_CALL = 900;

/**
 * Slices stored as one key per chunk, with the schema of one item, in write
 * order. A corrupt value is copied before it is replaced, and records precede
 * events because a `collected` event without its record means "deleted".
 */
export const LIST_SCHEMAS = new Map([
  ['quarantine', quarantineSchema],
  ['notifications', recordSchema],
  ['meetUps', meetUpSchema],
  ['events', eventSchema],
]);

/** Slices stored as one key each, with the schema of the whole value. */
export const VALUE_SCHEMAS = new Map([
  ['rules', rulesSchema],
  ['allowlist', allowlistSchema],
  ['focus', focusSchema],
  ['settings', settingsSchema],
  ['metadata', metadataSchema],
  ['restroomCache', restroomCacheSchema],
]);

export const LIST_NAMES = Array.from(LIST_SCHEMAS.keys());
export const VALUE_NAMES = Array.from(VALUE_SCHEMAS.keys());
export const STORED_SLICE_NAMES = [...LIST_NAMES, ...VALUE_NAMES];

export const formatChunkKey = (listName, chunkId) => `${listName}:${chunkId}`;

/** Returns `{name, chunkId}`; `chunkId` is NaN unless `key` is a chunk's. */
export function parseKey(key) {
  const [name, chunkId] = key.split(':');
  return { name, chunkId: Number(chunkId) };
}
