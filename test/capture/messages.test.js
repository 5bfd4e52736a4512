import { setFocusMode } from '../../src/application/focus';
import { deleteRow } from '../../src/application/inbox';
import { DAY_MS } from '../../src/domain/durations';
import { allRowsRead } from '../../src/store/notificationsSlice';
import { createMessage } from '../support/createItems';
import { START_TIME, startApp } from '../support/startApp';

const FIRST = createMessage('Gate changed to B4');
const SECOND = createMessage('See you', 40_000);

async function postAfter(app, delayMs, messages, title = 'Mira') {
  await app.advanceTime(delayMs);
  await app.post({ key: 'chat', title, messages });
}

it('stores each message of a conversation once, under one row', async () => {
  const app = await startApp();
  await postAfter(app, 0, [FIRST]);
  await postAfter(app, 40_000, [FIRST, SECOND], 'Mira (2 messages)');
  expect(app.getRows()).toMatchObject([
    { record: { text: 'See you' }, earlierCount: 1 },
  ]);
  expect(app.getActions()).toEqual(['collected', 'collected']);
});

it('keeps a reposted message read, and a later identical one unread', async () => {
  const app = await startApp();
  await postAfter(app, 0, [createMessage('ok')]);
  await app.dispatch(allRowsRead());
  await postAfter(app, 1_800_000, [createMessage('ok')]);
  expect(app.getRecords()).toMatchObject([{ isRead: true }]);
  expect(app.getEvents()).toHaveLength(1);
  expect(app.getActiveKeys()).toEqual([]);

  await postAfter(app, 100_000, [
    createMessage('ok'),
    createMessage('ok', 1_900_000),
  ]);
  expect(app.getRecords()).toMatchObject([{ isRead: true }, { isRead: false }]);
});

it('does not restore a deleted message that is reposted after a restart', async () => {
  const app = await startApp();
  await postAfter(app, 0, [FIRST]);
  await app.dispatch(deleteRow('chat'));
  await app.restart();
  await postAfter(app, 40_000, [FIRST, SECOND]);
  expect(app.getTexts()).toEqual(['See you']);
});

it.each(['collect_all', 'off'])(
  'does not store a hidden message that is reposted with focus %s',
  async focusMode => {
    const app = await startApp({ focusMode: 'hide_all' });
    await postAfter(app, 0, [FIRST]);
    await app.dispatch(setFocusMode(focusMode));
    await postAfter(app, 40_000, [FIRST, SECOND]);
    await app.dispatch(setFocusMode('collect_all'));
    expect(app.getTexts()).toEqual(['See you']);
    expect(app.getActions()).toEqual(['hidden', 'collected']);
  },
);

it('keeps two identical messages that have the same time', async () => {
  const app = await startApp();
  await postAfter(app, 0, [createMessage('ok')]);
  await postAfter(app, 500, [createMessage('ok'), createMessage('ok')]);
  expect(app.getTexts()).toEqual(['ok', 'ok']);
});

it("omits the user's own replies", async () => {
  const app = await startApp();
  await postAfter(app, 0, [
    FIRST,
    createMessage('Thanks', 0, { isOutgoing: true }),
  ]);
  expect(app.getTexts()).toEqual([FIRST.text]);
  expect(app.getActiveKeys()).toEqual([]);
});

it('leaves a conversation that has only replies', async () => {
  const app = await startApp();
  await postAfter(app, 0, [createMessage('Thanks', 0, { isOutgoing: true })]);
  expect(app.getEvents()).toEqual([]);
  expect(app.getActiveKeys()).toEqual(['chat']);
});

it('dates a message with a future sentAt at its post, and stores it once', async () => {
  const app = await startApp();
  await postAfter(app, 0, [createMessage('Early', DAY_MS)]);
  await postAfter(app, 90_000, [createMessage('Early', DAY_MS)]);
  expect(app.getRecords()).toMatchObject([{ postedAt: START_TIME }]);
});

it('prefers a duplicate to a loss for messages with no sentAt', async () => {
  const app = await startApp();
  const message = { text: 'ok', sentAt: null };
  await postAfter(app, 0, [message, message]);
  await postAfter(app, 1000, [message, message]);
  expect(app.getRecords()).toHaveLength(2);
  await postAfter(app, 5000, [message, message]);
  expect(app.getRecords()).toHaveLength(4);
});

it('stores each message that has no text once', async () => {
  const app = await startApp();
  const messages = [createMessage(null), createMessage(null, 1), SECOND];
  await app.post({
    key: 'chat',
    text: 'Photo',
    messages: messages.slice(0, 1),
  });
  await postAfter(app, 40_000, messages);
  expect(app.getTexts()).toEqual(['Photo', 'Attachment', 'See you']);
});

it.each([
  ['is older than the oldest event', { sentAt: START_TIME - 120 * DAY_MS }, {}],
  [
    'has a newly saved sender',
    { senderName: '+358 40 1234567', senderUri: 'tel:+358401234567' },
    { senderName: 'Mira' },
  ],
])(
  'does not restore a deleted message that %s',
  async (_, fields, repostedFields) => {
    const app = await startApp();
    await postAfter(app, 0, [{ ...FIRST, ...fields }]);
    await app.dispatch(deleteRow('chat'));
    await postAfter(app, DAY_MS, [{ ...FIRST, ...fields, ...repostedFields }]);
    expect(app.getTexts()).toEqual([]);
  },
);

it('dates a message whose sentAt is in seconds at its post', async () => {
  const app = await startApp();
  await postAfter(app, 0, [{ ...FIRST, sentAt: START_TIME / 1000 }]);
  expect(app.getEvents()).toMatchObject([{ postedAt: START_TIME }]);
});
