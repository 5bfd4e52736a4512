import { snackbarShown } from '../store/snackbarSlice';
import { setRuleMode } from './rules';

const selectIsRuleInherited = ({ rules }, { packageName, isWorkProfile }) =>
  !isWorkProfile &&
  rules.some(
    rule =>
      rule.packageName === packageName && rule.hasWorkProfile && !rule.workMode,
  );

/**
 * Changes the rule of `app` from Follow focus to Collect, and offers Undo. A work
 * profile that inherits the rule keeps Follow focus, and inherits again on Undo.
 */
export const acceptSuggestion = app => (dispatch, getState) => {
  const isInherited = selectIsRuleInherited(getState(), app);
  const setModes = (mode, workMode) =>
    Promise.all([
      dispatch(setRuleMode(app, mode)),
      isInherited &&
        dispatch(setRuleMode({ ...app, isWorkProfile: true }, workMode)),
    ]);
  dispatch(
    snackbarShown({
      message: 'Rule changed',
      undoAction: () => setModes('follow', undefined),
    }),
  );
  return setModes('collect', 'follow');
};
