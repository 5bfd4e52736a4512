import { createAction } from '@reduxjs/toolkit';
import { createPlainReducer } from './createPlainReducer';

/** `{message, undoAction}`; the optional `undoAction` is a Redux action. */
export const snackbarShown = createAction('snackbar/shown');
export const snackbarDismissed = createAction('snackbar/dismissed');

export default createPlainReducer(() => null, {
  [snackbarShown.type]: (snackbar, { message, undoAction = null }) => ({
    message,
    undoAction,
  }),
  [snackbarDismissed.type]: () => null,
});
