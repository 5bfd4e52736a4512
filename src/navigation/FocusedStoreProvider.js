import { useMemo } from 'react';
import { Provider, useStore } from 'react-redux';
import useServices from '../hooks/useServices';

/**
 * Notifies a screen of store changes only while it is focused and the app is in
 * the foreground, so that a capture renders nothing that is not visible.
 */
export default function FocusedStoreProvider({ navigation, children }) {
  const { appState } = useServices();
  const store = useStore();
  const focusedStore = useMemo(
    () => ({
      ...store,
      subscribe(listener) {
        const notifyIfVisible = () => {
          if (appState.isForeground() && navigation.isFocused()) {
            listener();
          }
        };
        const unsubscribers = [
          store.subscribe(notifyIfVisible),
          appState.onForeground(notifyIfVisible),
          navigation.addListener('focus', listener),
        ];
        return () => unsubscribers.forEach(unsubscribe => unsubscribe());
      },
    }),
    [appState, navigation, store],
  );
  return <Provider store={focusedStore}>{children}</Provider>;
}
