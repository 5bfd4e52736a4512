import { createTally, updateTally } from '../../domain/reports/eventTally';
import {
  buildReport,
  getPreviousRange,
  getReportRange,
} from '../../domain/reports/reports';
import { createRangeIndex, getOldestTime } from './createRangeIndex';
import { selectAppLabel, selectRuleMode } from './rules';

const getTally = createRangeIndex(createTally, updateTally);

const getCounter = createRangeIndex(
  () => ({ count: 0 }),
  (counter, events, increment) => {
    counter.count += increment * events.length;
  },
);

function selectPreviousTotal({ events, metadata }, dayCount, now) {
  const range = getPreviousRange(dayCount, now);
  const historyStart = Math.max(
    metadata.startedAt ?? Infinity,
    getOldestTime(events),
  );
  return historyStart <= range.start
    ? getCounter(events, dayCount, range).count
    : null;
}

/**
 * Returns `buildReport` for the last `dayCount` days, with each app's
 * `appLabel` and rule `mode`. The result is a new object, so components call
 * it through `useReport`.
 */
export function selectReport(state, dayCount, now) {
  const report = buildReport(
    getTally(state.events, dayCount, getReportRange(dayCount, now)),
    selectPreviousTotal(state, dayCount, now),
  );
  const apps = report.apps.map(app => ({
    ...app,
    appLabel: selectAppLabel(state, app),
    mode: selectRuleMode(state, app),
  }));
  return { ...report, apps };
}
