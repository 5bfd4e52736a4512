import { name as appName } from '../../app.json';
import { installNativeModules } from './support/nativeModules';

it('starts with none of the Android modules linked', async () => {
  installNativeModules('ios');
  const { AppRegistry } = require('react-native');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');

  const [registeredName, getRoot] = registerComponent.mock.calls[0];
  const { type, props } = getRoot()();
  await props.runtime.ready;

  expect(registeredName).toBe(appName);
  expect(type).toBe(require('../../src/App').default);
  expect(props.runtime.store.getState().storageStatus.loadStatus).toBe('ready');
  expect(props.runtime.services).toMatchObject({
    listener: null,
    contacts: null,
    backgroundJob: null,
    alarm: null,
    tile: null,
    localNotifications: null,
    appInfo: {
      version: '3.2.1',
      packageName: 'app.afterbell',
      platform: 'ios',
    },
  });
});
