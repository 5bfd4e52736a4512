import { createSelector } from '@reduxjs/toolkit';
import { memoizeByReference } from '../../domain/memoizeByReference';
import {
  getRecordPerson,
  isPersonAllowed,
} from '../../domain/rules/allowlistPeople';
import { getRuleMode } from '../../domain/rules/rules';

const getRulesByPackage = memoizeByReference(
  rules => new Map(rules.map(rule => [rule.packageName, rule])),
);

const selectRule = (state, packageName) =>
  getRulesByPackage(state.rules).get(packageName);

export const selectRuleMode = (state, app) =>
  getRuleMode(selectRule(state, app.packageName), app.isWorkProfile);

/**
 * Returns the label without its profile, which `formatAppLabel` adds.
 * `appLabel` is the package name when Android denies the label lookup.
 */
export const selectAppLabel = (
  state,
  { packageName, appLabel = packageName },
) =>
  appLabel === packageName
    ? selectRule(state, packageName)?.appLabel ?? packageName
    : appLabel;

/**
 * Returns `{packageName, appLabel, isWorkProfile}` for each installed app that
 * has a rule. Android does not report which work-profile apps are installed.
 */
export const selectAppsWithRules = createSelector(
  [state => state.rules, state => state.device.uninstalledPackages],
  (rules, uninstalledPackages) =>
    rules.flatMap(({ packageName, appLabel, hasWorkProfile }) =>
      [false, true]
        .filter(isWorkProfile =>
          isWorkProfile
            ? hasWorkProfile
            : !uninstalledPackages.includes(packageName),
        )
        .map(isWorkProfile => ({ packageName, appLabel, isWorkProfile })),
    ),
);

/** Counts the installed apps set to Collect or Allow, without inherited rules. */
export const selectCustomRuleCount = createSelector(
  [state => state.rules, selectAppsWithRules],
  (rules, apps) =>
    apps.filter(({ packageName, isWorkProfile }) => {
      const { mode, workMode = 'follow' } = selectRule({ rules }, packageName);
      return (isWorkProfile ? workMode : mode) !== 'follow';
    }).length,
);

/** Whether the sender of `record` matches a person in the allowlist. */
export function selectIsSenderAllowed(state, record) {
  const person = getRecordPerson(record);
  return person !== null && isPersonAllowed(person, state.allowlist.people);
}
