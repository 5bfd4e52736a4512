import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  openAccessSettings,
  refreshAccessStatus,
} from '../../application/access';
import { dispatchAndLogFailure } from '../../application/logFailure';
import useServices from '../../hooks/useServices';
import { onboardingCompleted } from '../../store/settingsSlice';

export default function useOnboarding() {
  const dispatch = useDispatch();
  const { appState } = useServices();
  const accessStatus = useSelector(state => state.device.accessStatus);
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
  const [hasReturned, setHasReturned] = useState(false);
  const wasDenied = useRef(false);

  // Android binds the listener after the grant, so `disconnected` also means granted.
  useEffect(() => {
    if (accessStatus === 'denied') {
      wasDenied.current = true;
    } else if (wasDenied.current) {
      dispatch(onboardingCompleted());
    }
  }, [accessStatus, dispatch]);

  useEffect(() => {
    if (!hasOpenedSettings) {
      return undefined;
    }
    return appState.onForeground(async () => {
      await dispatchAndLogFailure(
        dispatch,
        'refreshAccessStatus',
        refreshAccessStatus(),
      );
      setHasReturned(true);
    });
  }, [appState, dispatch, hasOpenedSettings]);

  return {
    needsAccess: accessStatus === null || accessStatus === 'denied',
    isAccessRefused: hasReturned && accessStatus === 'denied',
    openSettings() {
      setHasOpenedSettings(true);
      dispatch(openAccessSettings());
    },
    completeOnboarding: () => dispatch(onboardingCompleted()),
  };
}
