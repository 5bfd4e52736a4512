import { STOP_FOCUS_ACTION } from '../domain/focus/focusNotifications';
import { getEndAfter } from '../domain/focus/focusState';
import { getNextLocalTime } from '../domain/localTime';
import {
  focusChecked,
  focusEndChanged,
  focusModeChanged,
} from '../store/focusSlice';
import { selectEffectiveFocus } from '../store/selectors/focus';
import { focusFirstUsed } from '../store/settingsSlice';
import { backfillNotifications } from './capture/backfillNotifications';
import { commitState } from './commitState';
import { dispatchAndLogFailure } from './logFailure';
import { requestPermission } from './permissions';

/** Prompts once for the permission that the indicator and end notification need. */
export const requestFocusPermission =
  () =>
  async (dispatch, getState, { appState }) => {
    if (getState().settings.hasUsedFocus) {
      return;
    }
    // The prompt needs an activity. After a tile press, Home offers it instead.
    if (appState.isForeground()) {
      await dispatchAndLogFailure(
        dispatch,
        'requestPermission',
        requestPermission('notifications'),
      );
    }
    dispatch(focusFirstUsed());
  };

export const setFocusMode =
  mode =>
  async (dispatch, getState, { clock }) => {
    dispatch(focusModeChanged({ mode, now: clock.getTime() }));
    if (mode !== 'off') {
      await Promise.all([
        dispatch(backfillNotifications()),
        dispatch(requestFocusPermission()),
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

/** Ends the current mode when the local clock next reads `minuteOfDay`. */
export const setFocusEndTime =
  minuteOfDay =>
  (dispatch, getState, { clock }) => {
    const now = clock.getTime();
    const endsAt = getNextLocalTime(minuteOfDay, now);
    dispatch(focusEndChanged({ end: { endsAt, durationMinutes: null }, now }));
  };

/** Stores the start or end of a timer or schedule, which `startEffects` observes. */
export const checkFocus =
  () =>
  (dispatch, getState, { clock }) => {
    const now = clock.getTime();
    const state = getState();
    if (selectEffectiveFocus(state, now) !== state.focus) {
      dispatch(focusChecked({ now }));
    }
  };

/** `isActive` is what the tile displayed, which is stale if an alarm is late. */
export const handleTilePress =
  ({ isActive }) =>
  async (dispatch, getState) => {
    if (getState().settings.hasCompletedOnboarding) {
      await dispatch(setFocusMode(isActive ? 'off' : 'collect_all'));
    }
  };

export const handleNotificationAction = actionId => async dispatch => {
  if (actionId === STOP_FOCUS_ACTION.id) {
    await dispatch(setFocusMode('off'));
  }
};
