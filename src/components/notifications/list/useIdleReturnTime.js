import { useEffect, useRef, useState } from 'react';
import { MINUTE_MS } from '../../../domain/durations';
import useServices from '../../../hooks/useServices';

const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;

/**
 * Returns the time of the latest foreground event that came at least
 * `IDLE_TIMEOUT_MS` after the previous one and after `activityKey` last changed.
 */
export default function useIdleReturnTime(activityKey) {
  const { appState, clock } = useServices();
  const activeAt = useRef(null);
  const [returnTime, setReturnTime] = useState(null);

  useEffect(() => {
    activeAt.current = clock.getTime();
  }, [activityKey, clock]);

  useEffect(
    () =>
      appState.onForeground(() => {
        const now = clock.getTime();
        if (now - activeAt.current >= IDLE_TIMEOUT_MS) {
          setReturnTime(now);
        }
        activeAt.current = now;
      }),
    [appState, clock],
  );

  return returnTime;
}
