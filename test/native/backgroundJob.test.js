import {
  installNativeModules,
  startHeadlessTask,
  waitForMacrotask,
} from './support/nativeModules';

let service;
let backgroundJob;

const startServiceTask = () =>
  startHeadlessTask(service.start.mock.lastCall[0].taskName, {});

beforeEach(() => {
  service = installNativeModules('android').RNBackgroundActions;
  ({ backgroundJob } = require('../../src/adapters/backgroundJob'));
});

afterEach(() => jest.restoreAllMocks());

it('keeps one short service running until overlapping jobs have ended', async () => {
  let finishSlowJob;
  const fastResult = backgroundJob.runJob(async () => 'fast');
  const slowResult = backgroundJob.runJob(
    () => new Promise(resolve => (finishSlowJob = resolve)),
  );
  const serviceTask = startServiceTask();
  await waitForMacrotask();
  expect(await fastResult).toBe('fast');
  expect(service.stop).not.toHaveBeenCalled();

  finishSlowJob('slow');
  await serviceTask;
  expect(await slowResult).toBe('slow');
  expect(service.stop).toHaveBeenCalledTimes(1);
  expect(service.start.mock.calls).toEqual([
    [expect.objectContaining({ foregroundServiceType: ['shortService'] })],
  ]);
});

it('stops the service after a job that rejects', async () => {
  const error = new Error('write failed');
  await expect(backgroundJob.runJob(() => Promise.reject(error))).rejects.toBe(
    error,
  );
  // Stopping a service before it enters the foreground crashes the process.
  expect(service.stop).not.toHaveBeenCalled();
  await startServiceTask();
  expect(service.stop).toHaveBeenCalledTimes(1);
});

it('runs the job if the service is refused, and starts it for the next job', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  service.start.mockRejectedValueOnce(new Error('start not allowed'));
  expect(await backgroundJob.runJob(async () => 'first')).toBe('first');
  await waitForMacrotask();
  await backgroundJob.runJob(async () => 'second');
  expect(service.start).toHaveBeenCalledTimes(2);
});

it('finishes a headless task whose handler rejects, and logs no content', async () => {
  const { runHeadlessTask } = require('../../src/adapters/headlessTask');
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  backgroundJob.onDailyJob(() => Promise.reject(new TypeError('Gate B4')));
  await runHeadlessTask({ type: 'dailyJob', payload: null });
  expect(warn.mock.calls).toEqual([['dailyJob handler failed with TypeError']]);
});
