import { memoizeByReference } from '../../domain/memoizeByReference';
import { buildReport } from '../../domain/reports';
import { getChunks } from '../chunkedList';
import { selectAppLabel, selectRuleMode } from './rules';

const getEventChunks = memoizeByReference(events =>
  getChunks(events).map(chunk => chunk.items),
);

/**
 * Returns `buildReport` for the last `dayCount` days, with each app's
 * `appLabel` and rule `mode`. The result is a new object, so components call
 * it through `useReport`.
 */
export function selectReport(state, dayCount, now) {
  const report = buildReport(
    getEventChunks(state.events),
    state.metadata.startedAt,
    dayCount,
    now,
  );
  const apps = report.apps.map(app => ({
    ...app,
    appLabel: selectAppLabel(state, app),
    mode: selectRuleMode(state, app),
  }));
  return { ...report, apps };
}
