export const RULE_MODES = ['collect', 'allow', 'follow'];

/** Returns the rule of the app that sent `post`: `rule` itself if unchanged. */
export function deriveRule(rule, post, now) {
  const { packageName, isWorkProfile } = post;
  if (!rule) {
    return {
      packageName,
      appLabel: post.appLabel,
      mode: 'follow',
      updatedAt: now,
      hasWorkProfile: isWorkProfile,
    };
  }
  // The label is the package name when Android hides the app from us.
  const appLabel =
    post.appLabel === packageName ? rule.appLabel : post.appLabel;
  const hasWorkProfile = isWorkProfile || rule.hasWorkProfile;
  return appLabel === rule.appLabel && hasWorkProfile === rule.hasWorkProfile
    ? rule
    : { ...rule, appLabel, hasWorkProfile };
}
