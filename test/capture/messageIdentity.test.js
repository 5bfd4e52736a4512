import { DAY_MS } from '../../src/domain/durations';
import { createArray, createMessage } from '../support/createItems';
import { START_TIME, startApp } from '../support/startApp';
import { FIRST_MESSAGE, postMessages, SECOND_MESSAGE } from './support';

const createUntimed = texts =>
  Array.from(texts, text => ({ text, sentAt: null }));

describe('messages with no sentAt', () => {
  it.each([
    [['aa', 'aa'], 1000, 'aa'],
    [['ab', 'ab'], 2001, 'abb'],
    [['ab', 'ab', 'ab', 'abc'], 5000, 'abbbc'],
    [['a', 'aa', 'aaa'], 500, 'aaa'],
    [['abc', 'bcd', 'cde'], 5000, 'abcde'],
    [['abc', 'a', 'ad'], 5000, 'abcad'],
    [['abc', 'acd'], 5000, 'abcacd'],
  ])(
    'the lists %j, %i ms apart, store %s',
    async (lists, delayMs, expected) => {
      const app = await startApp();
      for (const list of lists) {
        await postMessages(app, delayMs, createUntimed(list));
      }
      expect(app.getTexts().join('')).toBe(expected);
      expect(app.getActiveKeys()).toEqual([]);
    },
  );

  it('stores 100 once each from lists of 25, across restarts and a deletion', async () => {
    const app = await startApp();
    const texts = createArray(100, index => `Message ${index}`);
    for (let count = 1; count <= texts.length; count += 1) {
      await postMessages(
        app,
        5000,
        createUntimed(texts.slice(0, count).slice(-25)),
      );
      if (count === 30) {
        await app.deleteRecords();
      }
      if (count % 30 === 0) {
        await app.restart();
      }
    }
    expect(app.getTexts()).toEqual(texts.slice(30));
    expect(app.getEvents()).toHaveLength(100);
  });
});

it.each([
  ['Gate 4🙂', 'Gate 9🙂'],
  ['4번 출구', '9번 출구'],
])(
  'stores the edit of %s to %s on keys of any length',
  async (text, editedText) => {
    const app = await startApp();
    const keys = createArray(40, index => 'k'.repeat(index + 1));
    for (const key of keys) {
      await app.post({ key, messages: [createMessage(text)] });
      await app.post({ key, messages: [createMessage(editedText)] });
    }
    expect(app.getTexts()).toEqual(keys.flatMap(() => [text, editedText]));
  },
);

it('stores the same text and time from two members of a group', async () => {
  const app = await startApp();
  for (const senderName of ['Ben', 'Omar', 'Omar']) {
    const messages = [createMessage('Yes', 0, { senderName })];
    await postMessages(app, 100, messages, { isGroupConversation: true });
  }
  expect(app.getRecords().map(record => record.senderName)).toEqual([
    'Ben',
    'Omar',
  ]);
});

it.each([START_TIME, null])(
  'stores the same text with sentAt %s from two members of an unflagged group',
  async sentAt => {
    const app = await startApp();
    const [ben, omar, ines] = [
      { senderName: 'Ben', text: 'Yes', sentAt },
      { senderName: 'Omar', text: 'Yes', sentAt },
      { senderName: 'Ines', text: 'Me too', sentAt },
    ];
    for (const messages of [[ben], [omar, ines], [omar, ines]]) {
      await postMessages(app, 1000, messages, { conversationTitle: 'Quiz' });
    }
    expect(app.getRecords().map(record => record.senderName)).toEqual([
      'Ben',
      'Omar',
      'Ines',
    ]);
  },
);

it("stores an attachment's new caption once", async () => {
  const app = await startApp();
  for (const text of ['Downloading…', '📷 Gate B4', '📷 Gate B4']) {
    await postMessages(app, 5000, [createMessage(null)], { text });
  }
  expect(app.getTexts()).toEqual(['Downloading…', '📷 Gate B4']);
});

it('stores each message that has no text once', async () => {
  const app = await startApp();
  const messages = [
    createMessage(null),
    createMessage(null, 1),
    SECOND_MESSAGE,
  ];
  await app.post({
    key: 'chat',
    text: 'Photo',
    messages: messages.slice(0, 1),
  });
  await postMessages(app, 40_000, messages);
  expect(app.getTexts()).toEqual(['Photo', 'Attachment', 'See you']);
});

it.each([
  ['is older than the oldest event', { sentAt: START_TIME - 120 * DAY_MS }, {}],
  ['has a renamed sender', { senderName: 'Mira' }, { senderName: 'Mira Salo' }],
  [
    'has a newly saved sender',
    { senderName: '+358 40 1234567', senderUri: 'tel:+358401234567' },
    { senderName: 'Mira' },
  ],
])(
  'does not restore a deleted message that %s',
  async (_, fields, repostedFields) => {
    const app = await startApp();
    await postMessages(app, 0, [{ ...FIRST_MESSAGE, ...fields }]);
    await app.deleteRecords();
    await postMessages(app, DAY_MS, [
      { ...FIRST_MESSAGE, ...fields, ...repostedFields },
    ]);
    expect(app.getTexts()).toEqual([]);
  },
);

it('does not restore a deleted message that a chat lists for six months', async () => {
  const app = await startApp();
  await postMessages(app, 0, [FIRST_MESSAGE]);
  await app.deleteRecords();
  for (let monthIndex = 0; monthIndex < 6; monthIndex += 1) {
    await postMessages(app, 31 * DAY_MS, [FIRST_MESSAGE]);
    expect(app.getTexts()).toEqual([]);
  }
});

it('does not store a message again whose record outlives its event', async () => {
  const app = await startApp({ dataset: { settings: { retentionDays: 90 } } });
  const message = createMessage('Gate B4', -DAY_MS / 2);
  await postMessages(app, 0, [message]);
  for (const dayCount of [30, 30, 29.75]) {
    await app.advanceTime(dayCount * DAY_MS);
  }
  expect(app.getEvents()).toEqual([]);
  await postMessages(app, 0, [message]);
  expect(app.getTexts()).toEqual(['Gate B4']);
});
