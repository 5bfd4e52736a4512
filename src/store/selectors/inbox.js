import {
  getAppGroupId,
  getGroupApp,
  getTextGroupId,
} from '../../domain/inbox/rowGroups';
import { compareRows } from '../../domain/inbox/rows';
import { MAX_RECORD_COUNT } from '../../domain/limits';
import { memoizeByReference } from '../../domain/memoizeByReference';
import { getRetentionCutoff } from '../../domain/retention';
import { dropExpiredRecords } from '../notificationsSlice';
import { getInboxIndex, selectRowGroups } from './inboxIndex';

const getUnreadRows = memoizeByReference(groups =>
  [].concat(...groups.map(group => group.unreadRows)),
);

const getUnreadApp = memoizeByReference(group => ({
  appId: group.id,
  ...getGroupApp(group),
  unreadCount: group.unreadRows.length,
}));

const getUnreadApps = memoizeByReference(groups =>
  groups
    .filter(group => group.unreadRows.length > 0)
    .map(getUnreadApp)
    .sort((a, b) => b.unreadCount - a.unreadCount),
);

const getUnreadContactNames = memoizeByReference(groups => {
  const names = getUnreadRows(groups.filter(({ rows }) => rows[0].hasContact))
    .sort(compareRows)
    .flatMap(row => row.unreadContactNames);
  return Array.from(new Set(names));
});

/** Returns one `RowGroup` per app, newest first. Its `id` is the app id. */
export const selectInboxGroups = state => selectRowGroups(state, getAppGroupId);

/** Returns one `RowGroup` per section of Texts that has rows. */
export const selectTextGroups = state => selectRowGroups(state, getTextGroupId);

/** Counts rows, not records. */
export const selectUnreadCount = state =>
  getInboxIndex(state.notifications).unreadCount;

/** Returns the unread rows, app by app. */
export const selectUnreadRows = state =>
  getUnreadRows(selectInboxGroups(state));

/**
 * Returns `[{appId, packageName, isWorkProfile, appLabel, unreadCount}]`, with
 * the most unread rows first.
 */
export const selectUnreadApps = state =>
  getUnreadApps(selectInboxGroups(state));

/** Returns the saved contacts who have an unread message, newest first. */
export const selectUnreadContactNames = state =>
  getUnreadContactNames(selectTextGroups(state));

export const selectIsInboxFull = state =>
  state.notifications.count >= MAX_RECORD_COUNT;

/** Counts the records that retention would delete at `now`. */
export function countExpiredRecords(notifications, retentionDays, now) {
  const cutoff = getRetentionCutoff(retentionDays, now);
  return notifications.count - dropExpiredRecords(notifications, cutoff).count;
}
