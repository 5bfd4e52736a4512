import { APPS_BY_PACKAGE } from '../data/apps';
import { createAppProcess } from './createAppProcess';

export const CENTRAL_HELSINKI = { lat: 60.1716, lon: 24.9443 };

const createDefaultSnapshot = realTime => ({
  activeNotifications: [],
  installedPackages: [...APPS_BY_PACKAGE.keys()],
  isAccessGranted: true,
  permissions: {
    contacts: 'granted',
    location: 'granted',
    notifications: 'granted',
  },
  faults: {
    storageRead: false,
    storageWrite: false,
    cancel: false,
    listenerDisconnected: false,
    location: false,
    restroomSource: false,
  },
  contacts: [],
  location: CENTRAL_HELSINKI,
  clockOffsetMs: 0,
  lastPostedAt: 0,
  lastDailyJobAt: realTime,
  localNotifications: [],
  scheduledNotifications: [],
});

/**
 * Creates the mutable state of the simulated phone, which outlives an app
 * process. `snapshot` overrides fields with those of an earlier `getSnapshot()`.
 */
export function createPhone({ platform, getRealTime, snapshot, onChange }) {
  const { activeNotifications, installedPackages, ...state } = {
    ...createDefaultSnapshot(getRealTime()),
    ...snapshot,
  };

  const phone = {
    platform,
    state,
    statusBar: new Map(activeNotifications.map(item => [item.key, item])),
    installedPackages: new Set(installedPackages),
    isForeground: true,
    systemPage: null,
    permissionRequests: [],
    outputs: [],
    hapticCount: 0,
    appProcess: createAppProcess(),
    notifyChange: onChange,

    getTime: () => getRealTime() + state.clockOffsetMs,

    getAccessStatus() {
      if (!state.isAccessGranted) {
        return 'denied';
      }
      return state.faults.listenerDisconnected ? 'disconnected' : 'connected';
    },

    isConnected: () => phone.getAccessStatus() === 'connected',

    isGranted: name => state.permissions[name] === 'granted',

    updateState(changes) {
      Object.assign(state, changes);
      onChange();
    },

    showSystemPage(name) {
      phone.systemPage = name;
      onChange();
    },

    recordOutput(kind, value) {
      const id = phone.outputs.length;
      phone.outputs.push({ id, kind, value, createdAt: phone.getTime() });
      onChange();
    },

    getSnapshot: () => ({
      ...state,
      activeNotifications: [...phone.statusBar.values()],
      installedPackages: [...phone.installedPackages],
    }),
  };
  return phone;
}
