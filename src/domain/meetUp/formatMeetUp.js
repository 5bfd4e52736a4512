import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfDay } from 'date-fns/startOfDay';
import { joinParts } from '../formatList';
import { formatClockTime, formatLongDate } from '../formatTime';
import { buildSharedMapUrl } from '../places/mapLinks';
import { getMeetUpStatus } from './groupMeetUps';
import { getPlace } from './meetUpPlace';

const RELATIVE_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const formatDateWithYear = time => format(time, 'EEEE d MMMM yyyy');

/** Returns "Now", "Tomorrow", "in 9 days" or "2 months ago". */
export const formatRelativeDay = (meetUp, now) =>
  getMeetUpStatus(meetUp, now) === 'now'
    ? 'Now'
    : RELATIVE_DAYS[differenceInCalendarDays(meetUp.startsAt, now)] ??
      formatDistanceStrict(startOfDay(meetUp.startsAt), startOfDay(now), {
        addSuffix: true,
      });

export const formatStartDate = (startsAt, now) =>
  isSameYear(startsAt, now)
    ? formatLongDate(startsAt)
    : formatDateWithYear(startsAt);

/** The time, with the month and the year where they differ from those of `now`. */
export function formatShortStart(startsAt, now, is24Hour) {
  const time = formatClockTime(startsAt, is24Hour);
  const pattern = isSameYear(startsAt, now) ? 'd MMM' : 'd MMM yyyy';
  return isSameMonth(startsAt, now)
    ? time
    : `${format(startsAt, pattern)}, ${time}`;
}

/**
 * The date is absolute, because the recipient may read it on another day.
 * `parsePlaceQuery` relies on the labels to read the place back.
 */
export function formatMeetUpText(meetUp, is24Hour) {
  const { title, startsAt, placeName, friends, note } = meetUp;
  const time = formatClockTime(startsAt, is24Hour);
  const lines = [
    title,
    `When: ${formatDateWithYear(startsAt)}, ${time}`,
    `Where: ${placeName}`,
    friends.length > 0 && `Who: ${friends.join(', ')}`,
    note && `Note: ${note}`,
    buildSharedMapUrl(getPlace(meetUp)),
  ];
  return joinParts(lines, '\n');
}

export const formatLocationText = point =>
  `I am here now:\n${buildSharedMapUrl(point)}`;
