import { coalesceCalls } from '../store/coalesceCalls';
import { observeStore } from '../store/observeStore';
import { sweepNotifications } from './capture/captureNotification';
import { selectDigestCount, syncDigest } from './digest';
import { syncIndicator } from './focus';
import { dispatchLogged } from './logFailure';

/**
 * Keeps the digest, the indicator and the status bar in step with the loaded
 * `store`. Returns `{syncAll, waitUntilIdle}`.
 */
export function startEffects(store, captureMemory) {
  const runs = new Set();
  const createEffect = (operation, createThunk) => {
    const startRun = coalesceCalls(() =>
      dispatchLogged(store.dispatch, operation, createThunk()),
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
  const startSweep = createEffect('sweep', sweepNotifications);

  observeStore(
    store,
    [selectDigestCount, state => state.settings.digestTime],
    updateDigest,
  );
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
      startSweep();
    }
  });
  // The lineage changes when all data is deleted.
  observeStore(
    store,
    [state => state.notifications.lineage],
    captureMemory.identities.clear,
  );

  return {
    syncAll() {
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
