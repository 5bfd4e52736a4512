import { MINUTE_MS } from '../durations';
import { INITIAL_SCHEDULES } from './schedules';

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

/** @type {FocusEnd} */
export const NO_END = { endsAt: null, durationMinutes: null };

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

export function endPeriod(focus, endedAt, notificationStatus) {
  const { hiddenCount, schedules } = focus;
  // `endedAt` precedes `focus.startedAt` if the clock moved backwards.
  const startedAt = Math.min(focus.startedAt ?? endedAt, endedAt);
  const summary = { startedAt, endedAt, hiddenCount, notificationStatus };
  return { ...INITIAL_FOCUS, schedules, summary };
}

/** Sets `mode` and `end` from `time` on, and starts a period if focus is off. */
export const applyMode = (focus, mode, end, time) => ({
  ...focus,
  ...end,
  mode,
  isScheduled: false,
  startedAt: focus.startedAt ?? time,
  timerStartedAt: time,
  summary: null,
  ...(mode !== focus.mode && { since: time, backfillCount: 0 }),
});

export const applySchedule = (focus, { endsAt }, time) => ({
  ...applyMode(focus, 'collect_all', { ...NO_END, endsAt }, time),
  isScheduled: true,
  chosenEnd: null,
});
