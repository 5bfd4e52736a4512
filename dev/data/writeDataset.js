import { appendEvents } from '../../src/store/eventsSlice';
import { appendMeetUps } from '../../src/store/meetUpsSlice';
import { appendRecords } from '../../src/store/notificationsSlice';
import { createStorageEngine } from '../../src/store/persistence/createStorageEngine';

/**
 * Replaces the contents of `storage` with `dataset`, through the app's engine.
 * Lists are plain arrays, oldest first; omitted fields take their defaults.
 */
export async function writeDataset(storage, dataset) {
  const { notifications = [], events = [], meetUps = [], rules = [] } = dataset;
  await storage.clear();
  const engine = createStorageEngine(storage);
  await engine.load();
  const defaults = await engine.getItem();
  await engine.setItem('root', {
    ...defaults,
    notifications: appendRecords(defaults.notifications, notifications),
    events: appendEvents(defaults.events, events),
    meetUps: appendMeetUps(defaults.meetUps, meetUps),
    rules,
    allowlist: { ...defaults.allowlist, ...dataset.allowlist },
    focus: { ...defaults.focus, ...dataset.focus },
    settings: { ...defaults.settings, ...dataset.settings },
    metadata: {
      ...defaults.metadata,
      startedAt: events[0]?.postedAt ?? null,
      ...dataset.metadata,
    },
  });
  await engine.write();
  await engine.removeUnusedKeys();
}
