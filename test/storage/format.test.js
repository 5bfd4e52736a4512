import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { deleteRow } from '../../src/application/inbox';
import { getItems } from '../../src/store/chunkedList';
import { LIST_NAMES, VALUE_NAMES } from '../../src/store/persistence/format';
import version1 from '../fixtures/storage/version1.json';
import { createMessage } from '../support/createItems';
import { startApp } from '../support/startApp';

const encodeValues = values =>
  Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
  );

async function startWithValues(values) {
  const storage = createMemoryStorage();
  await storage.setMany(encodeValues(values));
  return startApp({ storage, focusMode: null });
}

it('opens format version 1 whole and unchanged', async () => {
  const app = await startWithValues(version1);
  for (const name of LIST_NAMES) {
    expect(getItems(app.getState()[name])).toEqual(version1[`${name}:0`]);
  }
  for (const name of VALUE_NAMES) {
    expect(app.getState()[name]).toEqual(version1[name]);
  }
  expect(await app.readStorage()).toEqual(encodeValues(version1));
});

it('derives the ids of version 1, so that a deleted message stays deleted', async () => {
  const app = await startWithValues(version1);
  await app.dispatch(deleteRow('chat'));
  await app.post({ key: 'chat', messages: [createMessage('See you 👋')] });
  expect(app.getTexts()).toEqual(['Paid €40']);
});

it('opens data in which the timer and the allowlist were never set', async () => {
  const values = { ...version1 };
  delete values.focus;
  delete values.allowlist;
  const app = await startWithValues(values);
  expect(app.getState()).toMatchObject({
    focus: { mode: 'off', endsAt: null },
    allowlist: { people: [], words: [] },
  });
  expect(await app.readStorage()).toEqual(encodeValues(values));
});
