import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { formatCount } from './formatCount';

export const DIGEST_ID = 'digest';

/** Returns the first time after `now` when the local clock reads `digestTime`. */
export function getNextDigestTime(digestTime, now) {
  const [hours, minutes] = digestTime.split(':').map(Number);
  const getTimeOn = day =>
    set(day, { hours, minutes, seconds: 0, milliseconds: 0 }).getTime();
  const timeToday = getTimeOn(now);
  return timeToday > now ? timeToday : getTimeOn(addDays(now, 1));
}

export const buildDigest = unreadCount => ({
  id: DIGEST_ID,
  title: 'Your daily digest',
  body: `${formatCount(unreadCount, 'unread notification')} in your inbox`,
  url: 'afterbell://inbox',
});
