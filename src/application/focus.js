import { getEffectiveFocus, getEndAfter } from '../domain/focus';
import {
  buildIndicator,
  INDICATOR_ID,
  STOP_FOCUS_ACTION,
} from '../domain/ownNotifications';
import {
  focusChecked,
  focusEndChanged,
  focusModeChanged,
} from '../store/focusSlice';
import { focusFirstUsed } from '../store/settingsSlice';
import { backfillNotifications } from './capture/backfillNotifications';
import { commitState } from './commitState';
import { requestPermission } from './permissions';

const requestIndicatorPermission = () => async (dispatch, getState) => {
  if (!getState().settings.hasUsedFocus) {
    dispatch(focusFirstUsed());
    await dispatch(requestPermission('notifications'));
  }
};

export const setFocusMode =
  mode =>
  async (dispatch, getState, { clock }) => {
    dispatch(focusModeChanged({ mode, now: clock.getTime() }));
    if (mode !== 'off') {
      await Promise.all([
        dispatch(backfillNotifications()),
        dispatch(requestIndicatorPermission()),
      ]);
    }
    await dispatch(commitState());
  };

/** A null `durationMinutes` removes the end. */
export const setFocusDuration =
  durationMinutes =>
  (dispatch, getState, { clock }) => {
    const now = clock.getTime();
    dispatch(focusEndChanged({ end: getEndAfter(durationMinutes, now), now }));
  };

/** Stores the start or end of a timer or schedule, which `startEffects` observes. */
export const checkFocus =
  () =>
  (dispatch, getState, { clock }) => {
    const now = clock.getTime();
    const { focus } = getState();
    if (getEffectiveFocus(focus, now) !== focus) {
      dispatch(focusChecked({ now }));
    }
  };

export const handleNotificationAction = actionId => async dispatch => {
  if (actionId === STOP_FOCUS_ACTION.id) {
    await dispatch(setFocusMode('off'));
  }
};

/** The system removes the indicator when the timer ends, so no alarm is set. */
export const syncIndicator =
  () =>
  (dispatch, getState, { clock, localNotifications }) => {
    const now = clock.getTime();
    const { focus: storedFocus, device } = getState();
    const focus = getEffectiveFocus(storedFocus, now);
    if (focus.mode === 'off') {
      return localNotifications.dismiss(INDICATOR_ID);
    }
    if (device.permissions.notifications === 'granted') {
      return localNotifications.displayOngoing(buildIndicator(focus), {
        action: STOP_FOCUS_ACTION,
        timeoutMs: focus.endsAt === null ? null : focus.endsAt - now,
      });
    }
  };
