import { setFocusMode } from '../../src/application/focus';
import { DAY_MS } from '../../src/domain/durations';
import { createMessage } from '../support/createItems';
import { START_TIME, startApp } from '../support/startApp';
import { FIRST_MESSAGE, postMessages, SECOND_MESSAGE } from './support';

it('stores each message of a conversation once', async () => {
  const app = await startApp();
  await postMessages(app, 0, [FIRST_MESSAGE]);
  await postMessages(app, 40_000, [FIRST_MESSAGE, SECOND_MESSAGE], {
    title: 'Mira (2 messages)',
  });
  expect(app.getTexts()).toEqual([FIRST_MESSAGE.text, SECOND_MESSAGE.text]);
  expect(app.getActions()).toEqual(['collected', 'collected']);
});

it('keeps a reposted message read, and a later identical one unread', async () => {
  const app = await startApp();
  await postMessages(app, 0, [createMessage('ok')]);
  await app.markRecordsRead();
  await postMessages(app, 1_800_000, [createMessage('ok')]);
  expect(app.getRecords()).toMatchObject([{ isRead: true }]);
  expect(app.getEvents()).toHaveLength(1);
  expect(app.getActiveKeys()).toEqual([]);

  await postMessages(app, 100_000, [
    createMessage('ok'),
    createMessage('ok', 1_900_000),
  ]);
  expect(app.getRecords()).toMatchObject([{ isRead: true }, { isRead: false }]);
});

it('does not restore a deleted message that is reposted after a restart', async () => {
  const app = await startApp();
  await postMessages(app, 0, [FIRST_MESSAGE]);
  await app.deleteRecords();
  await app.restart();
  await postMessages(app, 40_000, [FIRST_MESSAGE, SECOND_MESSAGE]);
  expect(app.getTexts()).toEqual(['See you']);
});

it.each(['collect_all', 'off'])(
  'stores a hidden message that a collected post carries, after focus %s',
  async focusMode => {
    const app = await startApp({ focusMode: 'hide_all' });
    await postMessages(app, 0, [FIRST_MESSAGE]);
    await app.dispatch(setFocusMode(focusMode));
    await postMessages(app, 40_000, [FIRST_MESSAGE, SECOND_MESSAGE]);
    await app.dispatch(setFocusMode('collect_all'));
    expect(app.getTexts()).toEqual([FIRST_MESSAGE.text, SECOND_MESSAGE.text]);
    expect(app.getActions()).toEqual(['collected', 'collected']);
  },
);

it('keeps two identical messages that have the same time', async () => {
  const app = await startApp();
  await postMessages(app, 0, [createMessage('ok')]);
  await postMessages(app, 500, [createMessage('ok'), createMessage('ok')]);
  expect(app.getTexts()).toEqual(['ok', 'ok']);
});

it("omits the user's own replies", async () => {
  const app = await startApp();
  await postMessages(app, 0, [
    FIRST_MESSAGE,
    createMessage('Thanks', 0, { isOutgoing: true }),
    SECOND_MESSAGE,
  ]);
  expect(app.getTexts()).toEqual([FIRST_MESSAGE.text, SECOND_MESSAGE.text]);
  expect(app.getActiveKeys()).toEqual([]);
});

it.each(['collect_all', 'hide_all'])(
  'leaves a conversation whose newest message is outgoing under %s',
  async focusMode => {
    const app = await startApp({ focusMode: 'off' });
    const messages = [
      createMessage('7 pm?'),
      { text: 'Reply not sent', isOutgoing: true },
    ];
    await postMessages(app, 0, messages);
    await app.dispatch(setFocusMode(focusMode));
    await postMessages(app, 1000, messages);
    expect(app.getEvents()).toEqual([]);
    expect(app.getActiveKeys()).toEqual(['chat']);
  },
);

it('dates a message with a future sentAt at its post, and stores it once', async () => {
  const app = await startApp();
  await postMessages(app, 0, [createMessage('Early', DAY_MS)]);
  await postMessages(app, 90_000, [createMessage('Early', DAY_MS)]);
  expect(app.getRecords()).toMatchObject([{ postedAt: START_TIME }]);
});

it('dates a message whose sentAt is in seconds at its post', async () => {
  const app = await startApp();
  await postMessages(app, 0, [{ ...FIRST_MESSAGE, sentAt: START_TIME / 1000 }]);
  expect(app.getEvents()).toMatchObject([{ postedAt: START_TIME }]);
});
