import { formatRecordCount, getRecordNoun } from '../domain/inbox/recordCounts';
import {
  recordsDeleted,
  recordsMarked,
  recordsRestored,
} from '../store/notificationsSlice';
import { selectInboxGroups } from '../store/selectors/inbox';
import { getInboxIndex } from '../store/selectors/inboxIndex';
import { deletionAnnounced, snackbarShown } from '../store/snackbarSlice';
import { openRecordSource } from './capture/openRecordSource';

const getIds = records => records.map(record => record.id);

export const markRecords = (records, isRead) =>
  recordsMarked({ ids: getIds(records), isRead });

/** Marks the row read and resolves to `thread`, `app` or `unavailable`. */
export const openRow = row => dispatch => {
  dispatch(markRecords(row.unreadRecords, true));
  return dispatch(openRecordSource(row.record));
};

/** Marks `unreadRecords` read, and offers Undo. */
export const markAllRead = unreadRecords => dispatch => {
  if (unreadRecords.length === 0) {
    return;
  }
  dispatch(markRecords(unreadRecords, true));
  dispatch(
    snackbarShown({
      message: `${formatRecordCount(unreadRecords)} marked read`,
      undoAction: markRecords(unreadRecords, false),
    }),
  );
};

/** Deletes `records`, and offers Undo. */
export const deleteRecords = records => dispatch => {
  dispatch(recordsDeleted(getIds(records)));
  dispatch(
    deletionAnnounced({
      noun: getRecordNoun(records),
      count: records.length,
      undoAction: recordsRestored(records),
    }),
  );
};

export const deleteRow = id => (dispatch, getState) => {
  const row = getInboxIndex(getState().notifications).rowsById.get(id);
  return row && dispatch(deleteRecords(row.records));
};

export const clearApp = appId => (dispatch, getState) => {
  const group = selectInboxGroups(getState()).find(({ id }) => id === appId);
  return (
    group && dispatch(deleteRecords(group.rows.flatMap(row => row.records)))
  );
};
