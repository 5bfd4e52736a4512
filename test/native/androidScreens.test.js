import * as matchers from '@testing-library/react-native/matchers';
import { name as appName } from '../../app.json';
import { createPayload } from '../../dev/simulator/createPayload';
import {
  createStoredValues,
  loadEntry,
  sendEvent,
  setAppState,
} from './support/deviceEntry';
import {
  installNativeModules,
  sendNotificationEvent,
} from './support/nativeModules';

expect.extend(matchers);

// Jest resolves `.ios.js` files, so the picker's Android view is not available.
jest.mock('@react-native-picker/picker', () => ({
  Picker: Object.assign(() => null, { Item: () => null }),
}));

const LAUNCH_INTENT = { notification: { data: { url: 'afterbell://inbox' } } };
const PRESS = { ...LAUNCH_INTENT, pressAction: { id: 'default' } };

let storedValues;
let nativeModules;
let runtime;
let createRoot;
// The library must use the React instance of the current module registry.
let testingLibrary;

const changeAppState = state => testingLibrary.act(() => setAppState(state));

const pressElement = element => testingLibrary.fireEvent.press(element);

/** Mounts the component that index.js registered, as a new activity does. */
async function startActivity() {
  const Root = createRoot();
  const screen = await testingLibrary.render(<Root />);
  await changeAppState('active');
  return screen;
}

async function collectPost() {
  const { setFocusMode } = require('../../src/application/focus');
  await runtime.store.dispatch(setFocusMode('collect_all'));
  await sendEvent(
    'posted',
    createPayload({ title: 'Lease', text: 'Draft attached' }, Date.now()),
  );
  await runtime.store.dispatch(setFocusMode('off'));
}

function startProcess() {
  nativeModules = installNativeModules('android', storedValues);
  testingLibrary = require('@testing-library/react-native/pure');
  const { AppRegistry } = require('react-native');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  runtime = loadEntry();
  [, createRoot] = registerComponent.mock.calls.find(
    ([name]) => name === appName,
  );
}

beforeEach(async () => {
  storedValues = await createStoredValues();
  startProcess();
  await runtime.ready;
});

afterEach(async () => {
  await testingLibrary.cleanup();
  jest.restoreAllMocks();
});

it('opens the Inbox for a digest tap that starts the process, and Home at the next mount', async () => {
  await collectPost();
  startProcess();
  nativeModules.NotifeeApiModule.getInitialNotification
    .mockResolvedValue(LAUNCH_INTENT)
    .mockResolvedValueOnce(PRESS);
  await sendNotificationEvent('PRESS', PRESS);

  const screen = await startActivity();
  expect(screen.getByTestId('tab-inbox')).toBeSelected();
  expect(screen.getByTestId('inbox-row')).toHaveTextContent(/Draft attached/);

  await screen.unmount();
  expect((await startActivity()).getByTestId('tab-home')).toBeSelected();
});

it('opens a launch link once per activity, and not again on Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { Linking } = require('react-native');
  const snackbar = require('../../src/store/snackbarSlice');
  const dispatchAction = action =>
    testingLibrary.act(() => runtime.store.dispatch(action));
  Linking.getInitialURL.mockResolvedValue('afterbell://inbox');
  const screen = await startActivity();
  expect(screen.getByTestId('tab-inbox')).toBeSelected();

  // React cannot render an object, and the snackbar is outside the navigator.
  await dispatchAction(snackbar.snackbarShown({ message: {} }));
  await dispatchAction(snackbar.noticeDismissed());
  await pressElement(screen.getByRole('button', { name: 'Retry' }));
  await changeAppState('active');
  expect(screen.getByTestId('tab-home')).toBeSelected();

  await screen.unmount();
  expect((await startActivity()).getByTestId('tab-inbox')).toBeSelected();
});

it('offers App info after a refused rebind, until the listener connects', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { AfterbellListener, RNPermissions } = nativeModules;
  AfterbellListener.getAccessStatus.mockResolvedValue('disconnected');
  AfterbellListener.requestRebind.mockRejectedValue(new Error('refused'));
  const screen = await startActivity();

  await pressElement(screen.getByRole('button', { name: 'Reconnect' }));
  await pressElement(await screen.findByRole('button', { name: /App info/ }));
  expect(screen.getByTestId('regrant-card')).toHaveTextContent(/Autostart/);
  expect(RNPermissions.openSettings).toHaveBeenCalledWith('application');
  expect(warn).toHaveBeenCalledWith('requestRebind failed with Error');

  await testingLibrary.act(() => sendEvent('statusChanged', 'connected'));
  expect(screen.queryByTestId('regrant-card')).toBeNull();
});

it('schedules the digest when its permission returns from blocked', async () => {
  const { NotifeeApiModule, RNPermissions } = nativeModules;
  RNPermissions.checkNotifications.mockResolvedValue({ status: 'denied' });
  RNPermissions.requestNotifications.mockResolvedValue({ status: 'blocked' });
  await collectPost();
  const screen = await startActivity();
  const getPermission = () =>
    runtime.store.getState().device.permissions.notifications;

  await pressElement(screen.getByTestId('open-settings'));
  await pressElement(screen.getByRole('switch', { name: /Daily digest/ }));
  await changeAppState('background');
  expect(getPermission()).toBe('blocked');
  RNPermissions.checkNotifications.mockResolvedValue({ status: 'granted' });
  await changeAppState('active');

  expect(getPermission()).toBe('granted');
  expect(screen.getByRole('switch', { name: /Daily digest/ })).toBeChecked();
  const [digest] = NotifeeApiModule.createTriggerNotification.mock.lastCall;
  expect(digest.body).toMatch(/^1 unread/);
});
