import { getEffectiveFocus } from './effectiveFocus';
import {
  applyMode,
  applySchedule,
  endPeriod,
  FOCUS_MODES,
  getEndAfter,
  NO_END,
} from './focusState';
import { findPeriodAt, suppressOccurrences } from './schedules';

const HIDE_ALL_DURATION_MINUTES = 60;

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
 * @param {import('./focusState').FocusEnd} end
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
