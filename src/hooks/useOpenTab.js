import { nanoid } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import usePortals from './usePortals';

/**
 * Returns `openTab(name)`, which closes the keyboard, overlays and stack
 * screens, and gives the tab a new route param `resetKey`.
 */
export default function useOpenTab(navigation) {
  const { closePortals } = usePortals();
  return useCallback(
    name => {
      Keyboard.dismiss();
      closePortals();
      navigation.navigate(
        'Tabs',
        { screen: name, params: { resetKey: nanoid() } },
        { pop: true },
      );
    },
    [closePortals, navigation],
  );
}
