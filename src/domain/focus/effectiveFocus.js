import { applySchedule, endPeriod } from './focusState';
import { findNextPeriod, findPeriodAt } from './schedules';

/** Returns the scheduled period that takes over when a manual `focus` ends. */
export const findFollowingPeriod = ({ isScheduled, endsAt, schedules }) =>
  isScheduled || endsAt === null ? undefined : findPeriodAt(schedules, endsAt);

/** Returns when `focus.mode` ends, or null. A schedule can extend Collect All. */
export function getModeEndTime(focus) {
  const period = focus.mode === 'collect_all' && findFollowingPeriod(focus);
  return period ? period.endsAt : focus.endsAt;
}

function advanceManualFocus(focus, now) {
  const { endsAt, timerStartedAt } = focus;
  if (endsAt === null || (timerStartedAt <= now && now < endsAt)) {
    return focus;
  }
  const endedAt = Math.min(endsAt, now);
  const period = findPeriodAt(focus.schedules, endedAt);
  return period
    ? applySchedule(focus, period, endedAt)
    : endPeriod(focus, endedAt, 'due');
}

/** `period` can differ from the stored times after a change of zone or clock. */
function advanceScheduledFocus(focus, period, now) {
  const endedAt = Math.min(focus.endsAt ?? now, now);
  if (!period || period.startsAt > endedAt || now < focus.timerStartedAt) {
    return endPeriod(focus, endedAt, 'due');
  }
  return period.endsAt === focus.endsAt
    ? focus
    : { ...focus, endsAt: period.endsAt };
}

/**
 * Returns `storedFocus` as it is at `now`, after the timers and schedules that
 * have started or ended. The result is the same object if none has.
 *
 * @param {import('./focusState').Focus} storedFocus
 */
export function getEffectiveFocus(storedFocus, now) {
  let focus = storedFocus;
  if (!focus.isScheduled) {
    focus = advanceManualFocus(focus, now);
  }
  if (focus.mode !== 'off' && !focus.isScheduled) {
    return focus;
  }
  const period = findPeriodAt(focus.schedules, now);
  if (focus.isScheduled) {
    focus = advanceScheduledFocus(focus, period, now);
  }
  return period && focus.mode === 'off'
    ? applySchedule(focus, period, period.startsAt)
    : focus;
}

/** Returns when the effective `focus` next changes by itself, or null. */
export const getNextChangeTime = (focus, now) =>
  focus.mode === 'off'
    ? findNextPeriod(focus.schedules, now)?.startsAt ?? null
    : focus.endsAt;
