import Geolocation from 'react-native-geolocation-service';

// On Android `timeout` and `maximumAge` default to unlimited.
const POSITION_OPTIONS = {
  enableHighAccuracy: true,
  timeout: 8000,
  maximumAge: 30000,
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
