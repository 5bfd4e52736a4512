import { writeDataset } from '../../dev/data/writeDataset';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createSimulator } from '../../dev/simulator/createSimulator';
import { commitState } from '../../src/application/commitState';
import { createRuntime } from '../../src/application/createRuntime';
import { setFocusMode } from '../../src/application/focus';
import { getItems } from '../../src/store/chunkedList';
import {
  recordsDeleted,
  recordsMarked,
} from '../../src/store/notificationsSlice';
import { selectInboxGroups } from '../../src/store/selectors/inbox';

export const START_TIME = Date.parse('2027-01-07T14:00:00+01:00');

/** Resolves when every pending promise callback has run. */
export const flushPromises = () =>
  new Promise(jest.requireActual('timers').setImmediate);

const getIds = items => items.map(item => item.id);

/**
 * Starts the runtime, with no UI, on a simulated phone whose clock moves only
 * through `advanceTime`. `wrapServices` can replace services at each start.
 * Onboarding is finished, unless `dataset.settings` says otherwise.
 */
export async function startApp({
  focusMode = 'collect_all',
  dataset,
  storage = createMemoryStorage(),
  time = START_TIME,
  wrapServices = services => services,
} = {}) {
  if (dataset || (await storage.getAllKeys()).length === 0) {
    const settings = { hasCompletedOnboarding: true, ...dataset?.settings };
    await writeDataset(storage, { ...dataset, settings });
  }
  const { simulator, createServices } = createSimulator({
    storage,
    getRealTime: () => time,
  });
  const app = {
    simulator,
    storage,
    post: simulator.postNotification,
    advanceTime: simulator.advanceTime,
    getState: () => app.runtime.store.getState(),
    getRecords: () => getItems(app.getState().notifications),
    getTexts: () => app.getRecords().map(record => record.text),
    getEvents: () => getItems(app.getState().events),
    getActions: () => app.getEvents().map(event => event.action),
    getRows: () =>
      selectInboxGroups(app.getState()).flatMap(({ rows }) => rows),
    getActiveKeys: () =>
      simulator.getActiveNotifications().map(({ key }) => key),
    readStorage: async () => storage.getMany(await storage.getAllKeys()),

    /** Dispatches `action`, then waits for its commit and effects. */
    async dispatch(action) {
      const result = await app.runtime.store.dispatch(action);
      await app.runtime.store.dispatch(commitState());
      await flushPromises();
      return result;
    },

    /** Moves the clock by `delayMs`, then posts. */
    async postAfterDelay(delayMs, fields) {
      await simulator.advanceTime(delayMs);
      return simulator.postNotification(fields);
    },

    deleteRecords: (records = app.getRecords()) =>
      app.dispatch(recordsDeleted(getIds(records))),

    markRecordsRead: (records = app.getRecords()) =>
      app.dispatch(recordsMarked({ ids: getIds(records), isRead: true })),

    async restart() {
      app.runtime = createRuntime(wrapServices(createServices()));
      await app.runtime.ready;
    },
  };
  await app.restart();
  if (focusMode !== null) {
    await app.dispatch(setFocusMode(focusMode));
  }
  return app;
}
