import { createMessage } from '../support/createItems';
import { START_TIME, startApp } from '../support/startApp';

it.each([
  [{ bigText: 'Cellar sensor is wet' }, 'Cellar sensor is wet'],
  [{ text: 'Thursday', bigText: 'Thursday\nRoom 412' }, 'Thursday\nRoom 412'],
  [{ text: '2 mails', textLines: ['One', null, 'Two'] }, '2 mails\nOne\nTwo'],
  [{ text: 'Room 412 at…', bigText: 'Room 412\nat noon' }, 'Room 412\nat noon'],
  [{ text: 'Room 412 ...', bigText: 'Room 412, noon' }, 'Room 412, noon'],
  [{ bigText: 'Agenda', textLines: ['One'] }, 'Agenda\nOne'],
  [{ text: 'Short', bigText: ' \u200b' }, 'Short'],
  [{ text: '1 message', messages: [createMessage('Hi')] }, 'Hi'],
  [{ text: 'Photo', messages: [createMessage(null)] }, 'Photo'],
  [{ title: 'Only a title' }, ''],
  [{ text: 123456 }, '123456'],
  [{ text: 'Kept', title: {}, textLines: 'x', messages: 7 }, 'Kept'],
  [{ text: 'Kept', flags: 'x', category: 4, appLabel: [] }, 'Kept'],
  [{ text: 'Kept', messages: [null] }, 'Kept'],
  [{ text: 'Kept', key: '__proto__', packageName: '__proto__' }, 'Kept'],
  [{ text: 'Kept', key: 'constructor', groupKey: '__proto__' }, 'Kept'],
])('stores all the text of %j', async (fields, expectedText) => {
  const app = await startApp();
  await app.post(fields);
  await app.restart();
  expect(app.getTexts()).toEqual([expectedText]);
  expect(app.getState().rules).toHaveLength(1);
  expect(app.getActiveKeys()).toEqual([]);
});

it.each([
  ['has no text', {}],
  ['has only whitespace', { title: ' ', text: '\n\u200e' }],
  ['is redacted', { text: 'Sensitive content hidden', isRedacted: true }],
  ['exceeds 16,000 characters', { text: 'x'.repeat(16_001) }],
  ['has an overlong subText', { text: 'x', subText: 'x'.repeat(16_000) }],
  ['has an overlong message', { messages: [{ text: 'x'.repeat(16_001) }] }],
])('allows a notification that %s', async (_, fields) => {
  const app = await startApp();
  await app.post({ key: 'a', ...fields });
  expect(app.getRecords()).toEqual([]);
  expect(app.getActions()).toEqual(['allowed']);
  expect(app.getActiveKeys()).toEqual(['a']);
});

it.each([
  { key: null },
  { key: 7 },
  { packageName: null },
  { packageName: '' },
])('leaves a payload with %j in the status bar', async fields => {
  const app = await startApp();
  await app.post({ text: 'Text', ...fields });
  expect(app.getEvents()).toEqual([]);
  expect(app.getActiveKeys()).toHaveLength(1);
});

it('stores a post with an invalid postedAt at the current time', async () => {
  const app = await startApp();
  await app.post({ text: 'Kept', postedAt: 'yesterday' });
  expect(app.getRecords()).toMatchObject([{ postedAt: START_TIME }]);
});

it('stores 16,000 characters whole', async () => {
  const app = await startApp();
  await app.post({ text: 'x'.repeat(16_000) });
  expect(app.getTexts()[0]).toHaveLength(16_000);
});

it('stores every field of a text, under the id of its event', async () => {
  const app = await startApp();
  await app.post({
    key: 'sms-1',
    packageName: 'example.sms',
    appLabel: 'Messages',
    isFromDefaultSmsApp: true,
    title: '+358 40 123 4567',
    text: 'On my way',
  });
  expect(app.getRecords()).toEqual([
    {
      id: app.getEvents()[0].id,
      key: 'sms-1',
      packageName: 'example.sms',
      appLabel: 'Messages',
      title: '+358 40 123 4567',
      text: 'On my way',
      postedAt: START_TIME,
      capturedAt: START_TIME,
      category: null,
      isRead: false,
      isMessage: true,
      senderName: '+358 40 123 4567',
      senderNumber: '358401234567',
      senderKind: 'unknown',
      isWorkProfile: false,
      contentIntentAvailable: true,
      isFromDefaultSmsApp: true,
    },
  ]);
});

it('stores a collapsed text, a different big text and the subText', async () => {
  const app = await startApp();
  await app.post({
    text: 'Water leak in the cellar',
    bigText: 'Sensor 4 changed state',
    subText: 'Cottage',
  });
  await app.restart();
  expect(app.getRecords()).toMatchObject([
    {
      text: 'Water leak in the cellar\nSensor 4 changed state',
      subText: 'Cottage',
    },
  ]);
});

it.each([
  [{}, ['Mira'], undefined],
  [{ conversationTitle: '\u2068Mira\u2069 (2)' }, ['Mira'], undefined],
  [{ isGroupConversation: true }, ['Mira'], true],
  [{ conversationTitle: 'Choir' }, ['Mira'], true],
  [{}, ['Mira', 'Omar'], true],
])(
  'with %j and the senders %j, isGroupConversation is %s',
  async (fields, senderNames, expected) => {
    const app = await startApp();
    const messages = senderNames.map(senderName => ({
      text: 'Hi',
      senderName,
    }));
    await app.post({ ...fields, messages });
    expect(app.getRecords().map(record => record.isGroupConversation)).toEqual(
      senderNames.map(() => expected),
    );
  },
);
