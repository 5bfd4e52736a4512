/**
 * Returns what happens to a new text now, as `{message, canSetRule}`.
 * `canSetRule` is true if setting the default SMS app to Collect would help.
 * `appLabel` and `ruleMode` are that app's, or null if the phone has none.
 */
export function describeTextCollection({
  canCollect,
  focusMode,
  appLabel,
  ruleMode,
}) {
  if (!canCollect) {
    const message =
      'Nothing is being collected now. Home shows how to fix that.';
    return { message, canSetRule: false };
  }
  if (ruleMode === 'collect') {
    const message = `${appLabel} is set to Collect, so new texts are collected.`;
    return { message, canSetRule: false };
  }
  if (ruleMode === 'allow') {
    const message = `${appLabel} is set to Allow, so its texts stay in the status bar.`;
    return { message, canSetRule: true };
  }
  if (focusMode === 'collect_all') {
    const message = 'Collect All is on, so new texts are collected.';
    return { message, canSetRule: false };
  }
  const message =
    focusMode === 'hide_all'
      ? 'Hide All is on, and hidden texts are not kept.'
      : 'Turn on Collect All, or set your messaging app to Collect.';
  return { message, canSetRule: appLabel !== null };
}
