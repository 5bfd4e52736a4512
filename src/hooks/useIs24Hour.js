import { useSyncExternalStore } from 'react';
import useServices from './useServices';

/** Returns the phone's 24-hour setting, read again on each foreground event. */
export default function useIs24Hour() {
  const { appState, clock } = useServices();
  return useSyncExternalStore(appState.onForeground, clock.is24Hour);
}
