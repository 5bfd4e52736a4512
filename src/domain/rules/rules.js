/**
 * The rules of one package, in the personal and the work profile.
 *
 * @typedef {object} Rule
 * @property {string} packageName
 * @property {string} appLabel
 * @property {RuleMode} mode
 * @property {RuleMode} [workMode] The work profile follows `mode` until it is set.
 * @property {boolean} hasWorkProfile The package has posted from a work profile.
 * @property {number} updatedAt
 */

/** @typedef {'collect'|'allow'|'follow'} RuleMode */

export const RULE_MODE_LABELS = {
  collect: 'Collect',
  allow: 'Allow',
  follow: 'Follow focus',
};

export const RULE_MODES = Object.keys(RULE_MODE_LABELS);

/** `rule` is undefined if the package has no rule. */
export const getRuleMode = (rule, isWorkProfile) =>
  (isWorkProfile && rule?.workMode) || rule?.mode || 'follow';

/**
 * Creates the rule of `app`, or updates the label and profiles in `rule`.
 * Returns `rule` itself if nothing changed.
 */
export function deriveRule(rule, app, now) {
  const { packageName, appLabel = packageName, isWorkProfile = false } = app;
  if (!rule) {
    return {
      packageName,
      appLabel,
      mode: 'follow',
      updatedAt: now,
      hasWorkProfile: isWorkProfile,
    };
  }
  // `appLabel` is the package name when Android denies the label lookup.
  const hasNewLabel = appLabel !== packageName && appLabel !== rule.appLabel;
  const hasNewProfile = isWorkProfile && !rule.hasWorkProfile;
  return hasNewLabel || hasNewProfile
    ? {
        ...rule,
        ...(hasNewLabel && { appLabel }),
        ...(hasNewProfile && { hasWorkProfile: true }),
      }
    : rule;
}
