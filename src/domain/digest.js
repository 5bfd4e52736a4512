import { addDays } from 'date-fns/addDays';
import { differenceInDays } from 'date-fns/differenceInDays';
import { endOfDay } from 'date-fns/endOfDay';
import { isSameDay } from 'date-fns/isSameDay';
import { MINUTES_PER_HOUR } from './durations';
import { formatCount } from './formatCount';
import { getNextLocalTime } from './localTime';

/**
 * Android fires the daily trigger without running JavaScript, so whether it has
 * fired is derived from what was scheduled.
 *
 * @typedef {object} DigestStatus
 * @property {?number} dueAt The next digest's time; null while the digest is off.
 * @property {boolean} isScheduled A trigger is set for `dueAt`.
 * @property {?number} firedAt The last digest's time, as of the last sync.
 */

export const DIGEST_ID = 'digest';

/** @type {DigestStatus} */
export const INITIAL_DIGEST_STATUS = {
  dueAt: null,
  isScheduled: false,
  firedAt: null,
};

/** Returns the time of the last digest at or before `now`, or null. */
export const getLastDigestTime = ({ dueAt, isScheduled, firedAt }, now) =>
  isScheduled && dueAt <= now
    ? addDays(dueAt, differenceInDays(now, dueAt)).getTime()
    : firedAt;

/** Returns the first `digestTime` after `now` that is not on the day of `firedAt`. */
export function getNextDigestTime(digestTime, firedAt, now) {
  const [hours, minutes] = digestTime.split(':').map(Number);
  const hasFiredToday = firedAt !== null && isSameDay(firedAt, now);
  return getNextLocalTime(
    hours * MINUTES_PER_HOUR + minutes,
    hasFiredToday ? endOfDay(now).getTime() : now,
  );
}

export const buildDigest = unreadCount => ({
  id: DIGEST_ID,
  title: 'Your daily digest',
  body: `${formatCount(unreadCount, 'unread notification')} in your inbox`,
  url: 'afterbell://inbox',
});
