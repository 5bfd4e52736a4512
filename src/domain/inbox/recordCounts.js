import { formatCount, formatNumber } from '../formatCount';

/** Returns the singular noun that the screens use for `records`. */
export const getRecordNoun = records =>
  records.every(record => record.isMessage) ? 'message' : 'notification';

/** Returns "2 messages" or "1 notification". */
export const formatRecordCount = records =>
  formatCount(records.length, getRecordNoun(records));

export const formatMatchCount = count => formatCount(count, 'match', 'matches');

/** Returns "3 matches", "3 unread" or "All read" for a `ListGroup`. */
export function formatGroupCount({ matchCount, unreadCount }) {
  if (matchCount !== undefined) {
    return formatMatchCount(matchCount);
  }
  return unreadCount > 0 ? `${formatNumber(unreadCount)} unread` : 'All read';
}
