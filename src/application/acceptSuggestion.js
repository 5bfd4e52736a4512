import { formatAppLabel } from '../domain/apps';
import { snackbarShown } from '../store/snackbarSlice';
import { setRuleMode } from './rules';

/**
 * Changes the rule of `app` from Follow focus to Collect, and offers Undo. A work
 * profile that inherits the rule keeps Follow focus, and inherits again on Undo.
 */
export const acceptSuggestion = app => (dispatch, getState) => {
  const { hasWorkProfile, workMode } =
    getState().rules.find(rule => rule.packageName === app.packageName) ?? {};
  const isInherited = !app.isWorkProfile && hasWorkProfile && !workMode;
  const previousMode = app.isWorkProfile ? workMode : 'follow';
  const setModes = (mode, inheritingMode) =>
    Promise.all([
      dispatch(setRuleMode(app, mode)),
      isInherited &&
        dispatch(setRuleMode({ ...app, isWorkProfile: true }, inheritingMode)),
    ]);
  dispatch(
    snackbarShown({
      message: `Rule changed for ${formatAppLabel(app)}`,
      undoAction: () => setModes(previousMode, undefined),
    }),
  );
  return setModes('collect', 'follow');
};
