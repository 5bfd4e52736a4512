/**
 * Returns the id of the inbox row that holds `record`. Mail apps and SMS apps
 * reuse a notification key for unrelated items, so their ids include more.
 *
 * @param {import('./types').NotificationRecord} record
 */
export function getRowId(record) {
  if (record.category === 'email') {
    return `${record.key}\0${record.title}`;
  }
  if (record.isFromDefaultSmsApp && !record.isGroupConversation) {
    return `${record.key}\0${record.senderNumber ?? record.senderName}`;
  }
  return record.key;
}
