import { setFocusMode } from '../../src/application/focus';
import { MINUTE_MS } from '../../src/domain/durations';
import { startApp } from '../support/startApp';
import { createPeople, postAndGetAction } from './support';

const GROUP = { conversationTitle: 'Study group', isGroupConversation: true };

/** Starts a chat whose every post carries all of its earlier messages. */
async function startChat(focusMode, chatFields) {
  const allowlist = { people: createPeople('Tomas'), words: ['urgent'] };
  const app = await startApp({ focusMode, dataset: { allowlist } });
  const messages = [];
  async function postMessages(lines, delayMs = MINUTE_MS) {
    await app.advanceTime(delayMs);
    for (const line of lines) {
      const [senderName, text] = line.split(': ');
      messages.push({ senderName, text, sentAt: app.simulator.getTime() });
    }
    return postAndGetAction(app, {
      key: 'chat',
      ...chatFields,
      messages: [...messages],
    });
  }
  return { app, postMessages };
}

describe.each(['collect_all', 'hide_all'])('with focus %s', focusMode => {
  it.each([
    'Tomas: Lunch?',
    'Ines: This is urgent',
    'Ines: Your login code is 482913',
  ])(
    'allows %j in a group, and collects it with the next message',
    async line => {
      const { app, postMessages } = await startChat(focusMode, GROUP);
      expect(await postMessages([line])).toBe('allowed');
      expect(await postMessages(['Ben: Sure'])).toBe('collected');
      expect(await postMessages(['Omar: Later'])).toBe('collected');
      expect(app.getTexts()).toEqual([line.split(': ')[1], 'Sure', 'Later']);
    },
  );

  it('keeps a one-to-one chat in the status bar for 5 minutes after a code', async () => {
    const { app, postMessages } = await startChat(focusMode);
    expect(await postMessages(['Bank: Your login code is 4821'])).toBe(
      'allowed',
    );
    expect(await postMessages(['Bank: Welcome'], 5 * MINUTE_MS)).toBe(
      'allowed',
    );
    expect(await postMessages(['Bank: New statement'])).toBe('collected');
    expect(app.getRecords()).toHaveLength(3);
  });
});

it('hides a group in which no message matches', async () => {
  const { postMessages } = await startChat('hide_all', GROUP);
  expect(await postMessages(['Ben: Has Tomas left?'])).toBe('hidden');
  expect(await postMessages(['Omar: Yes'])).toBe('hidden');
});

it.each([
  { title: 'Tomas, Ben, Omar' },
  { title: 'Tomas & Ben' },
  { title: 'Gift for Tomas', isGroupConversation: true },
  { title: 'Gift for Tomas: Ben', conversationTitle: 'Gift for Tomas' },
])('does not allow Ben because of the group title in %j', async chatFields => {
  const { postMessages } = await startChat('collect_all', chatFields);
  expect(await postMessages(['Ben: Hi'])).toBe('collected');
});

it('keeps a post whose listed message is new but not the newest, also in a backfill', async () => {
  const { app, postMessages } = await startChat('off', GROUP);
  await postMessages(['Tomas: Call me', 'Ben: Hi']);
  await app.dispatch(setFocusMode('collect_all'));
  await app.restart();
  expect(app.getActiveKeys()).toEqual(['chat']);
});
