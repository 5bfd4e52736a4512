import { FOCUS_MODES, INITIAL_FOCUS } from '../../../domain/focus';
import { isNumber, isOptionalNumber } from './validators';

const hasFocusCounts = value =>
  isNumber(value?.collectedCount) && isNumber(value.hiddenCount);

export const focusSchema = {
  isValid: focus =>
    hasFocusCounts(focus) &&
    FOCUS_MODES.includes(focus.mode) &&
    [focus.since, focus.startedAt, focus.endsAt, focus.durationMinutes].every(
      isOptionalNumber,
    ) &&
    (focus.summary === null || hasFocusCounts(focus.summary)),
};

/** Returns the `focus` to load when the rules or the allowlist are corrupt. */
export const switchFocusOff = focus => ({ ...focus, ...INITIAL_FOCUS });
