import { createStore } from '../store/createStore';
import { selectHasLoadFailed } from '../store/storageStatusSlice';
import { handleAccessChange } from './access';
import { backfillNotifications } from './capture/backfillNotifications';
import { cancelOrphanedSummary } from './capture/groupSummaries';
import { handlePost } from './capture/handlePost';
import { checkFocus, handleNotificationAction, handleTilePress } from './focus';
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
  const { alarm, appState, backgroundJob, listener, localNotifications, tile } =
    services;
  const { store, persistence } = createStore(
    { ...services, contactReads: { latestId: 0 } },
    logFailure,
  );
  let loading = null;
  let effects = null;

  // A handler never rejects: Android would not finish its headless task.
  const createHandler = (operation, createThunk) => async argument => {
    // A failed load is retried here while no screen can offer Retry.
    if (selectHasLoadFailed(store.getState()) && !appState.isForeground()) {
      startRuntime();
    }
    if (await loading) {
      // An alarm can be late or missing, so every event checks the timers.
      store.dispatch(checkFocus());
      await dispatchAndLogFailure(
        store.dispatch,
        operation,
        createThunk(argument),
      );
      await effects?.waitUntilIdle();
    }
  };

  // A reboot, a force-stop, a clock change or a swipe changes the alarm and our
  // notifications without a change to the store.
  const syncSystemState = () => () => effects?.syncSystemState();
  const appendSync = createThunk => () => async dispatch => {
    await dispatch(createThunk());
    dispatch(syncSystemState());
  };
  const handleForeground = createHandler('refresh', appendSync(refreshDevice));
  const handleSync = createHandler('syncSystemState', syncSystemState);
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
    // The backfill starts before the queued posts, which it must not collect.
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
    localNotifications.onDismissed(handleSync);
    alarm.onAlarm(handleSync);
    tile.onPress(createHandler('tilePress', handleTilePress));
    backgroundJob.onDailyJob(
      createHandler('applyRetention', appendSync(applyRetention)),
    );
  }
  return { store, services, ready: startRuntime(), retryLoad: startRuntime };
}
