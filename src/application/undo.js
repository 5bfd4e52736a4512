import { deletionsDismissed, noticeDismissed } from '../store/snackbarSlice';

/** Restores every deletion that the snackbar holds, newest first. */
export const undoDeletions = () => (dispatch, getState) => {
  const deletions = [...getState().snackbar.deletions].reverse();
  dispatch(deletionsDismissed());
  return Promise.all(deletions.map(({ undoAction }) => dispatch(undoAction)));
};

export const undoNotice = () => (dispatch, getState) => {
  const undoAction = getState().snackbar.notice?.undoAction;
  dispatch(noticeDismissed());
  return undoAction && dispatch(undoAction);
};
