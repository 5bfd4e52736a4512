import { DAY_MS } from '../domain/durations';
import {
  getModeEndTime,
  getNextChangeTime,
} from '../domain/focus/effectiveFocus';
import {
  buildEndNotification,
  buildIndicator,
  buildTileState,
  END_NOTIFICATION_ID,
  INDICATOR_ID,
  STOP_FOCUS_ACTION,
} from '../domain/focus/focusNotifications';
import { getLocalTime } from '../domain/localTime';
import { endNotificationChanged } from '../store/focusSlice';
import {
  selectCaptureError,
  selectEffectiveFocus,
} from '../store/selectors/focus';
import { selectUnreadApps, selectUnreadCount } from '../store/selectors/inbox';
import { commitState } from './commitState';
import { checkFocus } from './focus';

// An update without a timeout can keep the previous one, so an indicator with
// no end gets this timeout, and the daily job renews it.
const NO_END_TIMEOUT_MS = 7 * DAY_MS;

const selectEndStatus = state =>
  state.focus.summary?.notificationStatus ?? 'none';

const readFocusStatus =
  () =>
  async (dispatch, getState, { clock, listener }) => {
    const { device, focus } = getState();
    // A headless start does not store the status, whose read can take 4 s.
    const accessStatus =
      device.accessStatus ??
      (focus.mode === 'off' ? null : await listener.getAccessStatus());
    const now = clock.getTime();
    return {
      focus: selectEffectiveFocus(getState(), now),
      hasCompletedOnboarding: getState().settings.hasCompletedOnboarding,
      captureError: selectCaptureError(getState(), accessStatus),
      now,
      is24Hour: clock.is24Hour(),
    };
  };

/** Skips an unchanged, displayed indicator: an update reorders the shade. */
const syncIndicator =
  lastIndicator =>
  async (dispatch, getState, { localNotifications }) => {
    const isDisplayed = await localNotifications.isDisplayed(INDICATOR_ID);
    const status = await dispatch(readFocusStatus());
    const { focus, now } = status;
    if (focus.mode === 'off') {
      lastIndicator.json = null;
      await localNotifications.dismiss(INDICATOR_ID);
      return;
    }
    const indicator = buildIndicator(status);
    const expiresAt =
      getModeEndTime(focus) ?? getLocalTime(now, 0) + NO_END_TIMEOUT_MS;
    const json = JSON.stringify([indicator, expiresAt]);
    if (!isDisplayed || json !== lastIndicator.json) {
      await localNotifications.displayOngoing(indicator, {
        action: STOP_FOCUS_ACTION,
        timeoutMs: expiresAt - now,
      });
      lastIndicator.json = json;
    }
  };

const syncTile =
  () =>
  async (dispatch, getState, { tile }) =>
    tile.setState(buildTileState(await dispatch(readFocusStatus())));

const syncAlarm =
  () =>
  (dispatch, getState, { alarm, clock }) => {
    const now = clock.getTime();
    dispatch(checkFocus());
    const time = getNextChangeTime(getState().focus, now);
    return time === null ? alarm.cancelAlarm() : alarm.setAlarm(time);
  };

/**
 * Alerts once when a timer or schedule has ended with unread rows. While it is
 * displayed, its count is updated silently, and it is removed at 0 or when
 * focus goes on again.
 */
const syncEndNotification =
  () =>
  async (dispatch, getState, { localNotifications }) => {
    const isDisplayed =
      selectEndStatus(getState()) === 'displayed' &&
      (await localNotifications.isDisplayed(END_NOTIFICATION_ID));
    const state = getState();
    const status = selectEndStatus(state);
    if (status === 'displayed' && !isDisplayed) {
      return;
    }
    const unreadCount = status === 'none' ? 0 : selectUnreadCount(state);
    if (unreadCount === 0) {
      await localNotifications.dismiss(END_NOTIFICATION_ID);
    } else {
      await localNotifications.displayNotification(
        buildEndNotification({
          unreadCount,
          unreadApps: selectUnreadApps(state),
          hiddenCount: state.focus.summary.hiddenCount,
        }),
        { isSilent: isDisplayed },
      );
    }
    if (status !== 'none') {
      dispatch(
        endNotificationChanged({
          endedAt: state.focus.summary.endedAt,
          status: unreadCount === 0 ? 'none' : 'displayed',
        }),
      );
      await dispatch(commitState());
    }
  };

const ALARM_SELECTORS = [
  state => state.focus.mode,
  state => state.focus.endsAt,
  state => state.focus.schedules,
];

const STATUS_SELECTORS = [
  ...ALARM_SELECTORS,
  state => state.device.accessStatus,
  selectCaptureError,
];

/** @returns {import('./startEffects').SystemSync[]} */
export function createFocusSyncs() {
  const lastIndicator = { json: null };
  return [
    {
      operation: 'syncAlarm',
      createThunk: syncAlarm,
      selectors: ALARM_SELECTORS,
    },
    {
      operation: 'syncIndicator',
      createThunk: () => syncIndicator(lastIndicator),
      // Android drops a notification that is posted without the permission.
      selectors: [
        ...STATUS_SELECTORS,
        state => state.device.permissions.notifications,
      ],
    },
    {
      operation: 'syncTile',
      createThunk: syncTile,
      selectors: [
        ...STATUS_SELECTORS,
        state => state.settings.hasCompletedOnboarding,
      ],
    },
    {
      operation: 'syncEndNotification',
      createThunk: syncEndNotification,
      // `selectUnreadCount` here would build the inbox index at every start.
      selectors: [
        state => state.focus.summary?.endedAt,
        state => selectEndStatus(state) !== 'none' && state.notifications,
      ],
    },
  ];
}
