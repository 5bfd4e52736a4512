import { MINUTE_MS } from '../durations';
import {
  findNextPeriod,
  findPeriodAt,
  INITIAL_SCHEDULES,
  suppressOccurrences,
} from './schedules';

/**
 * A period lasts from when focus goes on until it is off again, across changes
 * of mode. While focus is off, its times are null.
 *
 * @typedef {object} Focus
 * @property {'off'|'collect_all'|'hide_all'} mode
 * @property {boolean} isScheduled A schedule, not the user, keeps focus on.
 * @property {?number} startedAt When the period began.
 * @property {?number} since When `mode` began.
 * @property {?number} timerStartedAt When `endsAt` was set.
 * @property {?number} endsAt Null if `mode` has no end.
 * @property {?number} durationMinutes The preset that gave `endsAt`, if any.
 * @property {?FocusEnd} chosenEnd What a return to Collect All restores.
 * @property {number} hiddenCount The period's events that are still `hidden`.
 * @property {?number} oldestHiddenAt The lowest `postedAt` among them.
 * @property {number} backfillCount The posts that a backfill has collected
 *   since Hide All began.
 * @property {?FocusSummary} summary The previous period, while focus is off.
 * @property {import('./schedules').Schedule[]} schedules
 */

/** @typedef {{endsAt: ?number, durationMinutes: ?number}} FocusEnd */

/**
 * @typedef {object} FocusSummary
 * @property {number} startedAt
 * @property {number} endedAt
 * @property {number} hiddenCount
 * @property {'due'|'displayed'|'none'} notificationStatus Of the end notification.
 */

export const FOCUS_MODES = ['off', 'collect_all', 'hide_all'];

const HIDE_ALL_DURATION_MINUTES = 60;
const NO_END = { endsAt: null, durationMinutes: null };

/** @type {Focus} */
export const INITIAL_FOCUS = {
  mode: 'off',
  isScheduled: false,
  startedAt: null,
  since: null,
  timerStartedAt: null,
  ...NO_END,
  chosenEnd: null,
  hiddenCount: 0,
  oldestHiddenAt: null,
  backfillCount: 0,
  summary: null,
  schedules: INITIAL_SCHEDULES,
};

/** @returns {FocusEnd} A null `durationMinutes` gives no end. */
export const getEndAfter = (durationMinutes, now) =>
  durationMinutes === null
    ? NO_END
    : { endsAt: now + durationMinutes * MINUTE_MS, durationMinutes };

function endPeriod(focus, endedAt, notificationStatus) {
  const { hiddenCount, schedules } = focus;
  // `endedAt` precedes `focus.startedAt` if the clock moved backwards.
  const startedAt = Math.min(focus.startedAt ?? endedAt, endedAt);
  const summary = { startedAt, endedAt, hiddenCount, notificationStatus };
  return { ...INITIAL_FOCUS, schedules, summary };
}

/** Sets `mode` and `end` from `time` on, and starts a period if focus is off. */
const applyMode = (focus, mode, end, time) => ({
  ...focus,
  ...end,
  mode,
  isScheduled: false,
  startedAt: focus.startedAt ?? time,
  timerStartedAt: time,
  summary: null,
  ...(mode !== focus.mode && { since: time, backfillCount: 0 }),
});

const applySchedule = (focus, { endsAt }, time) => ({
  ...applyMode(focus, 'collect_all', { ...NO_END, endsAt }, time),
  isScheduled: true,
  chosenEnd: null,
});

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
 * @param {Focus} storedFocus
 * @returns {Focus}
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

const suppressSchedules = (focus, now) => ({
  ...focus,
  schedules: suppressOccurrences(focus.schedules, now),
});

function enterHideAll(focus, now) {
  const { endsAt, durationMinutes } = focus;
  const defaultEnd = getEndAfter(HIDE_ALL_DURATION_MINUTES, now);
  const endsSooner = endsAt !== null && endsAt < defaultEnd.endsAt;
  const end = endsSooner ? { endsAt, durationMinutes } : defaultEnd;
  return applyMode(focus, 'hide_all', end, now);
}

function enterCollectAll(focus, now) {
  const period = findPeriodAt(focus.schedules, now);
  if (period && focus.chosenEnd === null) {
    return applySchedule(focus, period, now);
  }
  const chosenEnd = focus.chosenEnd ?? NO_END;
  return { ...applyMode(focus, 'collect_all', chosenEnd, now), chosenEnd };
}

export function changeFocusMode(storedFocus, mode, now) {
  if (!FOCUS_MODES.includes(mode)) {
    throw new RangeError(
      `mode must be one of ${FOCUS_MODES.join(', ')}, received ${mode}`,
    );
  }
  const focus = getEffectiveFocus(storedFocus, now);
  if (mode === focus.mode) {
    return focus;
  }
  if (mode === 'off') {
    return endPeriod(suppressSchedules(focus, now), now, 'none');
  }
  return mode === 'hide_all'
    ? enterHideAll(focus, now)
    : enterCollectAll(focus, now);
}

/**
 * Sets the end of the current mode. Nothing changes if focus is off, or if
 * `end` is the current preset or time.
 *
 * @param {FocusEnd} end
 */
export function changeFocusEnd(storedFocus, end, now) {
  if (end.endsAt !== null && !(end.endsAt > now)) {
    throw new RangeError(
      `endsAt must be null or later than ${now}, received ${end.endsAt}`,
    );
  }
  const focus = getEffectiveFocus(storedFocus, now);
  const isCurrentEnd =
    end.durationMinutes === null
      ? end.endsAt === focus.endsAt
      : end.durationMinutes === focus.durationMinutes;
  if (focus.mode === 'off' || isCurrentEnd) {
    return focus;
  }
  const changed = { ...applyMode(focus, focus.mode, end, now), chosenEnd: end };
  return focus.mode === 'collect_all'
    ? suppressSchedules(changed, now)
    : changed;
}

/** Replaces the schedules. A period that this starts or ends does so at `now`. */
export function changeSchedules(storedFocus, schedules, now) {
  const focus = { ...getEffectiveFocus(storedFocus, now), schedules };
  const period = findPeriodAt(schedules, now);
  if (focus.isScheduled) {
    return period
      ? { ...focus, endsAt: period.endsAt }
      : endPeriod(focus, now, 'none');
  }
  return period && focus.mode === 'off'
    ? applySchedule(focus, period, now)
    : focus;
}
