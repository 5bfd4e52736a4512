/**
 * Applies one capture to the counts of the effective `focus`. An event that
 * was hidden and is now collected no longer counts, as in Reports.
 *
 * @param {import('./focusState').Focus} focus
 * @param {import('../types').CaptureChanges & {isBackfill: boolean}} changes
 */
export function countCapture(focus, changes) {
  const { action, records, newEvents, eventChanges, isBackfill } = changes;
  const { mode, hiddenCount, oldestHiddenAt, backfillCount } = focus;

  if (action === 'hidden' && newEvents.length > 0) {
    const times = newEvents.map(event => event.postedAt);
    return {
      ...focus,
      hiddenCount: hiddenCount + newEvents.length,
      oldestHiddenAt: Math.min(oldestHiddenAt ?? Infinity, ...times),
    };
  }

  // An event before `oldestHiddenAt` was hidden in an earlier period.
  const recoveredCount = eventChanges.filter(
    ({ previous, event }) =>
      previous.action === 'hidden' &&
      event.action === 'collected' &&
      previous.postedAt >= (oldestHiddenAt ?? Infinity),
  ).length;
  const isBackfilled = isBackfill && mode === 'hide_all' && records.length > 0;
  if (recoveredCount === 0 && !isBackfilled) {
    return focus;
  }
  return {
    ...focus,
    hiddenCount: Math.max(0, hiddenCount - recoveredCount),
    backfillCount: backfillCount + Number(isBackfilled),
  };
}
