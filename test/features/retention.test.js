import { DAY_MS, HOUR_MS } from '../../src/domain/durations';
import { countExpiredRecords } from '../../src/store/selectors/inbox';
import { retentionChanged } from '../../src/store/settingsSlice';
import { createEvent, createArray, createRecord } from '../support/createItems';
import { START_TIME, startApp } from '../support/startApp';

it.each([true, false])(
  'deletes old records and keeps events, isForeground %s',
  async isForeground => {
    const app = await startApp();
    await app.dispatch(retentionChanged(1));
    await app.simulator.setForeground(isForeground);
    await app.post({ text: 'Old' });
    await app.advanceTime(20 * HOUR_MS);
    await app.post({ text: 'Recent' });
    await app.advanceTime(20 * HOUR_MS);
    expect(app.getTexts()).toEqual(['Recent']);
    expect(app.getEvents()).toHaveLength(2);
  },
);

it('counts from the capture, not from when a message was sent', async () => {
  const app = await startApp();
  await app.post({
    messages: [{ text: 'Old', sentAt: START_TIME - 60 * DAY_MS }],
  });
  await app.advanceTime(2 * DAY_MS);
  const { notifications } = app.getState();
  const now = app.simulator.getTime();
  expect(app.getTexts()).toEqual(['Old']);
  expect(countExpiredRecords(notifications, 3, now)).toBe(0);
  expect(countExpiredRecords(notifications, 1, now)).toBe(1);
});

it('trims events after 90 days and removes the emptied keys', async () => {
  const app = await startApp({
    dataset: {
      notifications: createArray(50, createRecord),
      events: createArray(200, createEvent),
    },
  });
  for (const dayCount of [30, 30, 29]) {
    await app.advanceTime(dayCount * DAY_MS);
  }
  expect(app.getEvents()).toHaveLength(200);
  await app.advanceTime(2 * DAY_MS);
  expect(
    (await app.storage.getAllKeys()).filter(key => key.includes(':')),
  ).toEqual([]);

  await app.post({ text: 'After' });
  await app.restart();
  expect(app.getTexts()).toEqual(['After']);
});

it('runs as a background job once a day, and after the clock moved back', async () => {
  const app = await startApp();
  const runJob = jest.spyOn(app.runtime.services.backgroundJob, 'runJob');
  await app.advanceTime(HOUR_MS);
  expect(runJob).toHaveBeenCalledTimes(0);
  await app.advanceTime(12 * HOUR_MS);
  expect(runJob).toHaveBeenCalledTimes(1);
  await app.advanceTime(-HOUR_MS);
  expect(runJob).toHaveBeenCalledTimes(2);
});

it.each([0, 91, 1.5, '7'])('rejects retentionDays %j', async retentionDays => {
  const app = await startApp();
  await expect(app.dispatch(retentionChanged(retentionDays))).rejects.toThrow(
    `retentionDays must be an integer from 1 to 90, received ${retentionDays}`,
  );
});

it('deletes nothing when the app is opened with the clock a year ahead', async () => {
  const app = await startApp();
  await app.post({ text: 'Kept' });
  await app.advanceTime(365 * DAY_MS);
  await app.restart();
  await app.advanceTime(11 * HOUR_MS);
  await app.advanceTime(-365 * DAY_MS);
  await app.advanceTime(DAY_MS);
  expect(app.getTexts()).toEqual(['Kept']);
  expect(app.getEvents()).toHaveLength(1);
});

it.each([36 * DAY_MS, -HOUR_MS])(
  'deletes a day after the clock moved by %i ms',
  async jumpMs => {
    const app = await startApp();
    await app.post({ text: 'Old' });
    await app.advanceTime(5 * DAY_MS);
    await app.dispatch(retentionChanged(1));
    await app.advanceTime(jumpMs);
    expect(app.getTexts()).toEqual(['Old']);
    await app.advanceTime(DAY_MS);
    expect(app.getTexts()).toEqual([]);
  },
);

it.each([0, 3 * DAY_MS])(
  'counts from the correction of a clock that was a year behind for %i ms',
  async durationMs => {
    const app = await startApp();
    await app.postAfterDelay(-365 * DAY_MS, { text: 'Kept' });
    await app.advanceTime(durationMs);
    await app.advanceTime(365 * DAY_MS);
    await app.advanceTime(29 * DAY_MS);
    expect(app.getTexts()).toEqual(['Kept']);
    await app.advanceTime(2 * DAY_MS);
    expect(app.getTexts()).toEqual([]);
  },
);
