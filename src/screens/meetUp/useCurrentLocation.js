import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { locateUser } from '../../application/places/locateUser';

const IDLE = { isLocating: false, failure: null };

/** Calls `onPoint` with the fix, unless it was cancelled or the screen lost focus. */
export default function useCurrentLocation(onPoint) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const latestIdRef = useRef(0);
  const [{ isLocating, failure }, setRequest] = useState(IDLE);
  const isGranted = useSelector(
    state => state.device.permissions.location === 'granted',
  );

  async function requestLocation() {
    const requestId = ++latestIdRef.current;
    setRequest({ ...IDLE, isLocating: true });
    const { point, ...result } = await dispatch(
      locateUser({ shouldPrompt: true }),
    );
    if (requestId === latestIdRef.current) {
      if (point && navigation.isFocused()) {
        await onPoint(point);
      }
      setRequest({ ...IDLE, ...result });
    }
  }

  function cancelRequest() {
    latestIdRef.current += 1;
    setRequest(IDLE);
  }

  return {
    isLocating,
    failure: isGranted && failure !== 'no_fix' ? null : failure,
    requestLocation,
    cancelRequest,
  };
}
