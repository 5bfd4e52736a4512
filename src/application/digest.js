import {
  buildDigest,
  DIGEST_ID,
  getLastDigestTime,
  getNextDigestTime,
} from '../domain/digest';
import { selectDigestCounts } from '../store/selectors/digest';
import { digestStatusChanged, digestToggled } from '../store/settingsSlice';
import { commitState } from './commitState';
import { requestPermission } from './permissions';

/** `syncDigest` runs when the result of one of these changes. */
export const DIGEST_SELECTORS = [
  state => selectDigestCounts(state).join(),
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
  const [, dueCount] = selectDigestCounts(getState(), { firedAt, dueAt });
  const status = { dueAt, isScheduled: dueCount > 0, firedAt };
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
    const { dueAt } = dispatch(updateDigestStatus(now));
    const [lastCount, dueCount, followingCount] = selectDigestCounts(
      getState(),
    );
    // Replacing a trigger whose alarm is late would skip that day's digest.
    const isLate = scheduledAt !== null && scheduledAt <= now;
    await updateDisplayedDigest(localNotifications, lastCount, isLate);
    if (dueCount > 0 && dueAt <= clock.getTime()) {
      // `dueAt` passed during that call, and `scheduleDaily` rejects a past time.
      await dispatch(syncDigest());
      return;
    }
    await (dueCount === 0
      ? localNotifications.cancelScheduled(DIGEST_ID)
      : localNotifications.scheduleDaily(buildDigest(dueCount), dueAt, {
          // A repeat would display dueCount after some of its rows have expired.
          isRepeating: followingCount === dueCount,
        }));
  };
