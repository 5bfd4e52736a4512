import { createSelector } from '@reduxjs/toolkit';
import { memoizeByReference } from '../../domain/memoizeByReference';

const getRulesByPackage = memoizeByReference(
  rules => new Map(rules.map(rule => [rule.packageName, rule])),
);

export const selectRule = (state, packageName) =>
  getRulesByPackage(state.rules).get(packageName);

export const selectRuleMode = (state, app) =>
  selectRule(state, app.packageName)?.mode ?? 'follow';

/** `app.appLabel` is the package name when Android hides the app from us. */
export const selectAppLabel = (
  state,
  { packageName, appLabel = packageName },
) =>
  appLabel === packageName
    ? selectRule(state, packageName)?.appLabel ?? packageName
    : appLabel;

/** Work-profile packages are invisible to us, so their rules stay listed. */
export const selectInstalledRules = createSelector(
  [state => state.rules, state => state.device.uninstalledPackages],
  (rules, uninstalledPackages) =>
    rules.filter(
      rule =>
        rule.hasWorkProfile || !uninstalledPackages.includes(rule.packageName),
    ),
);

/** Counts the installed apps that do not follow focus. */
export const selectCustomRuleCount = state =>
  selectInstalledRules(state).filter(rule => rule.mode !== 'follow').length;
