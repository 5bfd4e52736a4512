import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { reconnectListener, refreshAccessStatus } from '../application/access';
import { dispatchAndLogFailure } from '../application/logFailure';

export const RECONNECT_FAILURE_MESSAGE =
  'Your phone may be stopping it. In App info, set Battery to Unrestricted and allow Autostart if it is there. Then switch notification access off and on.';

/**
 * Rebinds a disconnected listener. `hasFailed` is true from the end of an
 * attempt for as long as the listener stays disconnected.
 */
export default function useReconnect() {
  const dispatch = useDispatch();
  const isDisconnected = useSelector(
    state => state.device.accessStatus === 'disconnected',
  );
  const [attemptStatus, setAttemptStatus] = useState('idle');
  if (attemptStatus === 'finished' && !isDisconnected) {
    setAttemptStatus('idle');
  }

  const reconnect = useCallback(async () => {
    setAttemptStatus('pending');
    await dispatch(reconnectListener());
    // `getAccessStatus` waits for Android to bind the listener.
    await dispatchAndLogFailure(
      dispatch,
      'refreshAccessStatus',
      refreshAccessStatus(),
    );
    setAttemptStatus('finished');
  }, [dispatch]);

  return {
    reconnect,
    isReconnecting: attemptStatus === 'pending',
    hasFailed: attemptStatus === 'finished',
  };
}
