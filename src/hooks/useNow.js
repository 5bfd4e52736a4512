import { useEffect, useState } from 'react';
import { SECOND_MS } from '../domain/durations';
import useServices from './useServices';

/** Returns the time, refreshed every `intervalMs` and on each foreground event. */
export default function useNow(intervalMs = 15 * SECOND_MS) {
  const { appState, clock } = useServices();
  const [now, setNow] = useState(() => clock.getTime());

  useEffect(() => {
    const refreshTime = () => setNow(clock.getTime());
    // Android also runs timers during a headless task.
    const intervalId = setInterval(
      () => appState.isForeground() && refreshTime(),
      intervalMs,
    );
    const unsubscribe = appState.onForeground(refreshTime);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [appState, clock, intervalMs]);

  return now;
}
