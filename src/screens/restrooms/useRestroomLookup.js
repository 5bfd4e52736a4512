import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { findRestrooms } from '../../application/places/findRestrooms';
import useServices from '../../hooks/useServices';

/**
 * Looks up restrooms near `place`, or near the user if that is null, whenever
 * the screen comes to the front. Each lookup aborts the one before it.
 */
export default function useRestroomLookup(place) {
  const dispatch = useDispatch();
  const { appState } = useServices();
  const controllerRef = useRef(null);
  const [lookup, setLookup] = useState({ isLoading: true });

  const startLookup = useCallback(
    async options => {
      const shouldPrompt = controllerRef.current === null;
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setLookup(previous => ({ ...previous, isLoading: true }));
      const outcome = await dispatch(
        findRestrooms({ place, shouldPrompt, signal, ...options }),
      );
      if (!signal.aborted) {
        setLookup({ ...outcome, isLoading: false });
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

  return { ...lookup, startLookup };
}
