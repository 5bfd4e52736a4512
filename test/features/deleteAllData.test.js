import { deleteAllData } from '../../src/application/deleteAllData';
import { setDigestEnabled } from '../../src/application/digest';
import { setFocusMode } from '../../src/application/focus';
import { deleteRecords } from '../../src/application/inbox';
import { undoDeletions } from '../../src/application/undo';
import { DAY_MS } from '../../src/domain/durations';
import { onboardingCompleted } from '../../src/store/settingsSlice';
import { createPausableStorage } from '../support/createPausableStorage';
import { recordWarnings } from '../support/recordWarnings';
import { flushPromises, startApp } from '../support/startApp';
import { waitForMicrotasks } from '../support/waitForMicrotasks';

recordWarnings();

it('leaves no key, cached icon, Undo, digest or indicator', async () => {
  const app = await startApp();
  const clearCaches = jest.spyOn(app.runtime.services.listener, 'clearCaches');
  await app.storage.setMany({ 'quarantine:0': '{' });
  await app.dispatch(setDigestEnabled(true));
  await app.post({ key: 'a', text: 'One' });
  await app.post({ key: 'b', text: 'Two' });
  await app.dispatch(deleteRecords(app.getRecords().slice(0, 1)));

  await app.dispatch(deleteAllData());
  await app.dispatch(undoDeletions());
  expect(await app.readStorage()).toEqual({});
  expect(app.getRows()).toEqual([]);
  expect(app.getState().settings.hasCompletedOnboarding).toBe(false);
  expect(clearCaches).toHaveBeenCalledTimes(1);
  expect(app.simulator.getOutputs()).toMatchObject({
    localNotifications: [],
    scheduledNotifications: [],
  });
});

it('cancels no capture that was waiting for its commit', async () => {
  const storage = createPausableStorage();
  const app = await startApp({ storage });
  const resumeWrites = storage.pauseWrites();
  const operations = [];
  for (const startOperation of [
    () => app.post({ key: 'in flight', text: 'One' }),
    () => app.post({ key: 'queued', text: 'Two' }),
    () => app.dispatch(deleteAllData()),
    () => app.post({ key: 'during', text: 'Three' }),
  ]) {
    operations.push(startOperation());
    await flushPromises();
  }
  resumeWrites();
  await Promise.all(operations);
  expect(await app.readStorage()).toEqual({});
  expect(app.getActiveKeys()).toEqual(['in flight', 'queued', 'during']);

  await app.dispatch(onboardingCompleted());
  await app.dispatch(setFocusMode('collect_all'));
  expect(app.getTexts()).toEqual(['One', 'Two', 'Three']);
});

it('keeps the data and tells the user when storage fails', async () => {
  const app = await startApp();
  await app.post({ text: 'One' });
  await app.simulator.setFault('storageWrite', true);
  await app.dispatch(deleteAllData());
  expect(app.getTexts()).toEqual(['One']);
  expect(app.getState().snackbar.notice.message).toMatch(
    'could not be deleted',
  );
});

it('neither stores nor cancels posts that arrive during the deletion', async () => {
  const keys = ['a', 'b', 'c', 'd'];
  for (let microtaskCount = 0; microtaskCount < 40; microtaskCount += 1) {
    const app = await startApp();
    const operations = [app.dispatch(deleteAllData())];
    await waitForMicrotasks(microtaskCount);
    // A later post's commit queues behind an earlier one, and can start after the clear.
    for (const key of keys) {
      operations.push(app.post({ key, text: key }));
      await waitForMicrotasks(1);
    }
    await Promise.all(operations);
    expect({
      microtaskCount,
      activeKeys: app.getActiveKeys(),
      stored: await app.readStorage(),
    }).toEqual({ microtaskCount, activeKeys: keys, stored: {} });
  }
});

it('stores nothing more until Onboarding is finished', async () => {
  const app = await startApp({ focusMode: 'off' });
  await app.post({ text: 'One' });
  await app.post({ text: 'Two' });
  await app.dispatch(deleteAllData());
  await app.restart();
  await app.postAfterDelay(2 * DAY_MS, { text: 'Three' });
  expect(await app.readStorage()).toEqual({});
  expect(app.getActiveKeys()).toHaveLength(3);
});

it('deletes the data when clearCaches rejects', async () => {
  const app = await startApp();
  await app.post({ text: 'One' });
  jest
    .spyOn(app.runtime.services.listener, 'clearCaches')
    .mockRejectedValue(new Error('clearCaches failed'));
  await app.dispatch(deleteAllData());
  expect(await app.readStorage()).toEqual({});
});
