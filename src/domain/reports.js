import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { countEvents, getTimeRange, tallyChunks } from './eventTally';

/** Returns the last `dayCount` local calendar days; `end` is exclusive. */
export const getReportRange = (dayCount, now) => ({
  start: startOfDay(addDays(now, 1 - dayCount)).getTime(),
  end: startOfDay(addDays(now, 1)).getTime(),
});

export const ACTIONS = ['collected', 'hidden', 'allowed'];

const sumField = (apps, field) =>
  apps.reduce((sum, app) => sum + app[field], 0);

/** Returns each `AppTally` with its `appId` and `count`, highest count first. */
const rankApps = talliesByAppId =>
  Array.from(talliesByAppId, ([appId, tally]) => ({
    ...tally,
    appId,
    count: tally.collected + tally.hidden + tally.allowed,
  })).sort((a, b) => b.count - a.count || (a.appId < b.appId ? -1 : 1));

/**
 * Counts the events of the period `dayCount` days earlier, up to the same time of
 * day. Returns null if the event history starts after that period does.
 */
function countPreviousPeriod(eventChunks, historyStartedAt, dayCount, now) {
  const previousNow = addDays(now, -dayCount).getTime();
  const { start } = getReportRange(dayCount, previousNow);
  const oldestEventAt = getTimeRange(eventChunks[0]).min;
  return Math.max(historyStartedAt ?? Infinity, oldestEventAt) <= start
    ? countEvents(eventChunks, { start, end: previousNow + 1 })
    : null;
}

/** `eventChunks` is a non-empty array of immutable arrays of events. */
export function buildReport(eventChunks, historyStartedAt, dayCount, now) {
  const { countsByHour, talliesByAppId } = tallyChunks(
    eventChunks,
    getReportRange(dayCount, now),
  );
  const apps = rankApps(talliesByAppId);
  const total = sumField(apps, 'count');
  return {
    total,
    previousTotal: countPreviousPeriod(
      eventChunks,
      historyStartedAt,
      dayCount,
      now,
    ),
    countsByAction: Object.fromEntries(
      ACTIONS.map(action => [action, sumField(apps, action)]),
    ),
    countsByHour,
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
