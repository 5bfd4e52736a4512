import { createMemoryStorage } from '../fakes/memoryStorage';
import { createFakeStorage } from '../fakes/storage';
import { createClockControls } from './clockControls';
import { createAppProcess } from './createAppProcess';
import { createFakeServices } from './createFakeServices';
import { createPhone } from './createPhone';
import { createNotificationControls } from './notificationControls';
import { createSettingsControls } from './settingsControls';

function getOutputs({ outputs, state, alerts, hapticCount }) {
  const getValues = kind =>
    outputs.filter(output => output.kind === kind).map(output => output.value);
  return {
    sharedMessages: getValues('share'),
    copiedTexts: getValues('copy'),
    openedUrls: getValues('url'),
    openedSources: getValues('source'),
    hapticCount,
    localNotifications: state.localNotifications,
    scheduledNotifications: state.scheduledNotifications,
    alerts: [...alerts],
    alarmAt: state.alarmAt,
    tile: state.tile,
  };
}

/** Returns everything that the phone frame and the panel display. */
const getPhoneState = phone => ({
  ...phone.getSnapshot(),
  platform: phone.platform,
  time: phone.getTime(),
  isForeground: phone.isForeground,
  systemPage: phone.systemPage,
  requestedPermission: phone.permissionRequests[0]?.name ?? null,
  lastPayload: phone.lastPayload,
  outputs: [...phone.outputs],
});

/**
 * Creates a simulated phone that needs no DOM. Each `createServices()` call
 * starts a new app process on it.
 *
 * `snapshot` restores `simulator.getSnapshot()`. `onChange` runs synchronously
 * after every change. With `hasPermissionPrompt`, a request for a `denied`
 * permission stays pending until `setPermission` answers it.
 */
export function createSimulator({
  storage = createMemoryStorage(),
  platform = 'android',
  getRealTime = Date.now,
  snapshot = {},
  onChange = () => {},
  getAppIcon = () => null,
  hasPermissionPrompt = false,
} = {}) {
  const phone = createPhone({ platform, getRealTime, snapshot, onChange });
  const { fakeStorage, getStorageStats } = createFakeStorage(phone, storage);

  const simulator = {
    ...createNotificationControls(phone),
    ...createSettingsControls(phone),
    ...createClockControls(phone),
    getOutputs: () => getOutputs(phone),
    getPhoneState: () => getPhoneState(phone),
    getSnapshot: phone.getSnapshot,
    getStorageStats,
  };

  function createServices() {
    phone.appProcess = createAppProcess();
    return {
      ...createFakeServices(phone, { getAppIcon, hasPermissionPrompt }),
      storage: fakeStorage,
    };
  }

  return { simulator, createServices };
}
