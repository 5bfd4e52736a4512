import { openRecordSource } from '../../src/application/capture/openRecordSource';
import { setFocusMode } from '../../src/application/focus';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/durations';
import { selectUnreadCount } from '../../src/store/selectors/inbox';
import { createArray } from '../support/createItems';
import { START_TIME, startApp } from '../support/startApp';

const MAIL = { category: 'email', occurredAt: START_TIME - DAY_MS };

const postText = (app, delayMs, text, fields) =>
  app.postAfterDelay(delayMs, { key: 'a', title: 'Title', text, ...fields });

it('gives three mails on one key three rows', async () => {
  const app = await startApp();
  const titles = ['Dana', 'Henrik', 'Noor'];
  for (const title of titles) {
    await postText(app, 40 * SECOND_MS, 'Re: Friday', {
      category: 'email',
      title,
    });
  }
  await app.restart();
  expect(app.getRecords().map(record => record.title)).toEqual(titles);
  expect(selectUnreadCount(app.getState())).toBe(3);
  expect(app.getEvents()).toHaveLength(3);
});

it.each([
  [['12 EUR', '950 EUR', '3 EUR'], 45 * SECOND_MS, {}],
  [['12 EUR', '950 EUR', '3 EUR'], 0, {}],
  [['12 EUR', '950 EUR'], -30 * SECOND_MS, {}],
  [
    ['Door open', 'Door closed', 'Door open'],
    20 * SECOND_MS,
    { occurredAt: START_TIME },
  ],
  [
    ['Door open', 'Door closed', 'Door open'],
    20 * SECOND_MS,
    { occurredAt: 0 },
  ],
])(
  'stores %j, %i ms apart with %j, in one row',
  async (texts, delayMs, fields) => {
    const app = await startApp();
    for (const text of texts) {
      await postText(app, delayMs, text, fields);
      await app.restart();
    }
    expect(app.getTexts()).toEqual(texts);
    expect(app.getEvents()).toHaveLength(texts.length);
    expect(selectUnreadCount(app.getState())).toBe(1);
    expect(app.getActiveKeys()).toEqual([]);
  },
);

it.each([
  { title: '2 new messages', text: null },
  { subText: 'Second notice' },
])('keeps the first text when the key then has %j', async fields => {
  const app = await startApp();
  await postText(app, 0, 'Rent is overdue');
  await postText(app, 10 * SECOND_MS, 'Rent is overdue', fields);
  expect(app.getRecords()).toMatchObject([
    { title: 'Title', text: 'Rent is overdue' },
    { ...fields, text: fields.subText ? 'Rent is overdue' : '' },
  ]);
});

it.each([
  [{ category: 'msg' }, 2 * SECOND_MS],
  [{}, MINUTE_MS],
  [{ occurredAt: null }, MINUTE_MS],
  [MAIL, 30 * MINUTE_MS],
])(
  'with %j, the same content is a repost for %i ms',
  async (fields, windowMs) => {
    const app = await startApp();
    for (const delayMs of [0, windowMs, windowMs]) {
      await postText(app, delayMs, 'Same', fields);
    }
    expect(app.getTexts()).toEqual(['Same']);
    expect(app.getActiveKeys()).toEqual([]);

    await postText(app, windowMs + 1, 'Same', fields);
    expect(app.getTexts()).toEqual(['Same', 'Same']);
    expect(app.getEvents()).toHaveLength(2);
  },
);

it.each([
  ['markRecordsRead', [{ isRead: true }]],
  ['deleteRecords', []],
])(
  '%s outlasts an hour of reposts and a restart',
  async (operation, expectedRecords) => {
    const app = await startApp();
    await postText(app, 0, 'Lease', MAIL);
    await app[operation]();
    for (let count = 1; count <= 12; count += 1) {
      await postText(app, 5 * MINUTE_MS, 'Lease', MAIL);
      if (count === 2 || count === 9) {
        await app.restart();
      }
    }
    expect(app.getRecords()).toMatchObject(expectedRecords);
    expect(app.getActions()).toEqual(['collected']);
    expect(app.getActiveKeys()).toEqual([]);
  },
);

it('recognises a mail that is reposted after another one used its key', async () => {
  const app = await startApp();
  await postText(app, 0, 'Lease', MAIL);
  await postText(app, MINUTE_MS, 'Tickets', { category: 'email' });
  await postText(app, 5 * MINUTE_MS, 'Lease', MAIL);
  expect(app.getTexts()).toEqual(['Lease', 'Tickets']);
});

it.each([
  ['hide_all', null],
  ['hide_all', 'msg'],
  ['off', null],
])(
  'stores a repost of what focus %s handled, category %s',
  async (focusMode, category) => {
    const app = await startApp({ focusMode });
    await postText(app, 0, 'Hello', { category });
    await app.dispatch(setFocusMode('collect_all'));
    await postText(app, SECOND_MS, 'Hello', { category });
    expect(app.getTexts()).toEqual(['Hello']);
    expect(app.getActions()).toEqual(['collected']);
  },
);

it('stores a version once when a backfill delivered it before older ones', async () => {
  const app = await startApp();
  const postVersion = version =>
    postText(app, 0, `Version ${version}`, { postedAt: START_TIME + version });
  await app.simulator.setFault('listenerDisconnected', true);
  await postVersion(2);
  await app.simulator.setFault('listenerDisconnected', false);
  await postVersion(1);
  await postVersion(2);
  expect(app.getTexts()).toEqual(['Version 2', 'Version 1']);
});

it.each([null, 'msg'])(
  'recognises a repost of category %s after the clock moved backwards',
  async category => {
    const app = await startApp();
    await postText(app, 0, 'First', { category });
    await postText(app, -30 * SECOND_MS, 'Second', { category });
    await postText(app, SECOND_MS, 'Second', { category });
    expect(app.getTexts()).toEqual(['First', 'Second']);
  },
);

it("opens a record's own post, not a later one on its key", async () => {
  const app = await startApp();
  const openSource = jest.spyOn(app.runtime.services.listener, 'openSource');
  await postText(app, 0, 'Lease', MAIL);
  const posts = [
    await postText(app, MINUTE_MS, 'Lease', MAIL),
    await postText(app, MINUTE_MS, 'Tickets', { category: 'email' }),
  ];
  for (const record of app.getRecords()) {
    await app.dispatch(openRecordSource(record));
  }
  expect(openSource.mock.calls).toEqual(
    posts.map(({ packageName, key, postedAt }) => [
      packageName,
      key,
      postedAt,
      false,
    ]),
  );
});

describe('a key whose content changes every 5 s', () => {
  const texts = createArray(120, index => `Step ${index}`);

  async function postSteps(fields) {
    const app = await startApp();
    for (const text of texts) {
      await postText(app, 5 * SECOND_MS, text, fields);
    }
    return app;
  }

  it('is untouched from its 100th change until it pauses', async () => {
    const app = await postSteps();
    expect(app.getEvents()).toHaveLength(100);
    expect(app.getActiveKeys()).toEqual(['a']);

    await postText(app, MINUTE_MS + 1, 'Finished');
    expect(app.getTexts()).toEqual([...texts.slice(0, 100), 'Finished']);
    expect(app.getActiveKeys()).toEqual([]);
  });

  it.each(['msg', 'email'])(
    'is always collected in category %s',
    async category => {
      expect((await postSteps({ category })).getTexts()).toEqual(texts);
    },
  );
});
