import { coalesceCalls } from '../store/coalesceCalls';
import { observeStore } from '../store/observeStore';
import { backfillNotifications } from './capture/backfillNotifications';
import { DIGEST_SELECTORS, syncDigest } from './digest';
import {
  ALARM_SELECTORS,
  END_NOTIFICATION_SELECTORS,
  INDICATOR_SELECTORS,
  syncAlarm,
  syncEndNotification,
  syncIndicator,
  syncTile,
  TILE_SELECTORS,
} from './focusEffects';
import { dispatchAndLogFailure } from './logFailure';

const SYSTEM_SYNCS = [
  ['syncDigest', syncDigest, DIGEST_SELECTORS],
  ['syncAlarm', syncAlarm, ALARM_SELECTORS],
  ['syncIndicator', syncIndicator, INDICATOR_SELECTORS],
  ['syncTile', syncTile, TILE_SELECTORS],
  ['syncEndNotification', syncEndNotification, END_NOTIFICATION_SELECTORS],
];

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

  const syncEffects = SYSTEM_SYNCS.map(
    ([operation, createThunk, selectors]) => {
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
