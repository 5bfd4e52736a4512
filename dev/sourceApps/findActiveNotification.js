/** Android shows an app its own active notifications, so it notices a cancel. */
export const findActiveNotification = (simulator, key) =>
  simulator.getActiveNotifications().find(payload => payload.key === key);
