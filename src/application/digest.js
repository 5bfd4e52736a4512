import {
  buildDigest,
  DIGEST_ID,
  getLastDigestTime,
  getNextDigestTime,
} from '../domain/digest';
import { selectDigestCount } from '../store/selectors/digest';
import { digestStatusChanged, digestToggled } from '../store/settingsSlice';
import { commitState } from './commitState';
import { requestPermission } from './permissions';

/** `syncDigest` runs when the result of one of these changes. */
export const DIGEST_SELECTORS = [
  state => selectDigestCount(state, state.settings.digestStatus.dueAt),
  state => selectDigestCount(state, state.settings.digestStatus.firedAt),
  state => state.settings.digestEnabled,
  state => state.settings.digestTime,
];

/**
 * Stores the choice even if the notification permission is refused, so that the
 * digest starts as soon as the permission is granted.
 */
export const setDigestEnabled = isEnabled => async dispatch => {
  dispatch(digestToggled(isEnabled));
  if (isEnabled) {
    await dispatch(requestPermission('notifications'));
  }
};

/** Stores and returns the `DigestStatus` at `now`. */
const updateDigestStatus = now => (dispatch, getState) => {
  const { digestEnabled, digestStatus, digestTime } = getState().settings;
  const firedAt = getLastDigestTime(digestStatus, now);
  const dueAt = digestEnabled
    ? getNextDigestTime(digestTime, firedAt, now)
    : null;
  const isScheduled = selectDigestCount(getState(), dueAt) > 0;
  const status = { dueAt, isScheduled, firedAt };
  if (Object.keys(status).some(key => status[key] !== digestStatus[key])) {
    dispatch(digestStatusChanged(status));
    // Not awaited: a stalled save must not delay the trigger.
    dispatch(commitState());
  }
  return status;
};

/** Updates or removes the displayed digest. With `isLate`, displays it first. */
async function updateDisplayedDigest(localNotifications, unreadCount, isLate) {
  if (unreadCount === 0) {
    await localNotifications.dismiss(DIGEST_ID);
  } else if (isLate || (await localNotifications.isDisplayed(DIGEST_ID))) {
    await localNotifications.displayNotification(buildDigest(unreadCount), {
      isSilent: !isLate,
    });
  }
}

/** A trigger displays stored text, so it is replaced whenever its count changes. */
export const syncDigest =
  () =>
  async (dispatch, getState, { clock, localNotifications }) => {
    const scheduledAt = await localNotifications.getScheduledTime(DIGEST_ID);
    const now = clock.getTime();
    const { dueAt, firedAt } = dispatch(updateDigestStatus(now));
    const dueCount = selectDigestCount(getState(), dueAt);
    // Replacing a trigger whose alarm is late would skip that day's digest.
    const isLate = scheduledAt !== null && scheduledAt <= now;
    await updateDisplayedDigest(
      localNotifications,
      selectDigestCount(getState(), firedAt ?? dueAt),
      isLate,
    );
    await (dueCount === 0
      ? localNotifications.cancelScheduled(DIGEST_ID)
      : localNotifications.scheduleDaily(buildDigest(dueCount), dueAt));
  };
