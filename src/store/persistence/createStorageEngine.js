import { createList, diffChunks } from '../chunkedList';
import { splitIntoBatches, splitWrite } from './batches';
import { decodeState } from './decodeState';
import {
  FORMAT_VERSION,
  formatChunkKey,
  LIST_NAMES,
  parseKey,
  PARTIAL_COMMIT_KEY,
  VALUE_NAMES,
  VERSION_KEY,
} from './format';
import { isVersion1Key } from './migrateVersion1';

const isUnused = (key, json) =>
  (json === '[]' && LIST_NAMES.includes(parseKey(key).name)) ||
  key === PARTIAL_COMMIT_KEY ||
  isVersion1Key(key);

/**
 * A redux-persist storage engine that receives state objects and writes only
 * the changed chunks and values to `storage`. Its asynchronous calls must not
 * overlap.
 */
export function createStorageEngine(storage) {
  let stagedState = null;
  let encodedState = null;
  let hasVersionKey = false;
  // Kept until a write succeeds: a failed write may have been partly applied.
  let unwrittenEntries = new Map();
  const unusedKeys = new Set();

  function trackKeys(entries) {
    for (const [key, json] of entries) {
      hasVersionKey ||= key === VERSION_KEY;
      if (isUnused(key, json)) {
        unusedKeys.add(key);
      } else {
        unusedKeys.delete(key);
      }
    }
  }

  function encodeChanges(previousState, state) {
    for (const name of LIST_NAMES) {
      const changes = diffChunks(
        previousState[name] ?? createList(),
        state[name],
      );
      for (const { id, items } of changes) {
        unwrittenEntries.set(formatChunkKey(name, id), JSON.stringify(items));
      }
    }
    for (const name of VALUE_NAMES) {
      if (previousState[name] !== state[name]) {
        unwrittenEntries.set(name, JSON.stringify(state[name]));
      }
    }
  }

  return {
    /** Reads every key. Rejects on a failed read or a newer format version. */
    async load(now) {
      const keys = await storage.getAllKeys();
      const entries = [];
      for (const batch of splitIntoBatches(keys)) {
        entries.push(...Object.entries(await storage.getMany(batch)));
      }
      const { state, repairs } = decodeState(entries, now);
      trackKeys(entries);
      stagedState = encodedState = state;
      unwrittenEntries = repairs;
    },

    getItem: () => Promise.resolve(stagedState),

    /** Stages a copy of `state`, which redux-persist goes on to mutate. */
    setItem(key, state) {
      stagedState = { ...state };
      return Promise.resolve();
    },

    /** Writes the staged state. Rejects unless all of it is stored. */
    async write() {
      encodeChanges(encodedState, stagedState);
      encodedState = stagedState;
      if (unwrittenEntries.size === 0) {
        return;
      }
      if (!hasVersionKey) {
        unwrittenEntries.set(VERSION_KEY, JSON.stringify(FORMAT_VERSION));
      }
      const batches = splitWrite(Array.from(unwrittenEntries));
      for (const batch of batches) {
        await storage.setMany(Object.fromEntries(batch));
      }
      batches.forEach(trackKeys);
      unwrittenEntries.clear();
    },

    /** Call only directly after a successful `write`. */
    async removeUnusedKeys() {
      for (const batch of splitIntoBatches(Array.from(unusedKeys))) {
        await storage.removeMany(batch);
      }
      unusedKeys.clear();
    },

    /** Removes every key, then calls `stageInitialState` synchronously. */
    async clear(stageInitialState) {
      hasVersionKey = false;
      try {
        await storage.clear();
      } catch (error) {
        // The call may have taken effect, so the next write stores everything.
        encodeChanges({}, encodedState);
        throw error;
      }
      stageInitialState();
      encodedState = stagedState;
      unwrittenEntries.clear();
      unusedKeys.clear();
    },
  };
}
