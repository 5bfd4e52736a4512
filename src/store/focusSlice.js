import { createAction } from '@reduxjs/toolkit';
import {
  changeFocusDuration,
  changeFocusMode,
  countFocusEvents,
  getEffectiveFocus,
  INITIAL_FOCUS,
} from '../domain/focus';
import { createPlainReducer } from './createPlainReducer';
import { postCaptured } from './sharedActions';

/** `{mode, now}` */
export const focusModeChanged = createAction('focus/modeChanged');
/** `{durationMinutes, now}` */
export const focusDurationChanged = createAction('focus/durationChanged');
/** `{now}` */
export const focusSummaryDismissed = createAction('focus/summaryDismissed');
/** `{now}`. Stores an ended timer, so that a clock set back cannot resume it. */
export const focusChecked = createAction('focus/checked');

export default createPlainReducer(() => INITIAL_FOCUS, {
  [focusModeChanged.type]: (focus, { mode, now }) =>
    changeFocusMode(focus, mode, now),

  [focusDurationChanged.type]: (focus, { durationMinutes, now }) =>
    changeFocusDuration(focus, durationMinutes, now),

  [focusSummaryDismissed.type]: (focus, { now }) => ({
    ...getEffectiveFocus(focus, now),
    summary: null,
  }),

  [focusChecked.type]: (focus, { now }) => getEffectiveFocus(focus, now),

  [postCaptured.type]: (focus, { action, newEvents, eventChanges, now }) =>
    countFocusEvents(
      focus,
      action,
      newEvents.length +
        eventChanges.filter(
          ({ previous, event }) => previous.action !== event.action,
        ).length,
      now,
    ),
});
