import { undoDeletions, undoNotice } from './undo';

export const undoLastAction = () => (dispatch, getState) =>
  dispatch(getState().snackbar.notice ? undoNotice() : undoDeletions());
