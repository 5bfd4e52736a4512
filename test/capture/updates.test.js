import { setFocusMode } from '../../src/application/focus';
import { deleteRow } from '../../src/application/inbox';
import { DAY_MS, SECOND_MS } from '../../src/domain/durations';
import { allRowsRead } from '../../src/store/notificationsSlice';
import { START_TIME, startApp } from '../support/startApp';

async function postAfter(app, delayMs, text, fields) {
  await app.advanceTime(delayMs);
  await app.post({ key: 'a', title: 'Title', text, ...fields });
}

it.each([
  [2000, 1],
  [2001, 2],
])(
  'stores the same message after %i ms as %i records',
  async (delayMs, count) => {
    const app = await startApp();
    await postAfter(app, 0, 'ok', { category: 'msg' });
    await postAfter(app, delayMs, 'ok', { category: 'msg' });
    expect(app.getRecords()).toHaveLength(count);
    expect(app.getEvents()).toHaveLength(count);
    expect(app.getActiveKeys()).toEqual([]);
  },
);

it.each([
  [20 * SECOND_MS, ['4 min away']],
  [60 * SECOND_MS, ['4 min away']],
  [60 * SECOND_MS + 1, ['5 min away', '4 min away']],
  [DAY_MS, ['5 min away', '4 min away']],
])('a key reused after %i ms holds %j', async (delayMs, expectedTexts) => {
  const app = await startApp();
  await postAfter(app, 0, '5 min away');
  await postAfter(app, delayMs, '4 min away');
  expect(app.getTexts()).toEqual(expectedTexts);
  expect(app.getEvents()).toHaveLength(expectedTexts.length);
  expect(app.getRows()).toMatchObject([
    {
      record: { text: '4 min away', postedAt: START_TIME + delayMs },
      earlierCount: expectedTexts.length - 1,
    },
  ]);
});

it('keeps both texts of a key when the clock moved backwards', async () => {
  const app = await startApp();
  await postAfter(app, 0, 'Paid €40');
  await postAfter(app, -30 * SECOND_MS, 'Paid €900');
  expect(app.getTexts()).toEqual(['Paid €40', 'Paid €900']);
});

it('keeps one row and one event for a status repeated for an hour', async () => {
  const app = await startApp();
  for (let index = 0; index < 720; index += 1) {
    await postAfter(app, 5 * SECOND_MS, 'Waiting for Wi-Fi');
    expect(app.getActiveKeys()).toEqual([]);
  }
  expect(app.getTexts()).toEqual(['Waiting for Wi-Fi']);
  expect(app.getActions()).toEqual(['collected']);
});

it.each([
  ['Same', false],
  ['Changed', true],
])('an update to %j sets isUnread to %s', async (text, isUnread) => {
  const app = await startApp();
  await postAfter(app, 0, 'Same');
  await app.dispatch(allRowsRead());
  await postAfter(app, 10 * SECOND_MS, text);
  expect(app.getRows()).toMatchObject([{ isUnread }]);
});

it.each([
  ['Same', []],
  ['Changed', ['Changed']],
])('an update to %j after deletion stores %j', async (text, expectedTexts) => {
  const app = await startApp();
  await postAfter(app, 0, 'Same');
  await app.dispatch(deleteRow('a'));
  await postAfter(app, 10 * SECOND_MS, text);
  expect(app.getTexts()).toEqual(expectedTexts);
  expect(app.getActions()).toEqual(['collected']);
  expect(app.getActiveKeys()).toEqual([]);
});

it('stores an allowed update of a deleted row when it is collected', async () => {
  const app = await startApp();
  await postAfter(app, 0, 'First');
  await app.dispatch(deleteRow('a'));
  await app.dispatch(setFocusMode('off'));
  await postAfter(app, 10 * SECOND_MS, 'Second');
  await app.dispatch(setFocusMode('collect_all'));
  expect(app.getTexts()).toEqual(['Second']);
});

it.each([null, 'msg'])(
  'stores a duplicate of category %s whose first copy was hidden',
  async category => {
    const app = await startApp({ focusMode: 'hide_all' });
    await postAfter(app, 0, 'Hello', { category });
    await app.dispatch(setFocusMode('collect_all'));
    await postAfter(app, SECOND_MS, 'Hello', { category });
    expect(app.getTexts()).toEqual(['Hello']);
    expect(app.getActions()).toEqual(['collected']);
  },
);

it('updates a record in a sealed chunk', async () => {
  const app = await startApp();
  await postAfter(app, 0, 'First');
  for (let index = 0; index < 40; index += 1) {
    await app.post({ text: 'Other' });
  }
  await postAfter(app, SECOND_MS, 'Second');
  await app.restart();
  expect(app.getTexts().filter(text => text !== 'Other')).toEqual(['Second']);
});

it('keeps the stored text when an update repeats only the title', async () => {
  const app = await startApp();
  await postAfter(app, 0, 'Paid €900');
  await postAfter(app, 5 * SECOND_MS, null);
  expect(app.getTexts()).toEqual(['Paid €900']);
});

it('counts an allowed notification as hidden when its update is hidden', async () => {
  const app = await startApp({
    focusMode: 'hide_all',
    dataset: { allowlist: { words: ['outage'] } },
  });
  await postAfter(app, 0, 'Outage');
  await postAfter(app, 30 * SECOND_MS, 'Resolved');
  expect(app.getActions()).toEqual(['hidden']);
  expect(app.getState().focus.hiddenCount).toBe(1);
});

it('stores a version once when a backfill delivered it before older ones', async () => {
  const app = await startApp();
  const postVersion = version =>
    postAfter(app, 0, `Version ${version}`, { postedAt: START_TIME + version });
  await app.simulator.setFault('listenerDisconnected', true);
  await postVersion(2);
  await app.simulator.setFault('listenerDisconnected', false);
  await postVersion(1);
  await postVersion(2);
  expect(app.getTexts()).toEqual(['Version 1', 'Version 2']);
});

it.each([null, 'msg'])(
  'recognises a duplicate of category %s after the clock moved backwards',
  async category => {
    const app = await startApp();
    await postAfter(app, 0, 'First', { category });
    await postAfter(app, -30 * SECOND_MS, 'Second', { category });
    await postAfter(app, SECOND_MS, 'Second', { category });
    expect(app.getTexts()).toEqual(['First', 'Second']);
  },
);
