import { memoizeByReference } from '../../domain/memoizeByReference';
import { buildReport } from '../../domain/reports';
import { getChunks } from '../chunkedList';
import { selectRule } from './rules';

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
  const apps = report.apps.map(app => {
    const rule = selectRule(state, app.packageName);
    return {
      ...app,
      appLabel: rule?.appLabel ?? app.packageName,
      mode: rule?.mode ?? 'follow',
    };
  });
  return { ...report, apps };
}
