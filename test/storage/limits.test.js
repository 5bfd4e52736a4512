import {
  selectIsInboxFull,
  selectUnreadCount,
} from '../../src/store/selectors/inbox';
import { createEvent, createArray, createRecord } from '../support/createItems';
import { createPausableStorage } from '../support/createPausableStorage';
import { startApp } from '../support/startApp';

const getWrittenKeys = storage =>
  storage.setMany.mock.calls.map(([entries]) => Object.keys(entries));

it('allows posts once 100,000 records are stored, until one is deleted', async () => {
  const app = await startApp({
    dataset: { notifications: createArray(99_999, createRecord) },
  });
  await app.post({ key: 'last', text: 'Fits' });
  await app.post({ key: 'overflow', text: 'Does not fit' });
  expect(selectIsInboxFull(app.getState())).toBe(true);
  expect(app.getActiveKeys()).toEqual(['overflow']);

  await app.deleteRecords(app.getRecords().slice(-1));
  await app.post({ text: 'Fits again' });
  expect(app.getActions().slice(-3)).toEqual([
    'collected',
    'allowed',
    'collected',
  ]);
});

it('drops the oldest chunk of events above 300,000', async () => {
  const app = await startApp({
    dataset: { events: createArray(300_000, createEvent) },
  });
  await app.post({ text: 'Newest' });
  const events = app.getEvents();
  expect(events).toHaveLength(300_001 - 64);
  expect(events[0].id).toBe('id-64');
  expect(await app.storage.getAllKeys()).not.toContain('events:0');
});

it('keeps values under 512 KB with the longest escaped text', async () => {
  const app = await startApp();
  const text = `a${'\u0001'.repeat(15_999)}`;
  await Promise.all(createArray(20, () => app.post({ text })));
  expect(app.getTexts().map(({ length }) => length)).toEqual(
    createArray(20, () => 16_000),
  );
  expect(app.simulator.getStorageStats().maxValueBytes).toBeLessThan(
    512 * 1024,
  );
});

it('writes only the two tails for a capture', async () => {
  const storage = createPausableStorage();
  const app = await startApp({
    storage,
    dataset: {
      notifications: createArray(100, createRecord),
      events: createArray(300, createEvent),
    },
  });
  await app.post({ text: 'Creates the rule' });
  storage.setMany.mockClear();
  await app.post({ text: 'Hello' });
  expect(getWrittenKeys(storage)).toEqual([['notifications:6', 'events:4']]);
});

it('splits a commit above 900 keys, with the tail first', async () => {
  const storage = createPausableStorage();
  const app = await startApp({
    storage,
    dataset: { notifications: createArray(16_000, createRecord) },
  });
  storage.setMany.mockClear();
  await app.markRecordsRead();
  const batches = getWrittenKeys(storage);
  expect(batches.map(keys => keys.length)).toEqual([1, 900, 100]);
  expect(batches[0]).toEqual(['partialCommit']);
  expect(await storage.getAllKeys()).not.toContain('partialCommit');
  expect(batches[1][0]).toBe('notifications:999');

  const getMany = jest.spyOn(storage, 'getMany');
  await app.restart();
  expect(getMany.mock.calls[0][0]).toHaveLength(900);
  expect(app.getRecords()).toHaveLength(16_000);
  expect(selectUnreadCount(app.getState())).toBe(0);
});
