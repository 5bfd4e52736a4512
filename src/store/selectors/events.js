import { memoizeByReference } from '../../domain/memoizeByReference';
import { buildReport } from '../../domain/reports';
import { getChunks } from '../chunkedList';
import { createListIndex } from './createListIndex';
import { selectRule } from './rules';

const getEventsById = createListIndex(
  () => new Map(),
  (eventsById, removedEvents, addedEvents) => {
    removedEvents.forEach(event => eventsById.delete(event.id));
    addedEvents.forEach(event => eventsById.set(event.id, event));
  },
);

export const selectEventsById = state => getEventsById(state.events);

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
    state.history.startedAt,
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
