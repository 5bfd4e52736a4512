import { persistStore } from 'redux-persist';
import { coalesceCalls } from '../coalesceCalls';
import { observeStore } from '../observeStore';
import { allDataDeleted } from '../sharedActions';
import {
  loadStatusChanged,
  saveFinished,
  saveStalled,
} from '../storageStatusSlice';
import { createStallMonitor } from './createStallMonitor';
import { NewerFormatError } from './decodeState';
import { STORED_SLICE_NAMES } from './format';

const STORED_SLICE_SELECTORS = STORED_SLICE_NAMES.map(
  name => state => state[name],
);

/**
 * Connects `store` to `engine`: loads it once, and commits after every change
 * without a delay. `onFailure(operation, error)` receives storage errors.
 */
export function createPersistence(store, engine, appState, onFailure) {
  let persistor = null;
  let isClearing = false;
  const monitorWrite = createStallMonitor(appState, () =>
    store.dispatch(saveStalled()),
  );

  async function writeState() {
    try {
      persistor.flush();
      await engine.write();
    } catch (error) {
      onFailure('commit', error);
      return false;
    }
    await engine
      .removeUnusedKeys()
      .catch(error => onFailure('removeUnusedKeys', error));
    return true;
  }

  const queueWrite = coalesceCalls(async () => {
    if (persistor === null || isClearing) {
      return false;
    }
    const isSaved = await monitorWrite(writeState);
    const { hasSaveFailed, isSaveStalled } = store.getState().storageStatus;
    if (hasSaveFailed === isSaved || isSaveStalled) {
      store.dispatch(saveFinished(isSaved));
    }
    return isSaved && !isClearing;
  });

  return {
    /** Resolves to whether the store is loaded. A failed load writes nothing. */
    async load(now) {
      store.dispatch(loadStatusChanged('loading'));
      try {
        await engine.load(now);
      } catch (error) {
        onFailure('load', error);
        const isNewer = error instanceof NewerFormatError;
        store.dispatch(
          loadStatusChanged(isNewer ? 'newer_format' : 'read_failed'),
        );
        return false;
      }
      await new Promise(resolve => {
        persistor = persistStore(store, null, resolve);
      });
      observeStore(store, STORED_SLICE_SELECTORS, queueWrite);
      store.dispatch(loadStatusChanged('ready'));
      return true;
    },

    /** Resolves to whether the state at the time of the call is stored. */
    async commit() {
      const { listIdentity } = store.getState().notifications;
      const isSaved = await queueWrite();
      // `listIdentity` changes when `clear` discards the state.
      return (
        isSaved && listIdentity === store.getState().notifications.listIdentity
      );
    },

    /** Empties storage and the store. Commits that are waiting resolve to false. */
    clear: coalesceCalls(async () => {
      isClearing = true;
      try {
        await queueWrite();
        await engine.clear(() => {
          store.dispatch(allDataDeleted());
          persistor.flush();
        });
      } finally {
        isClearing = false;
      }
    }),
  };
}
