import { APPS_BY_PACKAGE } from '../data/apps';
import { DEFAULT_LOCATION } from '../data/locations';
import { createAppProcess } from './createAppProcess';

const createDefaultSnapshot = realTime => ({
  activeNotifications: [],
  appLabels: Array.from(APPS_BY_PACKAGE.values(), app => [
    app.packageName,
    app.appLabel,
  ]),
  isAccessGranted: true,
  permissions: {
    contacts: 'granted',
    location: 'granted',
    notifications: 'granted',
  },
  faults: {
    storageRead: false,
    storageWrite: false,
    storageStall: false,
    cancel: false,
    listenerDisconnected: false,
    rebind: false,
    alarm: false,
    location: false,
    slowLocation: false,
    restroomSource: false,
  },
  contacts: [],
  location: DEFAULT_LOCATION,
  clockOffsetMs: 0,
  is24Hour: true,
  hasMapsKey: true,
  alarmAt: null,
  tile: { isActive: false, subtitle: null },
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
  const defaultSnapshot = createDefaultSnapshot(getRealTime());
  const { activeNotifications, appLabels, ...state } = {
    ...defaultSnapshot,
    ...snapshot,
    faults: { ...defaultSnapshot.faults, ...snapshot.faults },
  };

  const phone = {
    platform,
    state,
    statusBar: new Map(activeNotifications.map(item => [item.key, item])),
    // The installed apps: labels by package name.
    appLabels: new Map(appLabels),
    isForeground: true,
    systemPage: null,
    permissionRequests: [],
    // `{dueAt, runTask}` for each pending `simulator.scheduleTask` call.
    scheduledTasks: [],
    // The last post whose handlers have finished.
    lastPayload: null,
    outputs: [],
    alerts: [],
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

    /** Applies `changes` synchronously, then awaits any `statusChanged` event. */
    async updateState(changes) {
      const previousStatus = phone.getAccessStatus();
      Object.assign(state, changes);
      onChange();
      const status = phone.getAccessStatus();
      if (status !== previousStatus) {
        await phone.appProcess.emitEvent('statusChanged', status);
      }
    },

    setFault(name, isEnabled) {
      const faults = { ...state.faults, [name]: isEnabled };
      const { suspendedCalls } = phone.appProcess;
      for (const call of suspendedCalls.splice(0)) {
        if (faults[call.faultName]) {
          suspendedCalls.push(call);
        } else {
          call.resume();
        }
      }
      return phone.updateState({ faults });
    },

    /** Never resolves if the app's process ends before the fault does. */
    waitForFaultEnd: faultName =>
      new Promise(resume => {
        phone.appProcess.suspendedCalls.push({ faultName, resume });
      }),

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
      appLabels: [...phone.appLabels],
    }),
  };
  return phone;
}
