import {
  MODULE_FILES,
  readKotlinConstant,
  readModuleMethods,
} from './nativeSources';

// Modules load inside the tests, which includes Babel's work on an empty cache.
jest.setTimeout(180000);

const KOTLIN_RESULTS = {
  cancel: 'cancelled',
  getAccessStatus: 'connected',
  getActiveNotifications: [],
  getInstalledApps: [],
};

/** Creates a module whose methods resolve to the values of `results`. */
const createModule = (results = {}) => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: jest.fn(() => ({})),
  ...Object.fromEntries(
    Object.entries(results).map(([name, result]) => [
      name,
      jest.fn().mockResolvedValue(result),
    ]),
  ),
});

const createStorageModule = storedValues => ({
  getKeys: jest.fn(async () => [...storedValues.keys()]),
  getValues: async (databaseName, keys) =>
    keys.map(key => ({ key, value: storedValues.get(key) ?? null })),
  setValues: jest.fn(async (databaseName, entries) => {
    // A native write takes longer than any chain of microtasks.
    await waitForMacrotask();
    entries.forEach(({ key, value }) => storedValues.set(key, value));
  }),
  removeValues: async (databaseName, keys) =>
    keys.forEach(key => storedValues.delete(key)),
  clearStorage: async () => storedValues.clear(),
});

const createSharedModules = storedValues => ({
  RNAsyncStorage: createStorageModule(storedValues),
  RNCClipboard: createModule({ setString: null }),
  RNDeviceInfo: {
    ...createModule(),
    appVersion: '3.2.1',
    bundleId: 'app.afterbell',
  },
  RNFusedLocation: createModule({ getCurrentPosition: null }),
  RNHapticFeedback: createModule({ trigger: null }),
  RNLocalize: { uses24HourClock: jest.fn(() => true) },
  RNPermissions: createModule({
    check: 'granted',
    request: 'granted',
    checkNotifications: { status: 'granted' },
    requestNotifications: { status: 'granted' },
    openSettings: null,
  }),
  RNShare: createModule({ open: { success: true } }),
});

/** Returns `[name, module]` with the methods that the Kotlin source exports. */
function createKotlinModuleEntry(fileName) {
  const results = readModuleMethods(fileName).map(({ name }) => [
    name,
    KOTLIN_RESULTS[name] ?? null,
  ]);
  return [
    readKotlinConstant(fileName, 'NAME'),
    createModule(Object.fromEntries(results)),
  ];
}

const createAndroidModules = () => ({
  ...Object.fromEntries(
    Object.values(MODULE_FILES).map(createKotlinModuleEntry),
  ),
  [readKotlinConstant('BuildConfigModule', 'NAME')]: createModule(),
  HeadlessJsTaskSupport: createModule({ notifyTaskFinished: null }),
  NotifeeApiModule: {
    ...createModule({
      cancelAllNotificationsWithIds: null,
      createChannel: null,
      createTriggerNotification: null,
      displayNotification: null,
      getDisplayedNotifications: [],
      getInitialNotification: null,
      getTriggerNotifications: [],
    }),
    getConstants: () => ({ ANDROID_API_LEVEL: 37 }),
  },
  RCTContacts: createModule({ getAllWithoutPhotos: [] }),
  RNBackgroundActions: createModule({ start: null, stop: null }),
});

export const waitForMacrotask = () => new Promise(setImmediate);

/**
 * Resets the module registry, as a new process does, and installs mocks of the
 * native modules that `platform` links. The libraries' JavaScript is real.
 */
export function installNativeModules(platform, storedValues = new Map()) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  return Object.assign(
    NativeModules,
    createSharedModules(storedValues),
    platform === 'android' && createAndroidModules(),
  );
}

const taskResolvers = [];

/** Starts a task as Android does, and resolves when it is reported finished. */
export function startHeadlessTask(taskName, data) {
  const { AppRegistry, NativeModules } = require('react-native');
  NativeModules.HeadlessJsTaskSupport.notifyTaskFinished.mockImplementation(
    taskId => taskResolvers[taskId](),
  );
  return new Promise(resolve => {
    const taskId = taskResolvers.push(resolve) - 1;
    AppRegistry.startHeadlessTask(taskId, taskName, data);
  });
}

/** Delivers a notify-kit event as it arrives while no activity is resumed. */
export function sendNotificationEvent(typeName, detail) {
  const { EventType } = require('react-native-notify-kit');
  return startHeadlessTask('app.notifee.notification-event', {
    type: EventType[typeName],
    detail,
  });
}
