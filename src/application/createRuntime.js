import { createStore } from '../store/createStore';
import { selectHasLoadFailed } from '../store/storageStatusSlice';
import { handleAccessChange } from './access';
import { backfillNotifications } from './capture/backfillNotifications';
import { cancelOrphanedSummary } from './capture/groupSummaries';
import { handlePost } from './capture/handlePost';
import { handleNotificationAction } from './focus';
import { dispatchAndLogFailure, logFailure } from './logFailure';
import { refreshDevice } from './refreshDevice';
import { applyRetention } from './retention';
import { startEffects } from './startEffects';

/**
 * Builds the store, starts loading it and subscribes to `services`, without
 * rendering, so that the UI and headless tasks share one runtime.
 *
 * `ready` and `retryLoad()` resolve when start-up has ended, also after a
 * failed load; `state.storageStatus.loadStatus` has the outcome.
 */
export function createRuntime(services) {
  const { appState, backgroundJob, listener, localNotifications } = services;
  const { store, persistence } = createStore(
    { ...services, contactReads: { latestId: 0 } },
    logFailure,
  );
  let loading = null;
  let effects = null;

  // A handler never rejects: Android would not finish its headless task.
  const createHandler = (operation, createThunk) => async argument => {
    // With the app closed, nobody can press Retry.
    if (selectHasLoadFailed(store.getState()) && !appState.isForeground()) {
      startRuntime();
    }
    if (await loading) {
      await dispatchAndLogFailure(
        store.dispatch,
        operation,
        createThunk(argument),
      );
      await effects?.waitUntilIdle();
    }
  };

  // A reboot, a force-stop or a clock change invalidates our notifications.
  const syncAfter = createThunk => () => async dispatch => {
    await dispatch(createThunk());
    effects?.syncOwnNotifications();
  };
  const handleForeground = createHandler('refresh', syncAfter(refreshDevice));
  const handleBackfill = createHandler('backfill', backfillNotifications);

  async function loadStore() {
    const isLoaded = await persistence.load(services.clock.getTime());
    if (isLoaded && listener) {
      effects = startEffects(store);
    }
    return isLoaded;
  }

  async function startRuntime() {
    if (loading === null || selectHasLoadFailed(store.getState())) {
      loading = loadStore();
    }
    await Promise.all([listener && handleBackfill(), handleForeground()]);
  }

  appState.onForeground(handleForeground);
  if (listener) {
    listener.onPosted(createHandler('capture', handlePost));
    listener.onRemoved(createHandler('cancelSummary', cancelOrphanedSummary));
    listener.onStatusChanged(createHandler('connect', handleAccessChange));
    localNotifications.onAction(
      createHandler('notificationAction', handleNotificationAction),
    );
    backgroundJob.onDailyJob(
      createHandler('applyRetention', syncAfter(applyRetention)),
    );
  }
  return { store, services, ready: startRuntime(), retryLoad: startRuntime };
}
