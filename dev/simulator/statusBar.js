export const FLAG_ONGOING_EVENT = 2;
export const FLAG_GROUP_SUMMARY = 512;

// eslint-disable-next-line no-bitwise
const isSummary = ({ flags }) => (flags & FLAG_GROUP_SUMMARY) !== 0;

/** Returns the active children of `notification` if it is a group summary. */
export function findChildren(phone, notification) {
  if (!isSummary(notification) || notification.groupKey === null) {
    return [];
  }
  return [...phone.statusBar.values()].filter(
    other => other.groupKey === notification.groupKey && !isSummary(other),
  );
}

/** Removes `notification` and, as Android does for a summary, its children. */
export function removeNotification(phone, notification) {
  for (const { key } of [notification, ...findChildren(phone, notification)]) {
    phone.statusBar.delete(key);
  }
  phone.notifyChange();
}
