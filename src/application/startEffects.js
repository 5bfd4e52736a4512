import { coalesceCalls } from '../store/coalesceCalls';
import { observeStore } from '../store/observeStore';
import { backfillNotifications } from './capture/backfillNotifications';
import { DIGEST_SELECTORS, syncDigest } from './digest';
import { syncIndicator } from './focus';
import { dispatchAndLogFailure } from './logFailure';

/**
 * Keeps the digest, the indicator and the status bar in step with the loaded
 * `store`. Returns `{syncOwnNotifications, waitUntilIdle}`.
 */
export function startEffects(store) {
  const runs = new Set();
  const createEffect = (operation, createThunk) => {
    const startRun = coalesceCalls(() =>
      dispatchAndLogFailure(store.dispatch, operation, createThunk()),
    );
    return () => {
      const run = startRun();
      if (!runs.has(run)) {
        runs.add(run);
        run.then(() => runs.delete(run));
      }
    };
  };
  const updateDigest = createEffect('syncDigest', syncDigest);
  const updateIndicator = createEffect('syncIndicator', syncIndicator);
  const startBackfill = createEffect('backfill', backfillNotifications);

  observeStore(store, DIGEST_SELECTORS, updateDigest);
  observeStore(
    store,
    [
      state => state.focus.mode,
      state => state.focus.endsAt,
      state => state.device.permissions.notifications,
    ],
    updateIndicator,
  );
  observeStore(store, [state => state.storageStatus.hasSaveFailed], state => {
    if (!state.storageStatus.hasSaveFailed) {
      startBackfill();
    }
  });

  return {
    syncOwnNotifications() {
      updateDigest();
      updateIndicator();
    },
    async waitUntilIdle() {
      while (runs.size > 0) {
        await Promise.all(runs);
      }
    },
  };
}
