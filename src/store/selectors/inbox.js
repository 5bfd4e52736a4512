import {
  getAppGroupId,
  getGroupApp,
  getTextGroupId,
} from '../../domain/inbox/rowGroups';
import { MAX_RECORD_COUNT } from '../../domain/limits';
import { memoizeByReference } from '../../domain/memoizeByReference';
import { getRetentionCutoff } from '../../domain/retention';
import { dropExpiredRecords } from '../notificationsSlice';
import { getInboxIndex, selectRowGroups } from './inboxIndex';

const NO_ROWS = [];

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

const getContactNames = memoizeByReference(unreadRows =>
  Array.from(new Set(unreadRows.flatMap(row => row.unreadContactNames))),
);

/** Returns one `RowGroup` per app, newest first. Its `id` is the app id. */
export const selectInboxGroups = state => selectRowGroups(state, getAppGroupId);

/** Returns one `RowGroup` per section of Texts that has rows. */
export const selectTextGroups = state => selectRowGroups(state, getTextGroupId);

/** Counts rows, not records. */
export const selectUnreadCount = state =>
  getInboxIndex(state.notifications).unreadCount;

/**
 * Returns `[{appId, packageName, isWorkProfile, appLabel, unreadCount}]`, with
 * the most unread rows first.
 */
export const selectUnreadApps = state =>
  getUnreadApps(selectInboxGroups(state));

const createContactNamesSelector = groupId => state =>
  getContactNames(
    selectTextGroups(state).find(({ id }) => id === groupId)?.unreadRows ??
      NO_ROWS,
  );

/** Returns the saved contacts who have an unread one-to-one chat, newest first. */
export const selectUnreadContactNames =
  createContactNamesSelector('contacts:direct');

/** Returns the saved contacts who have an unread message in a group chat. */
export const selectUnreadGroupContactNames =
  createContactNamesSelector('contacts:groups');

export const selectIsInboxFull = state =>
  state.notifications.count >= MAX_RECORD_COUNT;

/** Counts the records that retention would delete at `now`. */
export function countExpiredRecords(notifications, retentionDays, now) {
  const cutoff = getRetentionCutoff(retentionDays, now);
  return notifications.count - dropExpiredRecords(notifications, cutoff).count;
}
