import { Linking } from 'react-native';

export const linking = {
  openUrl: url => Linking.openURL(url),
  getInitialUrl: () => Linking.getInitialURL(),
  onUrl(handler) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      handler(url),
    );
    return () => subscription.remove();
  },
};
