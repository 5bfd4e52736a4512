import { formatAppLabel } from '../domain/apps';
import { snackbarShown } from '../store/snackbarSlice';
import { setRuleMode } from './rules';

/** Changes the rule of `app` from Follow focus to Collect, and offers Undo. */
export const acceptSuggestion = app => dispatch => {
  dispatch(
    snackbarShown({
      message: `${formatAppLabel(app)} set to Collect`,
      undoAction: setRuleMode(app, 'follow'),
    }),
  );
  return dispatch(setRuleMode(app, 'collect'));
};
