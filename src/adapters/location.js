import Geolocation from 'react-native-geolocation-service';

// On Android `timeout` and `maximumAge` default to unlimited.
const POSITION_OPTIONS = {
  // iOS can take 10 s to report a fix at its best accuracy.
  accuracy: { android: 'high', ios: 'hundredMeters' },
  timeout: 20000,
  maximumAge: 30000,
  // Closing the Play services settings dialog is a foreground event, on which
  // Restrooms requests the position again, so a declined dialog would reopen.
  showLocationDialog: false,
  // Uses the enabled providers when high accuracy is switched off.
  forceRequestLocation: true,
};

const getCurrentPosition = () =>
  new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      ({ code, message }) =>
        reject(new Error(`Geolocation failed with code ${code}: ${message}`)),
      POSITION_OPTIONS,
    );
  });

export const location = { getCurrentPosition };
