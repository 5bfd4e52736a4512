import { removeLocalNotification } from '../fakes/localNotifications';
import { assertOneOf } from './assertions';
import { createPayload } from './createPayload';
import { resumeApp } from './resumeApp';
import { removeNotification } from './statusBar';

function findLocalNotification({ state }, id) {
  const ids = state.localNotifications.map(notification => notification.id);
  assertOneOf('id', id, ids);
  return state.localNotifications[ids.indexOf(id)];
}

/** The simulator's calls that act on the status bar. */
export const createNotificationControls = phone => ({
  async postNotification(fields = {}) {
    const { appProcess, state, statusBar } = phone;
    state.lastPostedAt = Math.max(phone.getTime(), state.lastPostedAt + 1);
    const payload = createPayload(fields, state.lastPostedAt);
    if (!phone.appLabels.has(payload.packageName)) {
      phone.appLabels.set(payload.packageName, payload.appLabel);
    }
    statusBar.set(payload.key, payload);
    phone.notifyChange();
    if (phone.isConnected()) {
      appProcess.storeContentIntent(payload);
      await appProcess.deliverEvent('posted', payload);
      phone.lastPayload = payload;
      phone.notifyChange();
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
    phone.appLabels.delete(packageName);
    for (const notification of phone.statusBar.values()) {
      if (notification.packageName === packageName) {
        removeNotification(phone, notification);
      }
    }
    await resumeApp(phone);
  },

  async pressNotification(id) {
    const { appProcess } = phone;
    const { isOngoing, url } = findLocalNotification(phone, id);
    if (!isOngoing) {
      removeLocalNotification(phone, id);
    }
    if (!appProcess.hasHandler('opened')) {
      appProcess.initialUrl = url;
    }
    phone.isForeground = true;
    await Promise.all([resumeApp(phone), appProcess.emitEvent('opened', url)]);
  },

  pressNotificationAction: actionId =>
    phone.appProcess.deliverEvent('action', actionId),

  /** The user's swipe, which Android 14 also permits on an ongoing one. */
  async dismissLocalNotification(id) {
    removeLocalNotification(phone, findLocalNotification(phone, id).id);
    await phone.appProcess.deliverEvent('dismissed', id);
  },

  pressTile: () =>
    phone.appProcess.deliverEvent('tilePressed', {
      isActive: phone.state.tile.isActive,
    }),
});
