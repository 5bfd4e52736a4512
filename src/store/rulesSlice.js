import { createAction } from '@reduxjs/toolkit';
import { createPlainReducer } from './createPlainReducer';
import { postCaptured } from './sharedActions';

function mergeRule(rules, rule) {
  const stored = rules.find(other => other.packageName === rule.packageName);
  return stored
    ? rules.map(other => (other === stored ? { ...stored, ...rule } : other))
    : [...rules, { hasWorkProfile: false, ...rule }];
}

/** `{packageName, appLabel, mode, updatedAt}` */
export const ruleChanged = createAction('rules/ruleChanged');

export default createPlainReducer(() => [], {
  [ruleChanged.type]: mergeRule,
  [postCaptured.type]: (rules, { rule, isRuleChanged }) =>
    isRuleChanged ? mergeRule(rules, rule) : rules,
});
