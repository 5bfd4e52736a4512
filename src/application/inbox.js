import { formatAppLabel } from '../domain/apps';
import { formatRecordCount, getRecordNoun } from '../domain/inbox/recordCounts';
import { formatClipboardText } from '../domain/inbox/recordText';
import {
  recordsDeleted,
  recordsMarked,
  recordsRestored,
} from '../store/notificationsSlice';
import { deletionAnnounced, snackbarShown } from '../store/snackbarSlice';
import { openRecordSource } from './capture/openRecordSource';
import { addPeople, removePerson } from './rules';

const getIds = records => records.map(record => record.id);

export const markRecords = (records, isRead) =>
  recordsMarked({ ids: getIds(records), isRead });

/** Marks the row read and resolves to `thread`, `app` or `unavailable`. */
export const openRow = row => async dispatch => {
  dispatch(markRecords(row.unreadRecords, true));
  const result = await dispatch(openRecordSource(row.record));
  if (result === 'unavailable') {
    const message = `${formatAppLabel(row.record)} could not be opened`;
    dispatch(snackbarShown({ message }));
  }
  return result;
};

export const copyRowText =
  (row, isSearch) =>
  (dispatch, getState, { clipboard }) => {
    clipboard.copyText(formatClipboardText(row, isSearch));
    dispatch(snackbarShown({ message: 'Text copied' }));
  };

/** Adds `person` to the allowlist, and offers Undo. */
export const allowSender = person => dispatch => {
  dispatch(
    snackbarShown({
      message: `${person.displayName} will always get through`,
      undoAction: removePerson(person),
    }),
  );
  return dispatch(addPeople([person]));
};

/** Marks `unreadRecords` read, and offers Undo. `scopeLabel` starts the message. */
export const markAllRead =
  (unreadRecords, scopeLabel = 'All') =>
  dispatch => {
    if (unreadRecords.length === 0) {
      return;
    }
    const recordCount = formatRecordCount(unreadRecords);
    dispatch(markRecords(unreadRecords, true));
    dispatch(
      snackbarShown({
        message: `${scopeLabel} marked read · ${recordCount}`,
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
