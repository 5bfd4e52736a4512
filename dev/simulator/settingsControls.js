import { assertOneOf } from './assertions';
import { returnToApp } from './returnToApp';

export const PERMISSION_STATUSES = ['granted', 'denied', 'blocked'];

/** The simulator's calls that change the phone's settings and surroundings. */
export function createSettingsControls(phone) {
  const { state } = phone;

  /** Applies `changes`, and tells the app if the listener's status changed. */
  async function applyChanges(changes) {
    const previousStatus = phone.getAccessStatus();
    phone.updateState(changes);
    const status = phone.getAccessStatus();
    if (status !== previousStatus) {
      await phone.appProcess.emitEvent('statusChanged', status);
    }
  }

  /** Changes made in system UI, which send no foreground event. */
  const systemSettings = {
    setAccessGranted: isAccessGranted => applyChanges({ isAccessGranted }),

    setPermission(name, status) {
      assertOneOf('name', name, Object.keys(state.permissions));
      assertOneOf('status', status, PERMISSION_STATUSES);
      const requests = phone.permissionRequests;
      phone.permissionRequests = requests.filter(item => item.name !== name);
      phone.updateState({
        permissions: { ...state.permissions, [name]: status },
      });
      requests
        .filter(request => request.name === name)
        .forEach(request => request.resolve(status));
    },
  };

  const addForegroundEvent =
    setter =>
    async (...args) => {
      await Promise.all([setter(...args), returnToApp(phone)]);
    };

  return {
    systemSettings,
    setAccessGranted: addForegroundEvent(systemSettings.setAccessGranted),
    setPermission: addForegroundEvent(systemSettings.setPermission),
    setContacts: addForegroundEvent(contacts => applyChanges({ contacts })),
    setLocation: addForegroundEvent(location => applyChanges({ location })),

    setForeground: addForegroundEvent(isForeground => {
      phone.isForeground = isForeground;
    }),

    openLink: addForegroundEvent(url => {
      phone.isForeground = true;
      return phone.appProcess.emitEvent('url', url);
    }),

    async setFault(name, isEnabled) {
      assertOneOf('name', name, Object.keys(state.faults));
      await applyChanges({ faults: { ...state.faults, [name]: isEnabled } });
    },
  };
}
