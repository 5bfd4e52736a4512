import { Platform } from 'react-native';
import { appInfo } from './appInfo';
import { appState } from './appState';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { haptics } from './haptics';
import { linking } from './linking';
import { location } from './location';
import { permissions } from './permissions';
import { pushGateway } from './pushGateway';
import { restroomSource } from './restroomSource';
import { share } from './share';
import { storage } from './storage';

// The Android libraries are not linked on iOS, where importing them throws.
const createPlatformServices = () =>
  Platform.OS === 'android'
    ? require('./androidServices').createAndroidServices()
    : {
        listener: null,
        contacts: null,
        backgroundJob: null,
        alarm: null,
        tile: null,
        localNotifications: null,
      };

/** Calls `loadComponent` at the first render, so a headless start skips it. */
function createLazyComponent(loadComponent) {
  let Component;
  return function LazyComponent(props) {
    Component ??= loadComponent();
    return <Component {...props} />;
  };
}

/** Builds the `services` object of docs/services.md for a device. */
export const createServices = () => ({
  ...createPlatformServices(),
  storage,
  clock,
  appState,
  permissions,
  location,
  share,
  clipboard,
  haptics,
  linking,
  appInfo,
  restroomSource,
  pushGateway,
  MapView: createLazyComponent(() => require('./MapView').default),
  DateTimeField: createLazyComponent(() => require('./DateTimeField').default),
});
