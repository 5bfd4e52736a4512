import { refreshAccessStatus, refreshInstalledApps } from './access';
import { commitState } from './commitState';
import { dispatchAndLogFailure } from './logFailure';
import { refreshPermission } from './permissions';
import { applyRetentionIfDue } from './retention';

/**
 * Reads what can change while the app is closed, and retries a failed save.
 * The steps are independent, so one failure does not stop the others.
 */
export const refreshDevice =
  () =>
  (dispatch, getState, { appState, listener }) => {
    // Only screens use the other values, so a headless start does not read them.
    const isForeground = appState.isForeground();
    const steps = {
      commit: commitState(),
      ...(listener && {
        refreshNotificationPermission: refreshPermission('notifications'),
      }),
      ...(isForeground && {
        refreshLocationPermission: refreshPermission('location'),
      }),
      ...(listener &&
        isForeground && {
          refreshAccessStatus: refreshAccessStatus(),
          refreshContacts: refreshPermission('contacts'),
          refreshInstalledApps: refreshInstalledApps(),
          applyRetention: applyRetentionIfDue(),
        }),
    };
    return Promise.all(
      Object.entries(steps).map(([operation, thunk]) =>
        dispatchAndLogFailure(dispatch, operation, thunk),
      ),
    );
  };
