import { NativeModules } from 'react-native';
import { headlessEvents } from './headlessTask';

const { AfterbellAlarm } = NativeModules;

export const alarm = {
  setAlarm: time => AfterbellAlarm.setAlarm(time),
  cancelAlarm: () => AfterbellAlarm.cancelAlarm(),
  onAlarm: headlessEvents.alarm.subscribe,
};
