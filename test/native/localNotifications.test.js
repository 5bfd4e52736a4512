import {
  installNativeModules,
  sendNotificationEvent,
  waitForMacrotask,
} from './support/nativeModules';

const INBOX_URL = 'afterbell://inbox';
const DIGEST = {
  id: 'digest',
  title: '3 unread',
  body: 'Open',
  url: INBOX_URL,
};
const INDICATOR = { ...DIGEST, id: 'focus', url: 'afterbell://home' };
const STOP_ACTION = { id: 'stop', label: 'Stop' };
const LAUNCH_INTENT = { notification: { data: { url: INBOX_URL } } };
const PRESSED_DIGEST = { ...LAUNCH_INTENT, pressAction: { id: 'default' } };

let nativeModule;
let localNotifications;
let notifyKit;

beforeEach(() => {
  nativeModule = installNativeModules('android').NotifeeApiModule;
  notifyKit = require('react-native-notify-kit');
  const adapter = require('../../src/adapters/localNotifications');
  localNotifications = adapter.createLocalNotifications();
});

it.each(['digest', 'focus-ended'])(
  'displays %s on its own channel, and a tap launches the app',
  async id => {
    await localNotifications.displayNotification({ ...DIGEST, id });
    expect(nativeModule.displayNotification.mock.lastCall[0]).toMatchObject({
      id,
      title: '3 unread',
      data: { url: INBOX_URL },
      android: {
        channelId: id,
        onlyAlertOnce: false,
        pressAction: { launchActivity: 'default' },
      },
    });
  },
);

it('updates a displayed notification without an alert', async () => {
  await localNotifications.displayNotification(DIGEST, { isSilent: true });
  const [notification] = nativeModule.displayNotification.mock.lastCall;
  nativeModule.getDisplayedNotifications.mockResolvedValue([{ notification }]);
  expect(notification.android.onlyAlertOnce).toBe(true);
  expect(await localNotifications.isDisplayed('digest')).toBe(true);
  expect(await localNotifications.isDisplayed('focus')).toBe(false);
});

it('escapes the texts that notify-kit parses as HTML', async () => {
  const text = '<Deep> work &copy';
  const html = '&lt;Deep> work &amp;copy';
  await localNotifications.displayNotification({
    ...DIGEST,
    title: text,
    body: text,
  });
  expect(nativeModule.displayNotification.mock.lastCall[0]).toMatchObject({
    title: html,
    body: html,
    android: { style: { text: html } },
  });
});

it('reports a dismissal while the app is closed', async () => {
  const handleDismissed = jest.fn();
  localNotifications.onDismissed(handleDismissed);
  await sendNotificationEvent('DISMISSED', { notification: { id: 'focus' } });
  expect(handleDismissed.mock.calls).toEqual([['focus']]);
});

it('displays the indicator silent and ongoing, with its timeout', async () => {
  await localNotifications.displayOngoing(INDICATOR, {
    action: STOP_ACTION,
    timeoutMs: 60000,
  });
  const { android } = nativeModule.displayNotification.mock.lastCall[0];
  expect(nativeModule.createChannel.mock.lastCall[0]).toMatchObject({
    id: 'focus',
    importance: notifyKit.AndroidImportance.LOW,
    vibration: false,
  });
  expect(android).toMatchObject({ ongoing: true, autoCancel: false });
  expect(android.timeoutAfter).toBe(60000);
  // Without `launchActivity`, the action does not open the app.
  expect(android.actions).toEqual([
    { title: 'Stop', pressAction: { id: 'stop' } },
  ]);
});

it('schedules a daily inexact alarm and reads its time back', async () => {
  const firesAt = Date.now() + 3600000;
  await localNotifications.scheduleDaily(DIGEST, firesAt);
  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.lastCall;
  nativeModule.getTriggerNotifications.mockResolvedValue([
    { notification, trigger },
  ]);
  expect(trigger).toMatchObject({
    repeatFrequency: notifyKit.RepeatFrequency.DAILY,
    alarmManager: { type: notifyKit.AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
  expect(await localNotifications.getScheduledTime('digest')).toBe(firesAt);
  expect(await localNotifications.getScheduledTime('focus')).toBeNull();
});

it('schedules a trigger that does not repeat', async () => {
  await localNotifications.scheduleDaily(DIGEST, Date.now() + 3600000, {
    isRepeating: false,
  });
  const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  expect(trigger.repeatFrequency).toBe(notifyKit.RepeatFrequency.NONE);
});

it('reports an action that is pressed while the app is open', async () => {
  const { DeviceEventEmitter } = require('react-native');
  const handleAction = jest.fn();
  localNotifications.onAction(handleAction);
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: notifyKit.EventType.ACTION_PRESS,
    detail: { pressAction: { id: 'stop' } },
  });
  await waitForMacrotask();
  expect(handleAction.mock.calls).toEqual([['stop']]);
});

it('ignores the event that creating a trigger emits', async () => {
  const handleEvent = jest.fn();
  localNotifications.onAction(handleEvent);
  localNotifications.onOpened(handleEvent);
  await sendNotificationEvent('TRIGGER_NOTIFICATION_CREATED', PRESSED_DIGEST);
  expect(handleEvent).not.toHaveBeenCalled();
});

describe('a tap', () => {
  beforeEach(() => {
    // After the first call, notify-kit reads the activity's launch intent.
    nativeModule.getInitialNotification
      .mockResolvedValue(LAUNCH_INTENT)
      .mockResolvedValueOnce(PRESSED_DIGEST);
  });

  it('reaches a mounted UI once', async () => {
    const handleOpened = jest.fn();
    localNotifications.onOpened(handleOpened);
    await sendNotificationEvent('PRESS', PRESSED_DIGEST);
    expect(handleOpened.mock.calls).toEqual([[INBOX_URL]]);
    expect(await localNotifications.getInitialUrl()).toBeNull();
  });

  it('becomes the initial URL of the next mount only', async () => {
    const unsubscribe = localNotifications.onOpened(jest.fn());
    unsubscribe();
    await sendNotificationEvent('PRESS', PRESSED_DIGEST);
    expect(await localNotifications.getInitialUrl()).toBe(INBOX_URL);
    expect(await localNotifications.getInitialUrl()).toBeNull();
  });
});

it('has no initial URL after a press of an action', async () => {
  nativeModule.getInitialNotification.mockResolvedValue({
    ...PRESSED_DIGEST,
    pressAction: { id: 'stop' },
  });
  expect(await localNotifications.getInitialUrl()).toBeNull();
});
