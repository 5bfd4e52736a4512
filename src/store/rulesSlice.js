import { createSlice, original } from '@reduxjs/toolkit';
import { deriveRule } from '../domain/rules/rules';
import { postCaptured } from './sharedActions';

/** Returns the index of the rule of `packageName`, or the next free index. */
function findRuleIndex(rules, packageName) {
  const index = rules.findIndex(rule => rule.packageName === packageName);
  return index === -1 ? rules.length : index;
}

const slice = createSlice({
  name: 'rules',
  /** @type {import('../domain/rules/rules').Rule[]} */
  initialState: [],
  reducers: {
    ruleChanged(rules, { payload: { app, mode, now } }) {
      const index = findRuleIndex(original(rules), app.packageName);
      rules[index] = {
        ...(rules[index] ?? deriveRule(undefined, app, now)),
        ...(app.isWorkProfile
          ? { workMode: mode, hasWorkProfile: true }
          : { mode }),
        updatedAt: now,
      };
    },
  },
  extraReducers: builder =>
    builder.addCase(postCaptured, (draft, { payload: { post, now } }) => {
      // Searching the draft would create a proxy per rule on every capture.
      const rules = original(draft);
      const index = findRuleIndex(rules, post.packageName);
      draft[index] = deriveRule(rules[index], post, now);
    }),
});

export const { ruleChanged } = slice.actions;
export default slice.reducer;
