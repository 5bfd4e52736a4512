import { coalesceCalls } from '../../src/store/coalesceCalls';
import { flushPromises } from '../support/startApp';

it('gives all calls made during a run the result of one later run', async () => {
  const runs = [];
  const requestRun = coalesceCalls(
    () => new Promise((resolve, reject) => runs.push({ resolve, reject })),
  );
  const firstCall = requestRun();
  await flushPromises();
  const laterCalls = [requestRun(), requestRun()];
  await flushPromises();
  expect(runs).toHaveLength(1);

  runs[0].reject(new Error('write failed'));
  await expect(firstCall).rejects.toThrow('write failed');
  await flushPromises();
  runs[1].resolve('saved');

  expect(await Promise.all(laterCalls)).toEqual(['saved', 'saved']);
  expect(runs).toHaveLength(2);
});
