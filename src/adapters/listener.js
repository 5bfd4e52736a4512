import { NativeModules } from 'react-native';
import { headlessEvents } from './headlessTask';

const { AfterbellListener } = NativeModules;

export const listener = {
  onPosted: headlessEvents.posted.subscribe,
  onRemoved: headlessEvents.removed.subscribe,
  onStatusChanged: headlessEvents.statusChanged.subscribe,
  cancel: (key, postedAt) => AfterbellListener.cancel(key, postedAt),
  getActiveNotifications: () => AfterbellListener.getActiveNotifications(),
  openSource: (packageName, key, postedAt, isWorkProfile = false) =>
    AfterbellListener.openSource(packageName, key, postedAt, isWorkProfile),
  getAccessStatus: () => AfterbellListener.getAccessStatus(),
  isAccessGranted: async () =>
    (await AfterbellListener.getAccessStatus()) === 'connected',
  openAccessSettings: () => AfterbellListener.openAccessSettings(),
  requestRebind: () => AfterbellListener.requestRebind(),
  getAppIcon: packageName => AfterbellListener.getAppIcon(packageName),
  clearCaches: () => AfterbellListener.clearCaches(),
  getDefaultSmsApp: () => AfterbellListener.getDefaultSmsApp(),
  getInstalledApps: () => AfterbellListener.getInstalledApps(),
};
