import { dismissLocalNotification } from '../fakes/localNotifications';
import { assertOneOf } from './assertions';
import { createPayload } from './createPayload';
import { returnToApp } from './returnToApp';
import { removeNotification } from './statusBar';

/** The simulator's calls that act on the status bar. */
export const createNotificationControls = phone => ({
  async postNotification(fields = {}) {
    const { appProcess, state, statusBar } = phone;
    state.lastPostedAt = Math.max(phone.getTime(), state.lastPostedAt + 1);
    const payload = createPayload(fields, state.lastPostedAt);
    phone.installedPackages.add(payload.packageName);
    statusBar.set(payload.key, payload);
    phone.notifyChange();
    if (phone.isConnected()) {
      appProcess.storeContentIntent(payload);
      await appProcess.emitEvent('posted', payload);
      await appProcess.waitForRemovals();
    }
    return payload;
  },

  getActiveNotifications: () => [...phone.statusBar.values()],

  /** The user's swipe, which the listener does not report. */
  dismissNotification(key) {
    if (phone.statusBar.has(key)) {
      removeNotification(phone, phone.statusBar.get(key));
    }
  },

  async uninstallApp(packageName) {
    phone.installedPackages.delete(packageName);
    for (const notification of phone.statusBar.values()) {
      if (notification.packageName === packageName) {
        removeNotification(phone, notification);
      }
    }
    await returnToApp(phone);
  },

  async pressNotification(id) {
    const { appProcess, state } = phone;
    const ids = state.localNotifications.map(notification => notification.id);
    assertOneOf('id', id, ids);
    const { isOngoing, url } = state.localNotifications[ids.indexOf(id)];
    if (!isOngoing) {
      dismissLocalNotification(phone, id);
    }
    if (!appProcess.hasHandler('opened')) {
      appProcess.initialUrl = url;
    }
    phone.isForeground = true;
    await Promise.all([
      returnToApp(phone),
      appProcess.emitEvent('opened', url),
    ]);
  },

  pressNotificationAction: actionId =>
    phone.appProcess.emitEvent('action', actionId),
});
