import { uses24HourClock } from 'react-native-localize';

export const clock = {
  getTime: () => Date.now(),
  is24Hour: () => uses24HourClock(),
};
