import { DEFAULT_SMS_APP } from '../data/apps';
import { assertNoFault } from '../simulator/assertions';
import { findChildren, removeNotification } from '../simulator/statusBar';

export function createFakeListener(phone, getAppIcon) {
  const { appProcess, appLabels, statusBar } = phone;

  function resolveSource(packageName, key, postedAt) {
    if (!appLabels.has(packageName)) {
      return 'unavailable';
    }
    return appProcess.hasContentIntent({ key, postedAt }) ? 'thread' : 'app';
  }

  return {
    onPosted: handler => appProcess.addHandler('posted', handler),
    onRemoved: handler => appProcess.addHandler('removed', handler),
    onStatusChanged: handler => appProcess.addHandler('statusChanged', handler),

    async cancel(key, postedAt) {
      assertNoFault(phone.state.faults, 'cancel');
      const notification = statusBar.get(key);
      if (!phone.isConnected()) {
        return 'disconnected';
      }
      if (notification === undefined) {
        return 'absent';
      }
      if (notification.postedAt !== postedAt) {
        return 'superseded';
      }
      if (findChildren(phone, notification).length > 0) {
        return 'has_children';
      }
      removeNotification(phone, notification);
      appProcess.queueRemoval(notification);
      return 'cancelled';
    },

    async getActiveNotifications() {
      const payloads = phone.isConnected() ? [...statusBar.values()] : [];
      payloads.forEach(appProcess.storeContentIntent);
      return payloads;
    },

    async openSource(packageName, key, postedAt) {
      const result = resolveSource(packageName, key, postedAt);
      phone.recordOutput('source', { packageName, key, result });
      return result;
    },

    getAccessStatus: async () => phone.getAccessStatus(),
    isAccessGranted: async () => phone.isConnected(),
    openAccessSettings: async () => phone.showSystemPage('access'),
    requestRebind: async () => {
      // As on Android, the call returns before the listener has connected.
      if (!phone.state.faults.rebind) {
        phone.setFault('listenerDisconnected', false);
      }
    },

    getAppIcon: async packageName =>
      appLabels.has(packageName) ? getAppIcon(packageName) : null,

    clearCaches: async () => appProcess.clearContentIntents(),

    getDefaultSmsApp: async () =>
      appLabels.has(DEFAULT_SMS_APP.packageName) ? DEFAULT_SMS_APP : null,

    getInstalledApps: async () =>
      Array.from(appLabels, ([packageName, appLabel]) => ({
        packageName,
        appLabel,
      })),
  };
}
