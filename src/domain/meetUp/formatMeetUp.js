import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { formatClockTime } from '../formatTime';
import { buildSharedMapUrl } from '../places/mapLinks';

const FULL_PATTERN = 'EEEE d MMMM yyyy, HH:mm';
const RELATIVE_DAYS = { '-1': 'Yesterday, ', 0: 'Today, ', 1: 'Tomorrow, ' };

export function formatStart(startsAt, now) {
  const prefix = RELATIVE_DAYS[differenceInCalendarDays(startsAt, now)] ?? '';
  const pattern = isSameYear(startsAt, now)
    ? 'EEEE d MMMM, HH:mm'
    : FULL_PATTERN;
  return prefix + format(startsAt, pattern);
}

/** Adds to the time what a weekday and a day of the month leave open. */
export function formatShortStart(startsAt, now) {
  if (isSameMonth(startsAt, now)) {
    return formatClockTime(startsAt);
  }
  return format(
    startsAt,
    isSameYear(startsAt, now) ? 'd MMM, HH:mm' : 'd MMM yyyy, HH:mm',
  );
}

export const summarizeFriends = friends =>
  friends.length > 2
    ? `${friends[0]}, ${friends[1]} and ${friends.length - 2} more`
    : friends.join(' and ');

/** The date is absolute, because the recipient may read it on another day. */
export const formatPlanText = meetUp =>
  [
    meetUp.title,
    `When: ${format(meetUp.startsAt, FULL_PATTERN)}`,
    `Where: ${meetUp.placeName}`,
    meetUp.friends.length > 0 && `Who: ${meetUp.friends.join(', ')}`,
    meetUp.note,
    buildSharedMapUrl(meetUp),
  ]
    .filter(Boolean)
    .join('\n');

export const formatLocationText = point =>
  `I am here now:\n${buildSharedMapUrl(point)}`;
