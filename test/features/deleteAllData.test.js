import { deleteAllData } from '../../src/application/deleteAllData';
import { setDigestEnabled } from '../../src/application/digest';
import { setFocusMode } from '../../src/application/focus';
import { deleteRow } from '../../src/application/inbox';
import { undoLastAction } from '../../src/application/undoLastAction';
import { onboardingCompleted } from '../../src/store/settingsSlice';
import { createPausableStorage } from '../support/createPausableStorage';
import { recordWarnings } from '../support/recordWarnings';
import { flushPromises, startApp } from '../support/startApp';

recordWarnings();

it('leaves no key, cached icon, Undo, digest or indicator', async () => {
  const app = await startApp();
  const clearCaches = jest.spyOn(app.runtime.services.listener, 'clearCaches');
  await app.storage.setMany({ 'quarantine:rules:1': '{' });
  await app.dispatch(onboardingCompleted());
  await app.dispatch(setDigestEnabled(true));
  await app.post({ key: 'a', text: 'One' });
  await app.post({ key: 'b', text: 'Two' });
  await app.dispatch(deleteRow('a'));

  await app.dispatch(deleteAllData());
  await app.dispatch(undoLastAction());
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

  await app.dispatch(setFocusMode('collect_all'));
  expect(app.getTexts()).toEqual(['One', 'Two', 'Three']);
});

it('keeps the data and tells the user when storage fails', async () => {
  const app = await startApp();
  await app.post({ text: 'One' });
  await app.simulator.setFault('storageWrite', true);
  await app.dispatch(deleteAllData());
  expect(app.getTexts()).toEqual(['One']);
  expect(app.getState().snackbar.message).toMatch('could not be deleted');
});
