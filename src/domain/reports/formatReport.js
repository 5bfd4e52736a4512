import { formatCount, formatNumber } from '../formatCount';
import { formatTimeOfDay } from '../formatTime';
import { HOURS_PER_DAY } from './eventTally';
import { ACTIONS } from './reports';

/** Returns "15 notifications: 12 collected, 3 allowed" for an app of a report. */
export function formatAppCounts(app) {
  const actionCounts = ACTIONS.filter(action => app[action] > 0).map(
    action => `${formatNumber(app[action])} ${action}`,
  );
  return `${formatCount(app.count, 'notification')}: ${actionCounts.join(
    ', ',
  )}`;
}

/** Formats the result of `getChangePercent`. */
export const formatChange = percent =>
  percent === 0
    ? 'About the same'
    : `${formatNumber(Math.abs(percent))}% ${percent < 0 ? 'fewer' : 'more'}`;

const formatHour = (hour, is24Hour) =>
  formatTimeOfDay(hour % HOURS_PER_DAY, 0, is24Hour);

/** `formatHourRange(17, true)` is "17:00 to 18:00". */
export const formatHourRange = (hour, is24Hour) =>
  `${formatHour(hour, is24Hour)} to ${formatHour(hour + 1, is24Hour)}`;

/** Returns "3 at 09:00, 1 at 17:00", without the hours whose count is 0. */
export const formatHourCounts = (countsByHour, is24Hour) =>
  countsByHour
    .flatMap((count, hour) =>
      count > 0 ? `${count} at ${formatHour(hour, is24Hour)}` : [],
    )
    .join(', ');

export const formatPeriod = dayCount =>
  dayCount === 1 ? 'today' : `in ${dayCount} days`;
