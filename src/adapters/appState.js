import { AppState } from 'react-native';

export const appState = {
  isForeground: () => AppState.currentState === 'active',
  onForeground(handler) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        handler();
      }
    });
    return () => subscription.remove();
  },
};
