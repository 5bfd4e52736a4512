import { APPS_BY_PACKAGE } from '../data/apps';
import { DEFAULT_LOCATION } from '../data/locations';
import { createAppProcess } from './createAppProcess';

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
  location: DEFAULT_LOCATION,
  clockOffsetMs: 0,
  is24Hour: true,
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

    /** Applies `changes` now, and awaits the app if access has changed. */
    async updateState(changes) {
      const previousStatus = phone.getAccessStatus();
      Object.assign(state, changes);
      onChange();
      const status = phone.getAccessStatus();
      if (status !== previousStatus) {
        await phone.appProcess.emitEvent('statusChanged', status);
      }
    },

    setFault: (name, isEnabled) =>
      phone.updateState({ faults: { ...state.faults, [name]: isEnabled } }),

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
