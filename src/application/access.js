import { accessStatusChanged, installedAppsLoaded } from '../store/deviceSlice';
import { snackbarShown } from '../store/snackbarSlice';
import { backfillNotifications } from './capture/backfillNotifications';
import { logFailure } from './logFailure';

export const refreshAccessStatus =
  () =>
  async (dispatch, getState, { listener }) => {
    dispatch(accessStatusChanged(await listener.getAccessStatus()));
  };

export const handleAccessChange = status => async dispatch => {
  dispatch(accessStatusChanged(status));
  if (status === 'connected') {
    await dispatch(backfillNotifications());
  }
};

export const openAccessSettings =
  () =>
  (dispatch, getState, { listener }) =>
    listener.openAccessSettings().catch(error => {
      logFailure('openAccessSettings', error);
      const message = 'Open Settings and search for “Notification access”.';
      dispatch(snackbarShown({ message }));
    });

/** Binding is asynchronous; `handleAccessChange` receives the new status. */
export const reconnectListener =
  () =>
  (dispatch, getState, { listener }) =>
    listener.requestRebind().catch(error => logFailure('requestRebind', error));

export const refreshInstalledApps =
  () =>
  async (dispatch, getState, { listener }) => {
    const { rules } = getState();
    const [installedApps, defaultSmsApp] = await Promise.all([
      listener.getInstalledApps(),
      listener.getDefaultSmsApp(),
    ]);
    const installedPackages = new Set(
      installedApps.map(app => app.packageName),
    );
    const uninstalledPackages = rules
      .map(rule => rule.packageName)
      .filter(packageName => !installedPackages.has(packageName));
    dispatch(
      installedAppsLoaded({
        defaultSmsApp,
        installedApps,
        uninstalledPackages,
      }),
    );
  };
