import { Platform } from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  checkMultiple,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

// The iOS app uses only `location`.
const NATIVE_PERMISSIONS = {
  contacts: [PERMISSIONS.ANDROID.READ_CONTACTS],
  location:
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : [
          // Android 12 requires both in one request; the user grants either.
          PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
          PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
        ],
};

// An unavailable permission is `blocked`, because no request can grant it.
function combineResults(results) {
  if (results.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  return results.includes(RESULTS.DENIED) ? 'denied' : 'blocked';
}

const createQuery = (queryPermissions, queryNotifications) => async name =>
  combineResults(
    name === 'notifications'
      ? [(await queryNotifications()).status]
      : Object.values(await queryPermissions(NATIVE_PERMISSIONS[name])),
  );

export const permissions = {
  getStatus: createQuery(checkMultiple, checkNotifications),
  request: createQuery(requestMultiple, requestNotifications),
  openSettings: () => openSettings('application'),
};
