import { snackbarDismissed } from '../store/snackbarSlice';

export const undoLastAction = () => (dispatch, getState) => {
  const undoAction = getState().snackbar?.undoAction;
  dispatch(snackbarDismissed());
  if (undoAction) {
    dispatch(undoAction);
  }
};
