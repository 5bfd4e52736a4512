import { createSimulator } from '../../dev/simulator/createSimulator';
import { createRuntime } from '../../src/application/createRuntime';
import { DAY_MS } from '../../src/domain/durations';
import { getItems } from '../../src/store/chunkedList';
import { selectEffectiveFocus } from '../../src/store/selectors/focus';
import { selectHasLoadFailed } from '../../src/store/storageStatusSlice';
import { flushPromises, START_TIME } from '../support/startApp';
import { waitForMicrotasks } from '../support/waitForMicrotasks';
import { createFaultyStorage, waitForever } from './createFaultyStorage';
import { createModel } from './createModel';
import { OPERATIONS } from './operations';
import { createSourceApps, pickItem } from './postOperations';
import { completeSetup } from './userOperations';

// Texts differ only just before these, where a hash of UTF-8 bytes can truncate.
const TEXT_SUFFIXES = ['', '🙂', '호선', '🙂', 'é'];

const getPayloadTexts = ({ title, subText, text, bigText, messages }) => [
  ...[title, subText, text, bigText],
  ...messages.map(message => message.text),
];

const LIST_NAMES = ['notifications', 'meetUps'];

/**
 * Runs `steps` with `faults` injected into storage, restarting after a crash.
 * Returns `{violations, callCount}`.
 */
export async function runScenario(steps, faults) {
  const creationTimes = new Map();
  const getCreatedTexts = () => [...creationTimes.keys()];
  const filterGenerated = texts =>
    texts.filter(text => creationTimes.has(text));
  const getItemTexts = items =>
    items.flatMap(({ title, subText, text = '' }) =>
      filterGenerated([title, subText, ...text.split('\n')]),
    );
  const faultyStorage = createFaultyStorage(faults);
  const model = createModel(() =>
    getItemTexts(LIST_NAMES.flatMap(faultyStorage.readItems)),
  );
  const { simulator, createServices } = createSimulator({
    getRealTime: () => START_TIME,
  });
  const payloads = [];
  // Hide All may discard only a post of a step during which it was on.
  let step = { firstPostIndex: 0, wasHiding: false };
  let connection;
  let store;

  const mayBeHidden = payload =>
    step.wasHiding && payloads.includes(payload, step.firstPostIndex);

  /** Returns the result of `changeStatusBar()` and its effect on the status bar. */
  function diffStatusBar(changeStatusBar) {
    const before = simulator.getActiveNotifications();
    const result = changeStatusBar();
    const after = simulator.getActiveNotifications();
    return {
      result,
      added: after.filter(payload => !before.includes(payload)),
      removed: before.filter(payload => !after.includes(payload)),
    };
  }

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
      const { result, removed } = diffStatusBar(() => cancel(key, postedAt));
      const collected = removed.filter(payload => !mayBeHidden(payload));
      model.recordCancel(filterGenerated(collected.flatMap(getPayloadTexts)));
      return result;
    };
    model.recordRestart();
    step.wasHiding = false;
    const runtime = createRuntime(services);
    connection = processConnection;
    store = runtime.store;
    await Promise.race([runtime.ready, connection.crashed]);
  }

  const observedSimulator = {
    ...simulator,
    postNotification(fields) {
      const { result, added } = diffStatusBar(() =>
        simulator.postNotification(fields),
      );
      payloads.push(...added);
      return result;
    },
    async advanceTime(durationMs) {
      // The shortest retention in a scenario is two days.
      const cutoff = simulator.getTime() + durationMs - DAY_MS;
      const allowExpiry = () =>
        model.allowRemoval(
          getCreatedTexts().filter(text => creationTimes.get(text) < cutoff),
        );
      allowExpiry();
      await simulator.advanceTime(durationMs);
      allowExpiry();
    },
  };

  const scenario = {
    model,
    payloads,
    getItemTexts,
    simulator: observedSimulator,
    sourceApps: createSourceApps(observedSimulator),
    dispatch: action => store.dispatch(action),
    getState: () => store.getState(),
    crashProcess: () => connection.crashProcess(),
    getCreatedTexts,
    getStateTexts: () =>
      getItemTexts(
        LIST_NAMES.flatMap(name => getItems(store.getState()[name])),
      ),

    createText() {
      const index = creationTimes.size;
      const text = `text-${index}${pickItem(TEXT_SUFFIXES, index)}`;
      creationTimes.set(text, simulator.getTime());
      return text;
    },
  };

  const isHiding = () =>
    selectEffectiveFocus(store.getState(), simulator.getTime()).mode ===
    'hide_all';

  async function runStep(operations) {
    step = { firstPostIndex: payloads.length, wasHiding: isHiding() };
    const results = [completeSetup(scenario)];
    for (const { name, index, microtaskCount } of operations) {
      results.push(connection.hasCrashed || OPERATIONS[name](scenario, index));
      step.wasHiding ||= isHiding();
      await waitForMicrotasks(microtaskCount);
    }
    await Promise.race([Promise.all(results), connection.crashed]);
    await flushPromises();
    const { hasSaveFailed } = store.getState().storageStatus;
    if (!connection.hasCrashed && !hasSaveFailed) {
      model.recordCommit(scenario.getStateTexts());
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
