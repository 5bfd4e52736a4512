import { hashValues } from '../../domain/hashValues';
import { MAX_RETENTION_DAYS } from '../../domain/settings';
import { createList, diffChunks, getItems } from '../chunkedList';
import { appendQuarantinedItems } from '../quarantineSlice';
import rootReducer from '../rootReducer';
import {
  FORMAT_VERSION,
  formatChunkKey,
  LIST_NAMES,
  LIST_SCHEMAS,
  parseKey,
  PARTIAL_COMMIT_KEY,
  VALUE_NAMES,
  VALUE_SCHEMAS,
  VERSION_KEY,
} from './format';
import { migrateVersion1 } from './migrateVersion1';
import { repairLists } from './repairLists';
import { switchFocusOff } from './schemas/focusSchema';

export class NewerFormatError extends Error {
  name = 'NewerFormatError';
}

function parseJson(json) {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Parses `[key, json]` entries and migrates them to `FORMAT_VERSION`. */
function readEntries(storedEntries, defaults) {
  const entries = storedEntries.map(([key, json]) => ({
    key,
    json,
    value: parseJson(json),
  }));
  const findEntry = key => entries.find(entry => entry.key === key);
  const version = findEntry(VERSION_KEY)?.value;
  if (Number.isInteger(version) && version > FORMAT_VERSION) {
    throw new NewerFormatError(
      `version must be at most ${FORMAT_VERSION}, received ${version}`,
    );
  }
  // If the version is corrupt, the key `history` identifies version 1.
  const isVersion1 =
    version === 1 || (version !== FORMAT_VERSION && findEntry('history'));
  return isVersion1
    ? migrateVersion1(entries, defaults.metadata)
    : { entries, quarantined: [] };
}

/**
 * Returns the usable `value` of `entry`, and the `invalidJson` of the rest if
 * there is any. A list keeps the items that pass `isValidItem`.
 */
function validateList({ json, value }, isValidItem) {
  if (!Array.isArray(value)) {
    return { value: [], invalidJson: json };
  }
  if (value.every(isValidItem)) {
    return { value };
  }
  const invalidJson = JSON.stringify(value.filter(item => !isValidItem(item)));
  return { value: value.filter(isValidItem), invalidJson };
}

function validateValue(entry, isValid, defaultValue) {
  if (Array.isArray(defaultValue)) {
    return validateList(entry, item => isValid([item]));
  }
  return isValid(entry.value)
    ? { value: entry.value }
    : { value: defaultValue, invalidJson: entry.json };
}

/** Shares the strings that `JSON.parse` allocated once per record. */
function internPackageNames(chunks) {
  const names = new Map();
  function internName(item) {
    const name = names.get(item.packageName);
    if (name === undefined) {
      names.set(item.packageName, item.packageName);
    } else {
      item.packageName = name;
    }
  }
  chunks.forEach(({ items }) => items.forEach(internName));
}

/** Returns replacement slices, chosen so that a lost value discards nothing more. */
function getRecoveryValues(corruptKeys, state, defaults) {
  const values = { metadata: { ...state.metadata, hasQuarantineNotice: true } };
  if (corruptKeys.includes('settings')) {
    values.settings = {
      ...defaults.settings,
      retentionDays: MAX_RETENTION_DAYS,
      hasCompletedOnboarding: true,
    };
  }
  if (corruptKeys.includes('rules') || corruptKeys.includes('allowlist')) {
    values.focus = switchFocusOff(state.focus);
  }
  return values;
}

/** Appends the `{key, json}` values that the quarantine `list` lacks. */
function extendQuarantine(list, values, now) {
  const storedIds = getItems(list).map(item => item.id);
  const items = values
    .map(({ key, json }) => ({
      id: hashValues([key, json]),
      key,
      json,
      quarantinedAt: now,
    }))
    .filter(item => !storedIds.includes(item.id));
  return appendQuarantinedItems(list, items);
}

/**
 * Converts stored `[key, json]` entries to the stored slices. `repairs` maps
 * keys to the JSON that must be written after a migration or corruption.
 */
export function decodeState(storedEntries, now) {
  const defaults = rootReducer(undefined, { type: 'decodeState' });
  const { entries, quarantined } = readEntries(storedEntries, defaults);
  const state = Object.fromEntries(
    VALUE_NAMES.map(name => [name, defaults[name]]),
  );
  const chunksByList = new Map(LIST_NAMES.map(name => [name, []]));
  const corruptKeys = [];
  const repairs = new Map();
  const queueRepair = (key, value) => {
    repairs.set(key, JSON.stringify(value));
    return value;
  };
  const acceptValue = ({ key, isChanged }, { value, invalidJson }) => {
    if (invalidJson === undefined) {
      return isChanged ? queueRepair(key, value) : value;
    }
    corruptKeys.push(key);
    quarantined.push({ key, json: invalidJson });
    return queueRepair(key, value);
  };

  for (const entry of entries) {
    const { key } = entry;
    const { name, chunkId } = parseKey(key);
    if (key === VERSION_KEY) {
      acceptValue(
        entry,
        validateValue(entry, Number.isInteger, FORMAT_VERSION),
      );
    } else if (VALUE_SCHEMAS.has(key)) {
      const { isValid } = VALUE_SCHEMAS.get(key);
      state[key] = acceptValue(
        entry,
        validateValue(entry, isValid, defaults[key]),
      );
    } else if (LIST_SCHEMAS.has(name) && Number.isInteger(chunkId)) {
      const { isValid } = LIST_SCHEMAS.get(name);
      const items = acceptValue(entry, validateList(entry, isValid));
      chunksByList.get(name).push({ id: chunkId, items });
    }
  }

  internPackageNames(chunksByList.get('notifications'));
  chunksByList.forEach((chunks, name) => {
    state[name] = createList(chunks.sort((a, b) => a.id - b.id));
  });
  const needsRepair =
    repairs.size > 0 || entries.some(({ key }) => key === PARTIAL_COMMIT_KEY);
  const repairedLists = {
    ...(needsRepair && repairLists(state)),
    quarantine: extendQuarantine(state.quarantine, quarantined, now),
  };
  for (const [name, list] of Object.entries(repairedLists)) {
    for (const { id, items } of diffChunks(state[name], list)) {
      queueRepair(formatChunkKey(name, id), items);
    }
    state[name] = list;
  }
  if (corruptKeys.length > 0) {
    const values = getRecoveryValues(corruptKeys, state, defaults);
    for (const [name, value] of Object.entries(values)) {
      state[name] = queueRepair(name, value);
    }
  }
  return { state, repairs };
}
