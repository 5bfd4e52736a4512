import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { countEvents, getTimeRange, tallyChunks } from './eventTally';

/** Returns the last `dayCount` local calendar days; `end` is exclusive. */
export const getReportRange = (dayCount, now) => ({
  start: startOfDay(addDays(now, 1 - dayCount)).getTime(),
  end: startOfDay(addDays(now, 1)).getTime(),
});

/** Returns `[{packageName, count}]`, highest count first. */
const rankApps = countsByPackage =>
  Array.from(countsByPackage, ([packageName, count]) => ({
    packageName,
    count,
  })).sort(
    (a, b) => b.count - a.count || (a.packageName < b.packageName ? -1 : 1),
  );

/**
 * Counts the span `dayCount` days earlier, up to the same time of day, so that
 * an unfinished day is not compared with a whole one. Returns null unless
 * history covers that span.
 */
function countPreviousSpan(eventChunks, historyStartedAt, dayCount, now) {
  const previousNow = addDays(now, -dayCount).getTime();
  const { start } = getReportRange(dayCount, previousNow);
  const oldestEventAt = getTimeRange(eventChunks[0]).min;
  return Math.max(historyStartedAt ?? Infinity, oldestEventAt) <= start
    ? countEvents(eventChunks, { start, end: previousNow + 1 })
    : null;
}

/** `eventChunks` is a non-empty array of immutable arrays of events. */
export function buildReport(eventChunks, historyStartedAt, dayCount, now) {
  const tally = tallyChunks(eventChunks, getReportRange(dayCount, now));
  const { total, countsByAction, countsByHour } = tally;
  return {
    total,
    previousTotal: countPreviousSpan(
      eventChunks,
      historyStartedAt,
      dayCount,
      now,
    ),
    countsByAction,
    countsByHour,
    busiestHour:
      total === 0 ? null : countsByHour.indexOf(Math.max(...countsByHour)),
    apps: rankApps(tally.countsByPackage),
  };
}

/** Returns the change in whole percent, or null with nothing to compare with. */
export const getChangePercent = ({ total, previousTotal }) =>
  previousTotal
    ? Math.round((100 * (total - previousTotal)) / previousTotal)
    : null;
