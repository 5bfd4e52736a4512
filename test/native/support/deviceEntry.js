import { writeDataset } from '../../../dev/data/writeDataset';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { startHeadlessTask, waitForMacrotask } from './nativeModules';
import { readKotlinConstant } from './nativeSources';

const TASK_NAME = readKotlinConstant(
  'background/HeadlessTaskDispatcher',
  'TASK_NAME',
);
// More than the longest chain of native writes that one event causes.
const IDLE_MACROTASK_COUNT = 20;

/** Returns `storedValues` that hold `dataset`, with Onboarding finished. */
export async function createStoredValues(dataset = {}) {
  const storage = createMemoryStorage();
  const settings = { hasCompletedOnboarding: true, ...dataset.settings };
  await writeDataset(storage, { ...dataset, settings });
  const values = await storage.getMany(await storage.getAllKeys());
  return new Map(Object.entries(values));
}

/** Android suspends timers in the background, so none fires after this call. */
export const suspendTimers = now =>
  jest.useFakeTimers({
    now,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });

/** Evaluates index.js, as a new process does, and returns its runtime. */
export function loadEntry() {
  const runtimeModule = require('../../../src/application/createRuntime');
  const createRuntime = jest.spyOn(runtimeModule, 'createRuntime');
  require('../../../index');
  return createRuntime.mock.results[0].value;
}

/** Sends an event of HeadlessEvent.kt, and resolves when its task finishes. */
export const sendEvent = (type, payload = null) =>
  startHeadlessTask(TASK_NAME, { type, payload });

/** Reports `active` or `background`, and waits for the app's handlers. */
export async function setAppState(state) {
  const { AppState } = require('react-native');
  AppState.currentState = state;
  AppState.addEventListener.mock.calls.forEach(([, handler]) => handler(state));
  for (let count = 0; count < IDLE_MACROTASK_COUNT; count += 1) {
    await waitForMacrotask();
  }
}
