import { decideAction } from '../../domain/rules/decideAction';
import { selectEffectiveFocus } from './focus';
import { selectRuleMode } from './rules';

/** @param {import('../../domain/types').Capture} capture */
export const selectDecision = (state, capture) =>
  decideAction(capture, {
    allowlist: state.allowlist,
    ruleMode: selectRuleMode(state, capture.post),
    focusMode: selectEffectiveFocus(state, capture.now).mode,
  });
