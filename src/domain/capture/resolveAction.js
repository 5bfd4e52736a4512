const RULE_ACTIONS = { allow: 'allowed', collect: 'collected' };
const FOCUS_ACTIONS = {
  off: 'allowed',
  collect_all: 'collected',
  hide_all: 'hidden',
};

/** Returns `allowed`, `collected` or `hidden`. A sweep never hides. */
export function resolveAction({ isAllowlisted, ruleMode, focusMode, isSweep }) {
  if (isAllowlisted) {
    return 'allowed';
  }
  const action = RULE_ACTIONS[ruleMode] ?? FOCUS_ACTIONS[focusMode];
  return isSweep && action === 'hidden' ? 'collected' : action;
}
