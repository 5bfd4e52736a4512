import { coalesceCalls } from '../store/coalesceCalls';
import { observeStore } from '../store/observeStore';
import { backfillNotifications } from './capture/backfillNotifications';
import { DIGEST_SELECTORS, syncDigest } from './digest';
import { createFocusSyncs } from './focusEffects';
import { dispatchAndLogFailure } from './logFailure';

/**
 * @typedef {object} SystemSync
 * @property {string} operation The name under which a failure is logged.
 * @property {() => Function} createThunk
 * @property {Function[]} selectors The thunk runs when one's result changes.
 */

/** @type {SystemSync} */
const DIGEST_SYNC = {
  operation: 'syncDigest',
  createThunk: syncDigest,
  selectors: DIGEST_SELECTORS,
};

// A backfill starts when the result of one of these changes to a truthy value.
const BACKFILL_SELECTORS = [
  ({ storageStatus }) => !storageStatus.hasSaveFailed,
  ({ focus }) => focus.isScheduled && focus.since,
];

/**
 * Observes the loaded `store`, and updates our notifications, the alarm and the
 * tile from it. Returns `{syncSystemState, waitUntilIdle}`.
 */
export function startEffects(store) {
  const pendingRuns = new Set();
  const createEffect = (operation, createThunk) => {
    const startRun = coalesceCalls(() =>
      dispatchAndLogFailure(store.dispatch, operation, createThunk()),
    );
    return () => {
      const run = startRun();
      if (!pendingRuns.has(run)) {
        pendingRuns.add(run);
        run.then(() => pendingRuns.delete(run));
      }
    };
  };

  const syncEffects = [DIGEST_SYNC, ...createFocusSyncs()].map(
    ({ operation, createThunk, selectors }) => {
      const startSync = createEffect(operation, createThunk);
      observeStore(store, selectors, startSync);
      return startSync;
    },
  );

  const startBackfill = createEffect('backfill', backfillNotifications);
  for (const select of BACKFILL_SELECTORS) {
    observeStore(store, [select], state => select(state) && startBackfill());
  }

  return {
    syncSystemState: () => syncEffects.forEach(startSync => startSync()),
    async waitUntilIdle() {
      while (pendingRuns.size > 0) {
        await Promise.all(pendingRuns);
      }
    },
  };
}
