import {
  buildDigest,
  DIGEST_ID,
  getNextDigestTime,
} from '../domain/ownNotifications';
import { selectUnreadCount } from '../store/selectors/inbox';
import { digestToggled } from '../store/settingsSlice';
import { requestPermission } from './permissions';

/** The count that the digest announces; 0 means that none is scheduled. */
export const selectDigestCount = state =>
  state.settings.digestEnabled ? selectUnreadCount(state) : 0;

/** `syncDigest` runs when the result of one of these changes. */
export const DIGEST_SELECTORS = [
  selectDigestCount,
  state => state.settings.digestTime,
];

/** Resolves to whether the digest is on, which needs the notification permission. */
export const setDigestEnabled = isRequested => async dispatch => {
  const isEnabled =
    isRequested &&
    (await dispatch(requestPermission('notifications'))) === 'granted';
  dispatch(digestToggled(isEnabled));
  return isEnabled;
};

/** A trigger displays stored text, so it is replaced whenever that text changes. */
export const syncDigest =
  () =>
  async (dispatch, getState, { clock, localNotifications }) => {
    const unreadCount = selectDigestCount(getState());
    if (unreadCount === 0) {
      await localNotifications.cancelScheduled(DIGEST_ID);
      await localNotifications.dismiss(DIGEST_ID);
      return;
    }
    const digest = buildDigest(unreadCount);
    const scheduledAt = await localNotifications.getScheduledTime(DIGEST_ID);
    // Replacing a trigger whose alarm is late would skip that day's digest.
    if (scheduledAt !== null && scheduledAt <= clock.getTime()) {
      await localNotifications.displayNotification(digest);
    }
    await localNotifications.scheduleDaily(
      digest,
      getNextDigestTime(getState().settings.digestTime, clock.getTime()),
    );
  };
