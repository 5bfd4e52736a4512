import { MINUTE_MS } from './durations';

export const FOCUS_MODES = ['off', 'collect_all', 'hide_all'];

/** `null` lasts until the user stops it. */
export const FOCUS_DURATIONS_MINUTES = [25, 60, 120, null];

/**
 * `since` is when the current mode began, and `startedAt` when focus went on.
 * `summary` describes the last period that ended:
 * `{startedAt, endedAt, collectedCount, hiddenCount}`.
 */
export const INITIAL_FOCUS = {
  mode: 'off',
  since: null,
  startedAt: null,
  endsAt: null,
  durationMinutes: null,
  collectedCount: 0,
  hiddenCount: 0,
  summary: null,
};

const getEndTime = (durationMinutes, now) =>
  durationMinutes === null ? null : now + durationMinutes * MINUTE_MS;

function endFocus(focus, time) {
  const { startedAt, durationMinutes, collectedCount, hiddenCount } = focus;
  // `time` precedes `startedAt` if the clock moved backwards.
  const endedAt = Math.max(time, startedAt);
  return {
    ...INITIAL_FOCUS,
    durationMinutes,
    summary: { startedAt, endedAt, collectedCount, hiddenCount },
  };
}

/** Returns the stored `focus` as it is at `now`: off once its timer has ended. */
export const getEffectiveFocus = (focus, now) =>
  focus.endsAt !== null && now >= focus.endsAt
    ? endFocus(focus, focus.endsAt)
    : focus;

/** Switching between Collect All and Hide All keeps the timer and the counts. */
export function changeFocusMode(storedFocus, mode, now) {
  const focus = getEffectiveFocus(storedFocus, now);
  if (mode === focus.mode) {
    return focus;
  }
  if (mode === 'off') {
    return endFocus(focus, now);
  }
  if (focus.mode !== 'off') {
    return { ...focus, mode, since: now };
  }
  const endsAt = getEndTime(focus.durationMinutes, now);
  return { ...focus, mode, since: now, startedAt: now, endsAt, summary: null };
}

/** While focus is on, the new duration counts from `now`. */
export function changeFocusDuration(storedFocus, durationMinutes, now) {
  const focus = getEffectiveFocus(storedFocus, now);
  const endsAt = focus.mode === 'off' ? null : getEndTime(durationMinutes, now);
  return { ...focus, durationMinutes, endsAt };
}

/** Adds `eventCount` events with `action` to the running period's counts. */
export function countFocusEvents(storedFocus, action, eventCount, now) {
  const focus = getEffectiveFocus(storedFocus, now);
  if (focus.mode === 'off' || action === 'allowed' || eventCount === 0) {
    return focus;
  }
  const field = action === 'hidden' ? 'hiddenCount' : 'collectedCount';
  return { ...focus, [field]: focus[field] + eventCount };
}
