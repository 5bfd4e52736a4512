import { getItems } from '../../src/store/chunkedList';
import { LIST_NAMES, VALUE_NAMES } from '../../src/store/persistence/format';
import version2 from '../fixtures/storage/version2.json';
import { createMessage } from '../support/createItems';
import { START_TIME } from '../support/startApp';
import { encodeValues, startWithValues } from './support';

it('opens format version 2 whole and unchanged', async () => {
  const app = await startWithValues(version2);
  for (const name of LIST_NAMES) {
    expect(getItems(app.getState()[name])).toEqual(version2[`${name}:0`]);
  }
  for (const name of VALUE_NAMES) {
    expect(app.getState()[name]).toEqual(version2[name]);
  }
  expect(await app.readStorage()).toEqual(encodeValues(version2));
});

it.each([
  { key: 'chat', messages: [createMessage('See you 👋')] },
  {
    key: 'group',
    isGroupConversation: true,
    messages: [{ text: '2호선', senderName: 'Omar', sentAt: null }],
  },
  {
    key: 'bank',
    title: 'Payment',
    text: 'Paid €40',
    subText: 'Visa',
    occurredAt: START_TIME,
  },
])('derives the stored id of $key, so it stays deleted', async fields => {
  const app = await startWithValues(version2);
  await app.deleteRecords();
  await app.post(fields);
  expect(app.getTexts()).toEqual([]);
  expect(app.getActiveKeys()).toEqual([]);
});

it('gives a missing value its default', async () => {
  const values = { ...version2 };
  delete values.focus;
  delete values.allowlist;
  const app = await startWithValues(values);
  expect(app.getState()).toMatchObject({
    focus: { mode: 'off', endsAt: null },
    allowlist: { allowsCodes: true, allowsReminders: true, people: [] },
  });
  expect(await app.readStorage()).toEqual(encodeValues(values));
});
