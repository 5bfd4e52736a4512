import { writeDataset } from '../../dev/data/writeDataset';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { DAY_MS } from '../../src/domain/durations';
import {
  createEvent,
  createArray,
  createRecord,
  createRule,
} from '../support/createItems';
import { recordWarnings } from '../support/recordWarnings';
import { START_TIME, startApp } from '../support/startApp';

recordWarnings();

async function startWithEntries(dataset, entries) {
  const storage = createMemoryStorage();
  await writeDataset(storage, {
    settings: { hasCompletedOnboarding: true },
    ...dataset,
  });
  await storage.setMany(entries);
  return startApp({ storage, focusMode: null });
}

const readQuarantine = async app =>
  Object.entries(await app.readStorage())
    .filter(([key]) => key.startsWith('quarantine:'))
    .map(([, json]) => JSON.parse(json)[0].json);

it('keeps every count through a restart, a failed read and Retry', async () => {
  const app = await startApp({
    dataset: {
      notifications: createArray(9000, createRecord),
      events: createArray(27_000, createEvent),
      rules: createArray(12, createRule),
    },
  });
  const getCounts = () =>
    [app.getRecords(), app.getEvents(), app.getState().rules].map(
      list => list.length,
    );
  await app.restart();
  expect(getCounts()).toEqual([9000, 27_000, 12]);

  const storedEntries = await app.readStorage();
  await app.simulator.setFault('storageRead', true);
  await app.restart();
  expect(app.getState().storageStatus.loadStatus).toBe('read_failed');
  expect(await app.readStorage()).toEqual(storedEntries);

  await app.simulator.setFault('storageRead', false);
  await Promise.all([app.runtime.retryLoad(), app.runtime.retryLoad()]);
  expect(getCounts()).toEqual([9000, 27_000, 12]);
});

it('leaves posts in the status bar after a failed read, until Retry', async () => {
  const app = await startApp();
  await app.simulator.setFault('storageRead', true);
  await app.restart();
  await app.post({ key: 'a', text: 'Hello' });
  expect(app.getActiveKeys()).toEqual(['a']);

  await app.simulator.setFault('storageRead', false);
  await app.runtime.retryLoad();
  expect(app.getTexts()).toEqual(['Hello']);
});

it('retries a failed read at the next post while the app is closed', async () => {
  const app = await startApp();
  await app.simulator.setForeground(false);
  await app.simulator.setFault('storageRead', true);
  await app.restart();
  await app.post({ text: 'One' });
  await app.simulator.setFault('storageRead', false);
  await app.post({ text: 'Two' });
  expect(app.getTexts().sort()).toEqual(['One', 'Two']);
});

it('writes nothing over a newer format version', async () => {
  const entries = { version: '3', settings: '{"renamed":true}' };
  const app = await startWithEntries({}, entries);
  const storedEntries = await app.readStorage();
  await app.post({ key: 'a', text: 'Hello' });
  await app.advanceTime(2 * DAY_MS);
  expect(app.getState().storageStatus.loadStatus).toBe('newer_format');
  expect(await app.readStorage()).toEqual({ ...storedEntries, ...entries });
});

it.each(['[{"id":"id-0","text":"trunc', 'null', '{"length":1}'])(
  'quarantines the chunk %s and loads the rest',
  async json => {
    const app = await startWithEntries(
      { notifications: createArray(40, createRecord) },
      { 'notifications:0': json },
    );
    await app.restart();
    expect(app.getRecords()).toHaveLength(24);
    expect(app.getState().metadata.hasQuarantineNotice).toBe(true);
    expect(await readQuarantine(app)).toEqual([json]);
  },
);

it.each([
  'version',
  'rules',
  'allowlist',
  'focus',
  'settings',
  'metadata',
  'restroomCache',
  'events:0',
  'meetUps:0',
])('quarantines a wrongly typed value of %s', async key => {
  const app = await startWithEntries(
    { notifications: [createRecord(0)] },
    { [key]: '[7]' },
  );
  expect(app.getRecords()).toHaveLength(1);
  expect(await readQuarantine(app)).toEqual(['[7]']);
});

it('assumes the longest retention when settings are corrupt', async () => {
  const record = createRecord(0, { capturedAt: START_TIME - 80 * DAY_MS });
  const app = await startWithEntries(
    { notifications: [record] },
    { settings: '{' },
  );
  expect(app.getState().settings.retentionDays).toBe(90);
  expect(app.getRecords()).toEqual([record]);
});

it.each(['rules', 'allowlist'])(
  'switches Hide All off when %s is corrupt',
  async key => {
    const app = await startWithEntries(
      { focus: { mode: 'hide_all' } },
      { [key]: '{' },
    );
    await app.post({ text: 'Hello' });
    expect(app.getActions()).toEqual(['allowed']);
  },
);

it('keeps only the newer copy of a record that a crash left in two chunks', async () => {
  const newerCopy = createRecord(0, { text: 'Updated' });
  const app = await startWithEntries(
    { notifications: [createRecord(0)] },
    { 'notifications:1': JSON.stringify([newerCopy]), partialCommit: 'true' },
  );
  expect(app.getTexts()).toEqual(['Updated']);
  await app.deleteRecords();
  await app.restart();
  expect(app.getTexts()).toEqual([]);
});

it('quarantines only the invalid items of a chunk, until retention', async () => {
  const chunk = [createRecord(0, { text: 'Neighbour' }), { text: 'Corrupt' }];
  const app = await startWithEntries(
    {},
    { 'notifications:0': JSON.stringify(chunk) },
  );
  const readJson = async () => JSON.stringify(await app.readStorage());
  expect(app.getTexts()).toEqual(['Neighbour']);
  await app.deleteRecords();
  expect(await readJson()).not.toContain('Neighbour');

  await app.advanceTime(29 * DAY_MS);
  await app.restart();
  expect(await readJson()).toContain('Corrupt');
  await app.advanceTime(2 * DAY_MS);
  expect(await readJson()).not.toContain('Corrupt');
});

it('keeps the valid rules beside a corrupt one', async () => {
  const rule = createRule(0, { mode: 'allow' });
  const app = await startWithEntries({}, { rules: JSON.stringify([7, rule]) });
  expect(app.getState().rules).toEqual([rule]);
});

it('restores the events of records whose commit was interrupted', async () => {
  const app = await startWithEntries(
    {
      notifications: createArray(3, createRecord),
      events: [createEvent(0), createEvent(1, { action: 'allowed' })],
    },
    { partialCommit: 'true' },
  );
  const storedJson = (await app.readStorage())['events:0'];
  expect(JSON.parse(storedJson)).toMatchObject(createArray(3, createEvent));
  expect(await app.storage.getAllKeys()).not.toContain('partialCommit');
});
