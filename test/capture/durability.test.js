import { createArray } from '../support/createItems';
import { createPausableStorage } from '../support/createPausableStorage';
import { recordWarnings } from '../support/recordWarnings';
import { flushPromises, startApp } from '../support/startApp';

const warnings = recordWarnings();

afterEach(() => jest.useRealTimers());

it('stores and cancels posts with the app closed and timers suspended', async () => {
  const app = await startApp();
  await app.simulator.setForeground(false);
  jest.useFakeTimers();
  await Promise.all([
    app.restart(),
    app.post({ text: 'One' }),
    app.post({ text: 'Two' }),
  ]);
  expect(app.getActiveKeys()).toEqual([]);
  await app.restart();
  expect(app.getTexts()).toEqual(['One', 'Two']);
});

it('cancels neither a post nor its duplicate before the write ends', async () => {
  const storage = createPausableStorage();
  const app = await startApp({ storage });
  const resumeWrites = storage.pauseWrites();
  const fields = { key: 'a', text: 'Hello', category: 'msg' };
  const posts = [app.post(fields)];
  await flushPromises();
  posts.push(app.post(fields));
  await flushPromises();
  expect(app.getActiveKeys()).toEqual(['a']);

  resumeWrites();
  await Promise.all(posts);
  expect(app.getActiveKeys()).toEqual([]);
});

it('stores a burst in arrival order with one write', async () => {
  const storage = createPausableStorage();
  const app = await startApp({ storage });
  storage.setMany.mockClear();
  const texts = createArray(500, index => `Text ${index}`);
  await Promise.all(texts.map(text => app.post({ text })));
  expect(app.getTexts()).toEqual(texts);
  expect(storage.setMany).toHaveBeenCalledTimes(1);
});

it.each(['collect_all', 'hide_all'])(
  'cancels nothing under %s while saving fails, and collects when it recovers',
  async focusMode => {
    const app = await startApp({ focusMode });
    await app.simulator.setFault('storageWrite', true);
    await app.post({ key: 'a', text: 'Hello' });
    expect(app.getActiveKeys()).toEqual(['a']);
    expect(app.getState().storageStatus.hasSaveFailed).toBe(true);

    await app.simulator.setFault('storageWrite', false);
    await app.simulator.setForeground(true);
    expect(app.getActiveKeys()).toEqual([]);
    expect(app.getState().storageStatus.hasSaveFailed).toBe(false);
    await app.restart();
    expect(app.getTexts()).toEqual(['Hello']);
  },
);

it('keeps the row and logs no content when cancel fails', async () => {
  const app = await startApp();
  await app.simulator.setFault('cancel', true);
  await app.post({ title: 'Private title', text: 'Private text' });
  expect(app.getTexts()).toEqual(['Private text']);
  expect(warnings).toEqual(['cancel failed with SIMULATED_FAULT']);
});

it('reports a write that is pending for 10 s in the foreground', async () => {
  const storage = createPausableStorage();
  const app = await startApp({ storage });
  const isStalled = () => app.getState().storageStatus.isSaveStalled;
  await app.simulator.setForeground(false);
  jest.useFakeTimers();
  const resumeWrites = storage.pauseWrites();
  const operations = [app.post({ text: 'Hello' })];
  await jest.advanceTimersByTimeAsync(60_000);
  operations.push(app.simulator.setForeground(true));
  await jest.advanceTimersByTimeAsync(9999);
  expect(isStalled()).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(isStalled()).toBe(true);

  resumeWrites();
  await Promise.all(operations);
  expect(isStalled()).toBe(false);
  expect(app.getActiveKeys()).toEqual([]);
});
