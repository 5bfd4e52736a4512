import { MAX_RECORD_COUNT } from '../../domain/limits';
import { getRetentionCutoff } from '../../domain/retention';
import { dropExpiredRecords } from '../notificationsSlice';
import { getInboxIndex } from './inboxIndex';

export const compareRows = (a, b) => b.record.postedAt - a.record.postedAt;

function createGroup(rowSet) {
  const rows = Array.from(rowSet).reverse().sort(compareRows);
  const { packageName, appLabel } = rows[0].record;
  const unreadCount = rows.filter(row => row.isUnread).length;
  return { packageName, appLabel, rows, unreadCount };
}

/**
 * Returns `[{packageName, appLabel, rows, unreadCount}]`, with groups and rows
 * newest first. Unchanged groups and rows keep their references.
 */
export function selectInboxGroups(state) {
  const index = getInboxIndex(state.notifications);
  index.groups ??= Array.from(
    index.appsByPackage.values(),
    app => (app.group ??= createGroup(app.rows)),
  ).sort((a, b) => compareRows(a.rows[0], b.rows[0]));
  return index.groups;
}

export const selectRow = (state, key) =>
  getInboxIndex(state.notifications).rowsByKey.get(key);

/** Counts rows, not records. */
export const selectUnreadCount = state =>
  getInboxIndex(state.notifications).unreadCount;

export const selectIsInboxFull = state =>
  state.notifications.count >= MAX_RECORD_COUNT;

/** Counts the records that retention would delete at `now`. */
export function countExpiredRecords(notifications, retentionDays, now) {
  const cutoff = getRetentionCutoff(retentionDays, now);
  return notifications.count - dropExpiredRecords(notifications, cutoff).count;
}
