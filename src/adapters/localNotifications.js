import notifee, {
  AlarmType,
  AndroidDefaults,
  AndroidImportance,
  EventType,
  RepeatFrequency,
  TriggerType,
} from 'react-native-notify-kit';
import { createEmitter } from './createEmitter';
import { ACCENT_COLOR, STATUS_BAR_ICON } from './notificationStyle';

// notify-kit launches the app for this action id only.
const OPEN_ACTION_ID = 'default';

const CHANNELS = {
  digest: {
    name: 'Daily digest',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
  focus: {
    name: 'Focus indicator',
    importance: AndroidImportance.LOW,
    badge: false,
    lights: false,
    vibration: false,
  },
};

/** Creates the channel `id` if it is missing, and maps to notify-kit's shape. */
async function prepareNotification({ id, title, body, url }, androidOptions) {
  return {
    id,
    title,
    body,
    data: { url },
    android: {
      channelId: await notifee.createChannel({ id, ...CHANNELS[id] }),
      smallIcon: STATUS_BAR_ICON,
      color: ACCENT_COLOR,
      pressAction: { id: OPEN_ACTION_ID },
      ...androidOptions,
    },
  };
}

async function displayNotification(notification, androidOptions) {
  await notifee.displayNotification(
    await prepareNotification(notification, androidOptions),
  );
}

const displayOngoing = (notification, { action, timeoutMs }) =>
  displayNotification(notification, {
    ongoing: true,
    autoCancel: false,
    onlyAlertOnce: true,
    // Android 7 has no channels, so these two keep it silent there.
    importance: AndroidImportance.LOW,
    defaults: [AndroidDefaults.LIGHTS],
    actions: [{ title: action.label, pressAction: { id: action.id } }],
    timeoutAfter: timeoutMs ?? undefined,
  });

async function scheduleDaily(notification, firesAt) {
  await notifee.createTriggerNotification(
    await prepareNotification(notification),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: firesAt,
      repeatFrequency: RepeatFrequency.DAILY,
      // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function getScheduledTime(id) {
  const entries = await notifee.getTriggerNotifications();
  const entry = entries.find(({ notification }) => notification.id === id);
  return entry?.trigger.timestamp ?? null;
}

async function getInitialUrl() {
  const initial = await notifee.getInitialNotification();
  // notify-kit also reports a button press, which did not launch the app.
  const actionId = initial?.pressAction?.id ?? OPEN_ACTION_ID;
  const url = initial?.notification?.data?.url ?? null;
  return actionId === OPEN_ACTION_ID ? url : null;
}

/** Registers notify-kit's single background handler, so call it once. */
export function createLocalNotifications() {
  const actionEmitter = createEmitter('notificationAction');
  const openedEmitter = createEmitter('notificationOpened');

  async function handleEvent({ type, detail }) {
    if (type === EventType.ACTION_PRESS) {
      await actionEmitter.emit(detail.pressAction.id);
    } else if (type === EventType.PRESS && openedEmitter.hasHandlers()) {
      await openedEmitter.emit(detail.notification.data.url);
      // Consumes the press, which notify-kit would report to the next mount.
      await notifee.getInitialNotification();
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    displayNotification,
    displayOngoing,
    dismiss: id => notifee.cancelDisplayedNotification(id),
    scheduleDaily,
    getScheduledTime,
    cancelScheduled: id => notifee.cancelTriggerNotification(id),
    onAction: actionEmitter.subscribe,
    onOpened: openedEmitter.subscribe,
    getInitialUrl,
  };
}
