import { NativeModules } from 'react-native';
import { headlessEvents } from './headlessTask';

const { AfterbellTile } = NativeModules;

export const tile = {
  setState: ({ isActive, subtitle }) =>
    AfterbellTile.setState(isActive, subtitle),
  onPress: headlessEvents.tilePressed.subscribe,
};
