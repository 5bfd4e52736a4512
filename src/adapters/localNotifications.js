import notifee, {
  AlarmType,
  AndroidDefaults,
  AndroidImportance,
  AndroidStyle,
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
  'focus-ended': {
    name: 'End of focus',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
};

// notify-kit parses texts as HTML, and they include schedule and app names.
const escapeHtml = text =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** Creates the channel `id` if it is missing, and maps to notify-kit's shape. */
async function prepareNotification({ id, title, body, url }, androidOptions) {
  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data: { url },
    android: {
      channelId: await notifee.createChannel({ id, ...CHANNELS[id] }),
      smallIcon: STATUS_BAR_ICON,
      color: ACCENT_COLOR,
      style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
      pressAction: { id: OPEN_ACTION_ID },
      ...androidOptions,
    },
  };
}

async function displayWithOptions(notification, androidOptions) {
  await notifee.displayNotification(
    await prepareNotification(notification, androidOptions),
  );
}

const displayNotification = (notification, { isSilent = false } = {}) =>
  displayWithOptions(notification, { onlyAlertOnce: isSilent });

const displayOngoing = (notification, { action, timeoutMs }) =>
  displayWithOptions(notification, {
    ongoing: true,
    autoCancel: false,
    onlyAlertOnce: true,
    // Android 7 has no channels, so `importance` and `defaults` silence it there.
    importance: AndroidImportance.LOW,
    defaults: [AndroidDefaults.LIGHTS],
    actions: [{ title: action.label, pressAction: { id: action.id } }],
    timeoutAfter: timeoutMs,
  });

async function isDisplayed(id) {
  const entries = await notifee.getDisplayedNotifications();
  return entries.some(({ notification }) => notification.id === id);
}

async function scheduleDaily(
  notification,
  firesAt,
  { isRepeating = true } = {},
) {
  await notifee.createTriggerNotification(
    await prepareNotification(notification),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: firesAt,
      ...(isRepeating && { repeatFrequency: RepeatFrequency.DAILY }),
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
  // notify-kit reports a tap once with its `pressAction`, and then without it
  // for as long as the launched activity exists. It also reports button presses.
  return initial?.pressAction?.id === OPEN_ACTION_ID
    ? initial.notification.data.url
    : null;
}

/** Registers notify-kit's single background handler, so call it once. */
export function createLocalNotifications() {
  const actionEmitter = createEmitter('notificationAction');
  const dismissedEmitter = createEmitter('notificationDismissed');
  const openedEmitter = createEmitter('notificationOpened');

  async function handleEvent({ type, detail }) {
    if (type === EventType.ACTION_PRESS) {
      await actionEmitter.emit(detail.pressAction.id);
    } else if (type === EventType.DISMISSED) {
      await dismissedEmitter.emit(detail.notification.id);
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
    isDisplayed,
    dismiss: id => notifee.cancelDisplayedNotification(id),
    scheduleDaily,
    getScheduledTime,
    cancelScheduled: id => notifee.cancelTriggerNotification(id),
    onAction: actionEmitter.subscribe,
    onDismissed: dismissedEmitter.subscribe,
    onOpened: openedEmitter.subscribe,
    getInitialUrl,
  };
}
