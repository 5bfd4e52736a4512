import { DAY_MS, MINUTE_MS } from '../../src/domain/durations';
import { getItems } from '../../src/store/chunkedList';
import { selectEffectiveFocus } from '../../src/store/selectors/focus';
import version1 from '../fixtures/storage/version1.json';
import { createMessage } from '../support/createItems';
import { recordWarnings } from '../support/recordWarnings';
import { START_TIME, startApp } from '../support/startApp';
import { createStorageWith, startWithValues } from './support';

const RECORDS = version1['notifications:0'];
const EVENTS = version1['events:0'];
const TEXTS = RECORDS.map(record => record.text);
const MESSAGES = [createMessage(TEXTS[0], -1000), createMessage(TEXTS[1])];

const warnings = recordWarnings();

const postChat = (app, messages) =>
  app.postAfterDelay(MINUTE_MS, {
    key: 'chat',
    packageName: 'example.chat',
    title: 'Mira',
    messages,
  });

function expectWholeFixture(app) {
  const state = app.getState();
  expect(app.getRecords()).toEqual(RECORDS);
  expect(app.getEvents()).toEqual(EVENTS);
  expect(getItems(state.meetUps)).toEqual(version1['meetUps:0']);
  expect(state).toMatchObject({
    allowlist: version1.allowlist,
    metadata: version1.history,
    quarantine: { count: 0 },
    restroomCache: version1.restroomCache,
    rules: version1.rules,
    settings: version1.settings,
  });
  expect(selectEffectiveFocus(state, START_TIME)).toMatchObject({
    mode: 'collect_all',
    endsAt: version1.focus.endsAt,
  });
}

describe('the migration', () => {
  it('keeps every value, and removes the keys of version 1', async () => {
    const app = await startWithValues(version1);
    expectWholeFixture(app);
    const stored = await app.readStorage();
    expect(stored.version).toBe('2');
    expect(stored).not.toHaveProperty('history');

    await app.restart();
    expectWholeFixture(app);
  });

  it.each(['setMany', 'removeMany'])(
    'finishes at the next start if %s fails',
    async method => {
      const storage = await createStorageWith(version1);
      const spy = jest.spyOn(storage, method).mockRejectedValue(new Error());
      const app = await startApp({ storage, focusMode: null });
      expect(warnings).not.toEqual([]);

      spy.mockRestore();
      await app.restart();
      expectWholeFixture(app);
      expect(await storage.getAllKeys()).not.toContain('history');
    },
  );

  it('runs if the version is corrupt', async () => {
    const app = await startWithValues({ ...version1, version: 'one' });
    expect(app.getRecords()).toEqual(RECORDS);
    expect(app.getState().metadata.startedAt).toBe(START_TIME);
  });

  it('repairs an interrupted commit', async () => {
    const movedRecord = { ...RECORDS[2], text: 'Paid €45' };
    const app = await startWithValues({
      ...version1,
      isCommitPartial: true,
      'notifications:1': [movedRecord],
      'events:0': EVENTS.slice(1),
    });
    await app.restart();
    expect(app.getRecords()).toEqual([RECORDS[0], RECORDS[1], movedRecord]);
    expect(app.getEvents()).toMatchObject([...EVENTS.slice(1), EVENTS[0]]);
    expect(await app.storage.getAllKeys()).not.toContain('isCommitPartial');
  });

  it('keeps only the invalid items of a quarantined chunk, until retention', async () => {
    const app = await startWithValues({
      ...version1,
      'quarantine:notifications:0:abc': [
        { ...RECORDS[0], text: 'Deleted neighbour' },
        { text: 'Corrupt item' },
      ],
    });
    const readJson = async () => JSON.stringify(await app.readStorage());
    expect(await readJson()).toContain('Corrupt item');
    expect(await readJson()).not.toContain('Deleted neighbour');

    await app.advanceTime(23 * DAY_MS);
    await app.advanceTime(23 * DAY_MS);
    expect(await readJson()).not.toContain('Corrupt item');
  });
});

describe('a repost after the upgrade', () => {
  const NEW_MESSAGE = createMessage('Landed', MINUTE_MS);
  const renameSender = message => ({ ...message, senderName: 'Mira Salo' });

  it.each([
    ['the same sender', MESSAGES],
    ['a renamed sender', MESSAGES.map(renameSender)],
  ])('adds only the new message of %s', async (_, messages) => {
    const app = await startWithValues(version1);
    await app.deleteRecords([RECORDS[0]]);
    await postChat(app, [...messages, NEW_MESSAGE]);
    expect(app.getTexts()).toEqual([...TEXTS.slice(1), 'Landed']);
    expect(app.getEvents()).toHaveLength(EVENTS.length + 1);
    expect(app.getActiveKeys()).toEqual([]);
  });

  it('does not restore a deleted newest message', async () => {
    const app = await startWithValues(version1);
    await app.deleteRecords();
    await postChat(app, MESSAGES);
    expect(app.getTexts()).toEqual([]);
    expect(app.getActiveKeys()).toEqual([]);
  });

  it('stores a different message that has the time of a stored one', async () => {
    const app = await startWithValues(version1);
    await postChat(app, [...MESSAGES, createMessage('Bring the keys')]);
    expect(app.getTexts()).toEqual([...TEXTS, 'Bring the keys']);
  });

  it('stays in the status bar if it has only the time of a deleted message', async () => {
    const app = await startWithValues(version1);
    await app.deleteRecords();
    await postChat(app, [createMessage('Bring the keys')]);
    expect(app.getActiveKeys()).toEqual(['chat']);
  });
});
