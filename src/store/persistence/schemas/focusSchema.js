import {
  DAYS_PER_WEEK,
  MINUTE_MS,
  MINUTES_PER_DAY,
} from '../../../domain/durations';
import { FOCUS_MODES, INITIAL_FOCUS } from '../../../domain/focus/focusState';
import { isListOf, isNumber, isOptionalNumber, isString } from './validators';

const isIndexBelow = (value, limit) =>
  Number.isInteger(value) && value >= 0 && value < limit;

const isSchedule = schedule =>
  isString(schedule?.id) &&
  isString(schedule.name) &&
  isListOf(schedule.days, day => isIndexBelow(day, DAYS_PER_WEEK)) &&
  isIndexBelow(schedule.startMinute, MINUTES_PER_DAY) &&
  isIndexBelow(schedule.endMinute, MINUTES_PER_DAY) &&
  isOptionalNumber(schedule.suppressedDay);

const isEnd = end =>
  isOptionalNumber(end?.endsAt) && isOptionalNumber(end.durationMinutes);

const isSummary = summary =>
  [summary?.startedAt, summary?.endedAt, summary?.hiddenCount].every(isNumber);

function migrateVersion1(focus) {
  const { mode, since, startedAt, endsAt, hiddenCount, summary } = focus;
  // Version 1 kept `durationMinutes` for the next period.
  const durationMinutes = endsAt === null ? null : focus.durationMinutes;
  const end = { endsAt, durationMinutes };
  return {
    ...INITIAL_FOCUS,
    ...end,
    mode,
    since,
    startedAt,
    hiddenCount,
    timerStartedAt:
      endsAt === null ? since : endsAt - durationMinutes * MINUTE_MS,
    chosenEnd: mode === 'off' ? null : end,
    summary: summary && {
      startedAt: summary.startedAt,
      endedAt: summary.endedAt,
      hiddenCount: summary.hiddenCount,
      notificationStatus: 'none',
    },
  };
}

export const focusSchema = {
  isValid: focus =>
    isEnd(focus) &&
    FOCUS_MODES.includes(focus.mode) &&
    [focus.hiddenCount, focus.backfillCount].every(isNumber) &&
    [
      focus.since,
      focus.startedAt,
      focus.timerStartedAt,
      focus.oldestHiddenAt,
    ].every(isOptionalNumber) &&
    (focus.chosenEnd === null || isEnd(focus.chosenEnd)) &&
    (focus.summary === null || isSummary(focus.summary)) &&
    isListOf(focus.schedules, isSchedule),
  migrateVersion1,
};

/** Returns the `focus` to load when the rules or the allowlist are corrupt. */
export const switchFocusOff = ({ schedules }) => ({
  ...INITIAL_FOCUS,
  schedules,
});
