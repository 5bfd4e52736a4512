import { useMemo } from 'react';
import { Provider, useStore } from 'react-redux';

/** Notifies a screen of store changes only while it is focused. */
export default function FocusedStoreProvider({ navigation, children }) {
  const store = useStore();
  const focusedStore = useMemo(
    () => ({
      ...store,
      subscribe(listener) {
        const unsubscribers = [
          store.subscribe(() => navigation.isFocused() && listener()),
          navigation.addListener('focus', listener),
        ];
        return () => unsubscribers.forEach(unsubscribe => unsubscribe());
      },
    }),
    [navigation, store],
  );
  return <Provider store={focusedStore}>{children}</Provider>;
}
