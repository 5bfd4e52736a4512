import { createAction } from '@reduxjs/toolkit';
import { deriveRule } from '../domain/rules';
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
  [postCaptured.type]: (rules, { post, now }) => {
    const stored = rules.find(rule => rule.packageName === post.packageName);
    const rule = deriveRule(stored, post, now);
    return rule === stored ? rules : mergeRule(rules, rule);
  },
});
