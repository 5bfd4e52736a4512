import {
  recordsRestored,
  rowsDeleted,
  rowsMarked,
} from '../store/notificationsSlice';
import { selectInboxGroups, selectRow } from '../store/selectors/inbox';
import { snackbarShown } from '../store/snackbarSlice';
import { openRecordSource } from './capture/openRecordSource';

/** Marks the row read and resolves to `thread`, `app` or `unavailable`. */
export const openRow =
  ({ key, record }) =>
  dispatch => {
    dispatch(rowsMarked({ keys: [key], isRead: true }));
    return dispatch(openRecordSource(record));
  };

const deleteRows = (rows, message) => dispatch => {
  const undoAction = recordsRestored(rows.flatMap(row => row.records));
  dispatch(rowsDeleted(rows.map(row => row.key)));
  dispatch(snackbarShown({ message, undoAction }));
};

export const deleteRow = key => (dispatch, getState) => {
  const row = selectRow(getState(), key);
  if (row) {
    const noun = row.record.isMessage ? 'Message' : 'Notification';
    const suffix = row.earlierCount > 0 ? 's' : '';
    dispatch(deleteRows([row], `${noun}${suffix} deleted`));
  }
};

export const clearApp = packageName => (dispatch, getState) => {
  const group = selectInboxGroups(getState()).find(
    other => other.packageName === packageName,
  );
  if (group) {
    dispatch(deleteRows(group.rows, `${group.appLabel} cleared`));
  }
};
