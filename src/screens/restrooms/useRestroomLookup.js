import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { findRestrooms } from '../../application/places/findRestrooms';
import useServices from '../../hooks/useServices';

/**
 * Looks up restrooms near `place`, or near the user if that is null, on each
 * focus and foreground event. Each lookup aborts the previous one. Returns
 * `{place, point, failure, isLoading, startLookup}`.
 */
export default function useRestroomLookup(place) {
  const dispatch = useDispatch();
  const { appState } = useServices();
  const controllerRef = useRef(null);
  const [isLoading, setIsLoading] = useState(true);
  const [lookupResult, setLookupResult] = useState({});

  const startLookup = useCallback(
    async options => {
      const shouldPrompt = controllerRef.current === null;
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setIsLoading(true);
      const result = await dispatch(
        findRestrooms({ place, shouldPrompt, signal, ...options }),
      );
      if (!signal.aborted) {
        setLookupResult({ ...result, place });
        setIsLoading(false);
      }
    },
    [dispatch, place],
  );

  useFocusEffect(
    useCallback(() => {
      startLookup();
      const unsubscribe = appState.onForeground(() => {
        startLookup();
      });
      return () => {
        unsubscribe();
        controllerRef.current.abort();
      };
    }, [appState, startLookup]),
  );

  return lookupResult.place === place
    ? { ...lookupResult, isLoading, startLookup }
    : { place, isLoading: true, startLookup };
}
