import manifest from '../../package.json';
import { pushGateway } from '../../src/adapters/pushGateway';
import { AFTERBELL } from '../data/apps';
import { createFakeAlarm } from '../fakes/alarm';
import { createFakeAppState } from '../fakes/appState';
import { createFakeBackgroundJob } from '../fakes/backgroundJob';
import { createFakeClipboard } from '../fakes/clipboard';
import { createFakeContacts } from '../fakes/contacts';
import { createFakeHaptics } from '../fakes/haptics';
import { createFakeLinking } from '../fakes/linking';
import { createFakeListener } from '../fakes/listener';
import { createFakeLocalNotifications } from '../fakes/localNotifications';
import { createFakeLocation } from '../fakes/location';
import { createFakePermissions } from '../fakes/permissions';
import { createFakeShare } from '../fakes/share';
import { createFakeTile } from '../fakes/tile';

/** Creates the services of the current app process, except `storage`. */
export function createFakeServices(phone, { getAppIcon, hasPermissionPrompt }) {
  const { platform } = phone;
  const isAndroid = platform === 'android';
  return {
    listener: isAndroid ? createFakeListener(phone, getAppIcon) : null,
    localNotifications: isAndroid ? createFakeLocalNotifications(phone) : null,
    contacts: isAndroid ? createFakeContacts(phone) : null,
    backgroundJob: isAndroid ? createFakeBackgroundJob(phone) : null,
    alarm: isAndroid ? createFakeAlarm(phone) : null,
    tile: isAndroid ? createFakeTile(phone) : null,
    clock: { getTime: phone.getTime, is24Hour: () => phone.state.is24Hour },
    appState: createFakeAppState(phone),
    permissions: createFakePermissions(phone, hasPermissionPrompt),
    location: createFakeLocation(phone),
    share: createFakeShare(phone),
    clipboard: createFakeClipboard(phone),
    haptics: createFakeHaptics(phone),
    linking: createFakeLinking(phone),
    pushGateway,
    appInfo: {
      version: manifest.version,
      packageName: AFTERBELL.packageName,
      platform,
      get hasMaps() {
        return !isAndroid || phone.state.hasMapsKey;
      },
    },
  };
}
