import { hashValues } from '../../domain/hashValues';
import { MAX_RETENTION_DAYS } from '../../domain/settings';
import { createList } from '../chunkedList';
import rootReducer from '../rootReducer';
import {
  FORMAT_VERSION,
  formatChunkKey,
  LIST_NAMES,
  LIST_VALIDATORS,
  parseKey,
  PARTIAL_COMMIT_KEY,
  QUARANTINE_PREFIX,
  VALUE_NAMES,
  VALUE_VALIDATORS,
  VERSION_KEY,
} from './format';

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

/** Returns replacement slices, chosen so that a lost value discards nothing more. */
function getRecoveryValues(corruptKeys, state, defaults) {
  const values = { history: { ...state.history, hasQuarantineNotice: true } };
  if (corruptKeys.includes('settings')) {
    values.settings = {
      ...defaults.settings,
      retentionDays: MAX_RETENTION_DAYS,
      hasCompletedOnboarding: true,
    };
  }
  if (corruptKeys.includes('rules') || corruptKeys.includes('allowlist')) {
    values.focus = defaults.focus;
  }
  return values;
}

/**
 * An item that moved to a newer chunk is stored twice if a commit of several
 * calls was interrupted. Keeps the newer copy.
 */
function removeStaleCopies(listName, chunks, queueRepair) {
  const ids = new Set();
  const isNewestCopy = ({ id }) => ids.size < ids.add(id).size;
  for (const chunk of chunks.slice().reverse()) {
    const items = chunk.items.filter(isNewestCopy);
    if (items.length < chunk.items.length) {
      chunk.items = queueRepair(formatChunkKey(listName, chunk.id), items);
    }
  }
}

/**
 * Converts stored `[key, json]` entries to the stored slices. `repairs` maps
 * keys to the JSON that must be written, including a copy of each corrupt value
 * under a quarantine key.
 */
export function decodeState(entries) {
  const defaults = rootReducer(undefined, { type: 'decodeState' });
  const state = Object.fromEntries(
    VALUE_NAMES.map(name => [name, defaults[name]]),
  );
  const chunksByList = new Map(LIST_NAMES.map(name => [name, []]));
  const repairs = new Map();
  const corruptKeys = [];
  let isCommitPartial = false;

  const queueRepair = (key, value) => {
    repairs.set(key, JSON.stringify(value));
    return value;
  };
  const quarantineValue = (key, json, replacement) => {
    corruptKeys.push(key);
    repairs.set(`${QUARANTINE_PREFIX}:${key}:${hashValues([json])}`, json);
    return queueRepair(key, replacement);
  };

  for (const [key, json] of entries) {
    const { name, chunkId } = parseKey(key);
    const value = parseJson(json);
    if (key === VERSION_KEY) {
      if (!Number.isInteger(value)) {
        quarantineValue(key, json, FORMAT_VERSION);
      } else if (value > FORMAT_VERSION) {
        throw new NewerFormatError(
          `version must be at most ${FORMAT_VERSION}, received ${value}`,
        );
      }
    } else if (key === PARTIAL_COMMIT_KEY) {
      isCommitPartial = value !== false;
    } else if (VALUE_VALIDATORS.has(key)) {
      const isValid = VALUE_VALIDATORS.get(key)(value);
      state[key] = isValid ? value : quarantineValue(key, json, defaults[key]);
    } else if (LIST_VALIDATORS.has(name) && Number.isInteger(chunkId)) {
      const isItem = LIST_VALIDATORS.get(name);
      const isList = Array.isArray(value);
      const items =
        isList && value.every(isItem)
          ? value
          : quarantineValue(key, json, isList ? value.filter(isItem) : []);
      chunksByList.get(name).push({ id: chunkId, items });
    }
  }

  chunksByList.forEach((chunks, name) => {
    chunks.sort((a, b) => a.id - b.id);
    if (isCommitPartial) {
      removeStaleCopies(name, chunks, queueRepair);
    }
    state[name] = createList(chunks);
  });
  if (isCommitPartial) {
    queueRepair(PARTIAL_COMMIT_KEY, false);
  }
  if (corruptKeys.length > 0) {
    const values = getRecoveryValues(corruptKeys, state, defaults);
    for (const [name, value] of Object.entries(values)) {
      state[name] = queueRepair(name, value);
    }
  }
  return { state, repairs };
}
