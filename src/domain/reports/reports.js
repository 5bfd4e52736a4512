import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';

/** Returns the last `dayCount` local calendar days; `end` is exclusive. */
export const getReportRange = (dayCount, now) => ({
  start: startOfDay(addDays(now, 1 - dayCount)).getTime(),
  end: startOfDay(addDays(now, 1)).getTime(),
});

/** Returns how many of the last `dayCount` days are on or after `startedAt`'s. */
export const countRecordedDays = (dayCount, startedAt, now) =>
  Math.min(
    dayCount,
    Math.max(differenceInCalendarDays(now, startedAt ?? now), 0) + 1,
  );

export const ACTIONS = ['collected', 'hidden', 'allowed'];

const sumField = (apps, field) =>
  apps.reduce((sum, app) => sum + app[field], 0);

/** Returns each `AppTally` with its `appId` and `count`, highest count first. */
const rankApps = talliesByAppId =>
  Array.from(talliesByAppId, ([appId, tally]) => ({
    ...tally,
    appId,
    count: tally.collected + tally.hidden + tally.allowed,
  }))
    .filter(app => app.count > 0)
    .sort((a, b) => b.count - a.count || (a.appId < b.appId ? -1 : 1));

/** Returns the period `dayCount` days earlier, up to the same time of day. */
export function getPreviousRange(dayCount, now) {
  const previousNow = addDays(now, -dayCount).getTime();
  return { ...getReportRange(dayCount, previousNow), end: previousNow + 1 };
}

/** `previousTotal` is null if the history starts after the previous period does. */
export function buildReport({ countsByHour, talliesByAppId }, previousTotal) {
  const apps = rankApps(talliesByAppId);
  const total = sumField(apps, 'count');
  return {
    total,
    previousTotal,
    countsByAction: Object.fromEntries(
      ACTIONS.map(action => [action, sumField(apps, action)]),
    ),
    countsByHour: [...countsByHour],
    busiestHour:
      total === 0 ? null : countsByHour.indexOf(Math.max(...countsByHour)),
    apps,
  };
}

/**
 * Returns the change in whole percent, which is -100 only for a `total` of 0.
 * Returns null if `previousTotal` is null or 0.
 */
export function getChangePercent({ total, previousTotal }) {
  if (!previousTotal) {
    return null;
  }
  const percent = Math.round((100 * total) / previousTotal);
  return (total > 0 ? Math.max(percent, 1) : 0) - 100;
}
