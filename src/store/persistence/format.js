import { FOCUS_MODES } from '../../domain/focus';
import { RULE_MODES } from '../../domain/rules';
import { isDigestTime, isRetentionDays } from '../../domain/settings';

export const FORMAT_VERSION = 1;
export const VERSION_KEY = 'version';
// `true` from the first call of a commit of several calls until its last.
export const PARTIAL_COMMIT_KEY = 'isCommitPartial';
export const QUARANTINE_PREFIX = 'quarantine';

// SQLite on older Android accepts 999 variables per statement.
export const MAX_KEYS_PER_CALL = 900;

const isString = value => typeof value === 'string';
const isNumber = Number.isFinite;
const isOptionalNumber = value => value === null || isNumber(value);
const isListOf = (value, isItem) => Array.isArray(value) && value.every(isItem);

// These two run for every stored item at start, so their checks are inline.
const isRecord = record =>
  typeof record?.id === 'string' &&
  typeof record.key === 'string' &&
  typeof record.packageName === 'string' &&
  typeof record.appLabel === 'string' &&
  typeof record.title === 'string' &&
  typeof record.text === 'string' &&
  typeof record.postedAt === 'number' &&
  typeof record.capturedAt === 'number' &&
  (record.senderName === null || typeof record.senderName === 'string') &&
  (record.senderNumber === null || typeof record.senderNumber === 'string');

const isEvent = event =>
  typeof event?.id === 'string' &&
  typeof event.packageName === 'string' &&
  typeof event.postedAt === 'number' &&
  (event.action === 'collected' ||
    event.action === 'allowed' ||
    event.action === 'hidden');

const isMeetUp = meetUp =>
  isString(meetUp?.id) &&
  [meetUp.title, meetUp.placeName, meetUp.note].every(isString) &&
  [meetUp.startsAt, meetUp.lat, meetUp.lon].every(isNumber) &&
  isListOf(meetUp.friends, isString);

const isRule = rule =>
  isString(rule?.packageName) &&
  isString(rule.appLabel) &&
  RULE_MODES.includes(rule.mode);

const isPerson = person =>
  isString(person?.displayName) && isListOf(person.phoneNumbers, isString);

const isRestroom = place =>
  isString(place?.placeId) &&
  [place.lat, place.lon, place.distanceM].every(isNumber);

const hasFocusCounts = value =>
  isNumber(value?.collectedCount) && isNumber(value.hiddenCount);

/** Slices stored as one key per chunk, with the validator of one item. */
export const LIST_VALIDATORS = new Map([
  ['notifications', isRecord],
  ['meetUps', isMeetUp],
  ['events', isEvent],
]);

/** Slices stored as one key each, with the validator of the whole value. */
export const VALUE_VALIDATORS = new Map(
  Object.entries({
    rules: rules => isListOf(rules, isRule),
    allowlist: allowlist =>
      isListOf(allowlist?.people, isPerson) &&
      isListOf(allowlist.words, isString),
    focus: focus =>
      hasFocusCounts(focus) &&
      FOCUS_MODES.includes(focus.mode) &&
      [focus.since, focus.startedAt, focus.endsAt, focus.durationMinutes].every(
        isOptionalNumber,
      ) &&
      (focus.summary === null || hasFocusCounts(focus.summary)),
    settings: settings =>
      isRetentionDays(settings?.retentionDays) &&
      isDigestTime(settings.digestTime),
    history: history =>
      [history?.startedAt, history?.retentionRanAt].every(isOptionalNumber),
    restroomCache: cache =>
      cache === null ||
      (isListOf(cache?.items, isRestroom) &&
        [cache.centerLat, cache.centerLon, cache.fetchedAt].every(isNumber)),
  }),
);

export const LIST_NAMES = Array.from(LIST_VALIDATORS.keys());
export const VALUE_NAMES = Array.from(VALUE_VALIDATORS.keys());
export const STORED_SLICE_NAMES = [...LIST_NAMES, ...VALUE_NAMES];

export const formatChunkKey = (listName, chunkId) => `${listName}:${chunkId}`;

/** Returns `{name, chunkId}`; `chunkId` is NaN unless `key` is a chunk's. */
export function parseKey(key) {
  const [name, chunkId] = key.split(':');
  return { name, chunkId: Number(chunkId) };
}
