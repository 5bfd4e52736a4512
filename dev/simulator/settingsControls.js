import { assertOneOf } from './assertions';
import { resumeApp } from './resumeApp';

export const PERMISSION_STATUSES = ['granted', 'denied', 'blocked'];

/** The simulator's calls that change the phone's settings, position and faults. */
export function createSettingsControls(phone) {
  const { state, updateState } = phone;

  /** Changes made in system UI, which send no foreground event. */
  const systemSettings = {
    setAccessGranted: isAccessGranted => updateState({ isAccessGranted }),

    setPermission(name, status) {
      assertOneOf('name', name, Object.keys(state.permissions));
      assertOneOf('status', status, PERMISSION_STATUSES);
      const requests = phone.permissionRequests;
      phone.permissionRequests = requests.filter(item => item.name !== name);
      const isRevoked = name === 'notifications' && status !== 'granted';
      updateState({
        permissions: { ...state.permissions, [name]: status },
        // Android removes the app's notifications with their permission.
        ...(isRevoked && { localNotifications: [] }),
      });
      requests
        .filter(request => request.name === name)
        .forEach(request => request.resolve(status));
    },
  };

  function setLocation(location) {
    if (![location?.lat, location?.lon].every(Number.isFinite)) {
      const received = JSON.stringify(location);
      throw new TypeError(`location must be {lat, lon}, received ${received}`);
    }
    return updateState({ location });
  }

  const addForegroundEvent =
    setter =>
    async (...args) => {
      await Promise.all([setter(...args), resumeApp(phone)]);
    };

  return {
    systemSettings,
    setAccessGranted: addForegroundEvent(systemSettings.setAccessGranted),
    setPermission: addForegroundEvent(systemSettings.setPermission),
    setContacts: addForegroundEvent(contacts => updateState({ contacts })),
    set24Hour: addForegroundEvent(is24Hour => updateState({ is24Hour })),
    setMapsKey: addForegroundEvent(hasMapsKey => updateState({ hasMapsKey })),
    setLocation: addForegroundEvent(setLocation),

    setForeground: addForegroundEvent(isForeground => {
      phone.isForeground = isForeground;
    }),

    openLink: addForegroundEvent(url => {
      phone.isForeground = true;
      return phone.appProcess.emitEvent('url', url);
    }),

    async setFault(name, isEnabled) {
      assertOneOf('name', name, Object.keys(state.faults));
      await phone.setFault(name, isEnabled);
    },
  };
}
