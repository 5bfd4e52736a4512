import { assertGreaterThan } from '../simulator/assertions';

const omitById = (notifications, id) =>
  notifications.filter(notification => notification.id !== id);

const replaceById = (notifications, notification) => [
  ...omitById(notifications, notification.id),
  notification,
];

const isDisplayed = ({ state }, id) =>
  state.localNotifications.some(notification => notification.id === id);

/**
 * Android drops `notification` without the permission. `isSilent` applies only
 * to an update of a displayed notification.
 */
export function displayLocalNotification(phone, notification, isSilent) {
  if (phone.isGranted('notifications')) {
    const isSilentUpdate = isSilent && isDisplayed(phone, notification.id);
    if (!isSilentUpdate && !notification.isOngoing) {
      phone.alerts.push({ ...notification, alertedAt: phone.getTime() });
    }
    const displayed = phone.state.localNotifications;
    phone.updateState({
      localNotifications: replaceById(displayed, notification),
    });
  }
}

export function removeLocalNotification(phone, id) {
  phone.updateState({
    localNotifications: omitById(phone.state.localNotifications, id),
  });
}

export function scheduleLocalNotification(phone, trigger) {
  phone.updateState({
    scheduledNotifications: replaceById(
      phone.state.scheduledNotifications,
      trigger,
    ),
  });
}

export function cancelTrigger(phone, id) {
  phone.updateState({
    scheduledNotifications: omitById(phone.state.scheduledNotifications, id),
  });
}

export function createFakeLocalNotifications(phone) {
  const { appProcess, state } = phone;
  return {
    displayNotification: async (notification, { isSilent = false } = {}) =>
      displayLocalNotification(phone, notification, isSilent),

    async displayOngoing(notification, { action, timeoutMs }) {
      assertGreaterThan('timeoutMs', timeoutMs, 0);
      displayLocalNotification(phone, {
        ...notification,
        isOngoing: true,
        action,
        expiresAt: phone.getTime() + timeoutMs,
      });
    },

    isDisplayed: async id => isDisplayed(phone, id),

    dismiss: async id => removeLocalNotification(phone, id),

    async scheduleDaily(notification, firesAt, { isRepeating = true } = {}) {
      assertGreaterThan('firesAt', firesAt, phone.getTime());
      scheduleLocalNotification(phone, {
        ...notification,
        firesAt,
        isRepeating,
      });
    },

    getScheduledTime: async id =>
      state.scheduledNotifications.find(trigger => trigger.id === id)
        ?.firesAt ?? null,

    cancelScheduled: async id => cancelTrigger(phone, id),

    onAction: handler => appProcess.addHandler('action', handler),
    onDismissed: handler => appProcess.addHandler('dismissed', handler),
    onOpened: handler => appProcess.addHandler('opened', handler),

    async getInitialUrl() {
      const { initialUrl } = appProcess;
      appProcess.initialUrl = null;
      return initialUrl;
    },
  };
}
