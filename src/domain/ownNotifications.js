import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { formatCount } from './formatCount';
import { formatClockTime } from './formatTime';

export const DIGEST_ID = 'digest';
export const INDICATOR_ID = 'focus';
export const STOP_FOCUS_ACTION = { id: 'stop', label: 'Stop' };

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

export function buildIndicator({ mode, endsAt }) {
  const isHiding = mode === 'hide_all';
  const end = endsAt === null ? 'you stop it' : formatClockTime(endsAt);
  const effect = isHiding
    ? 'Hidden notifications are not kept.'
    : 'Notifications wait in your inbox.';
  return {
    id: INDICATOR_ID,
    title: isHiding ? 'Hide All is on' : 'Collect All is on',
    body: `Until ${end}. ${effect}`,
    url: 'afterbell://home',
  };
}
