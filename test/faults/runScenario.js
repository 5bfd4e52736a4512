import { createSimulator } from '../../dev/simulator/createSimulator';
import { createRuntime } from '../../src/application/createRuntime';
import { DAY_MS, MINUTE_MS } from '../../src/domain/durations';
import { getItems } from '../../src/store/chunkedList';
import { selectHasLoadFailed } from '../../src/store/storageStatusSlice';
import { flushPromises, START_TIME } from '../support/startApp';
import {
  createFaultyStorage,
  waitForever,
  waitForMicrotasks,
} from './createFaultyStorage';
import { createModel } from './createModel';
import { OPERATIONS } from './operations';

const getPayloadTexts = ({ text, messages }) =>
  [text, ...messages.map(message => message.text)].filter(Boolean);

const getItemTexts = getList => [
  ...getList('notifications').map(record => record.text),
  ...getList('meetUps').map(meetUp => meetUp.title),
];

/**
 * Runs `steps` with `faults` injected into storage, restarting after a crash.
 * Returns `{violations, callCount}`.
 */
export async function runScenario(steps, faults) {
  const faultyStorage = createFaultyStorage(faults);
  const model = createModel(
    () => new Set(getItemTexts(faultyStorage.readItems)),
  );
  const { simulator, createServices } = createSimulator({
    getRealTime: () => START_TIME,
  });
  const creationTimes = new Map();
  const payloads = [];
  let connection;
  let store;

  async function startProcess() {
    const processConnection = faultyStorage.openConnection();
    const services = {
      ...createServices(),
      storage: processConnection.storage,
    };
    const { cancel } = services.listener;
    services.listener.cancel = (key, postedAt) => {
      if (processConnection.hasCrashed) {
        return waitForever();
      }
      const activeBefore = simulator.getActiveNotifications();
      const result = cancel(key, postedAt);
      const activeAfter = simulator.getActiveNotifications();
      const removed = activeBefore.filter(item => !activeAfter.includes(item));
      model.recordCancel(removed.flatMap(getPayloadTexts));
      return result;
    };
    model.recordRestart();
    const runtime = createRuntime(services);
    connection = processConnection;
    store = runtime.store;
    await Promise.race([runtime.ready, connection.crashed]);
  }

  const scenario = {
    model,
    payloads,
    simulator,
    dispatch: action => store.dispatch(action),
    getState: () => store.getState(),
    crashProcess: () => connection.crashProcess(),
    getCreatedTexts: () => [...creationTimes.keys()],

    createText() {
      const text = `text-${creationTimes.size}`;
      creationTimes.set(text, simulator.getTime());
      return text;
    },

    postPayload({ key = `key-${payloads.length}`, ...fields }) {
      const handled = simulator.postNotification({ key, ...fields });
      const payload = simulator
        .getActiveNotifications()
        .find(item => item.key === key);
      const isUpdated = other =>
        key.startsWith('status') &&
        other.key === key &&
        Math.abs(payload.postedAt - other.postedAt) <= MINUTE_MS;
      model.allowRemoval(payloads.filter(isUpdated).flatMap(getPayloadTexts));
      payloads.push(payload);
      return handled;
    },

    /** A text that is still in the status bar may be collected again. */
    dispatchDeletion(action, texts) {
      const active = simulator
        .getActiveNotifications()
        .flatMap(getPayloadTexts);
      model.allowRemoval(texts.filter(text => active.includes(text)));
      model.recordDeletion(texts.filter(text => !active.includes(text)));
      return store.dispatch(action);
    },
  };

  async function runStep(operations) {
    const previousPostCount = payloads.length;
    const results = [];
    let wasHiding = store.getState().focus.mode === 'hide_all';
    for (const { name, index, microtaskCount } of operations) {
      results.push(connection.hasCrashed || OPERATIONS[name](scenario, index));
      wasHiding ||= store.getState().focus.mode === 'hide_all';
      const isExpirable = text =>
        simulator.getTime() - creationTimes.get(text) > DAY_MS;
      model.allowHiding(
        wasHiding
          ? payloads.slice(previousPostCount).flatMap(getPayloadTexts)
          : [],
      );
      model.allowRemoval(scenario.getCreatedTexts().filter(isExpirable));
      await waitForMicrotasks(microtaskCount);
    }
    await Promise.race([Promise.all(results), connection.crashed]);
    await flushPromises();
    if (
      !connection.hasCrashed &&
      !store.getState().storageStatus.hasSaveFailed
    ) {
      model.recordCommit(
        getItemTexts(name => getItems(store.getState()[name])),
      );
    }
  }

  for (const operations of [...steps, []]) {
    while (
      !store ||
      connection.hasCrashed ||
      selectHasLoadFailed(store.getState())
    ) {
      await startProcess();
    }
    await runStep(operations);
    model.checkStorage();
  }
  return {
    violations: model.violations,
    callCount: faultyStorage.getCallCount(),
  };
}
