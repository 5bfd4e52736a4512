import { addPeople, removePerson } from '../../src/application/rules';
import { parsePeople } from '../../src/domain/rules/allowlistInput';
import {
  getPersonLabel,
  getRecordPerson,
} from '../../src/domain/rules/allowlistPeople';
import { selectIsSenderAllowed } from '../../src/store/selectors/rules';
import { createArray, createMessage } from '../support/createItems';
import { startApp } from '../support/startApp';
import { createPeople, postAndGetAction } from './support';

const MIRA = { displayName: 'Mira', phoneNumbers: ['+44 7700 900109'] };
const GROUP = { category: 'msg', isGroupConversation: true };

const createText = sender => ({ messages: [createMessage('Hi', 0, sender)] });
const getLabels = app => app.getState().allowlist.people.map(getPersonLabel);

it.each([
  ['Aino', createText({ senderName: 'Aino Korhonen' }), 'allowed'],
  ['Aino', createText({ senderName: 'Kaino' }), 'collected'],
  ['Dr. O’Neil', createText({ senderName: "Dr O'Neil" }), 'allowed'],
  ['Anna Maria', createText({ senderName: 'Anna-Maria' }), 'allowed'],
  ['Ben ❤️', createText({ senderName: 'Ben' }), 'allowed'],
  ['❤️', createText({ senderName: '❤️' }), 'allowed'],
  ['❤️', createText({ senderName: 'Ben' }), 'collected'],
  ['Mum', { ...GROUP, title: 'Gift for Mum', text: 'Ben: Hi' }, 'collected'],
  ['Mum', { ...GROUP, title: 'Gift for Mum: Ben' }, 'collected'],
  ['Mum', { ...GROUP, title: 'Family', text: 'Mum: Hi' }, 'allowed'],
  [
    'Mum',
    { ...GROUP, conversationTitle: 'Family', title: 'Mum', text: 'Note: Hi' },
    'allowed',
  ],
  ['Mum', { category: 'msg', title: 'Mum, Ben', text: 'Ben: Hi' }, 'collected'],
  [
    'Tomas Lind',
    { category: 'msg', title: 'Lind, Tomas', text: 'Note: Hi' },
    'allowed',
  ],
  ['Aino Korhonen', createText({ senderName: 'Aino' }), 'collected'],
  [
    ' paivi  makela',
    createText({ senderName: '\u2068Päivi Mäkelä\u2069 🌷' }),
    'allowed',
  ],
  ['민수', createText({ senderName: '김민수' }), 'allowed'],
  ['민수', createText({ senderName: '김민숙' }), 'collected'],
  [
    'Tomas Lind',
    { category: 'msg', title: 'Tomas Lind (2 messages)' },
    'allowed',
  ],
  [
    'Tomas Lind',
    { ...createText({ senderName: 'T' }), title: 'Tomas Lind (2)' },
    'allowed',
  ],
  ['Tomas Lind', { category: 'email', title: 'Lind, Tomas' }, 'allowed'],
  ['Tomas Lind', { title: 'Tomas Lind' }, 'allowed'],
  ['Tomas Lind', { title: 'Tomas Lind liked your photo' }, 'collected'],
  [
    'Tomas Lind',
    { category: 'email', title: 'Ben', text: 'Ask Tomas Lind' },
    'collected',
  ],
  ['040 123 4567', createText({ senderUri: 'tel:%2B358401234567' }), 'allowed'],
  ['040 123 4567', createText({ senderKey: '+358401234567' }), 'allowed'],
  [
    '٠٤٠١٢٣٤٥٦٧',
    { category: 'msg', title: '+358 40 1234567 (2 messages)' },
    'allowed',
  ],
  ['040 123 4567', createText({ senderUri: 'tel:+358401234568' }), 'collected'],
])('with %j listed, %j is %s', async (input, fields, action) => {
  const app = await startApp();
  await app.dispatch(addPeople(createPeople(input)));
  expect(await postAndGetAction(app, { text: 'Hi', ...fields })).toBe(action);
});

it.each(['before', 'after'])(
  'matches a typed number to a contact saved %s it, also after a headless start',
  async order => {
    const app = await startApp({ focusMode: 'hide_all' });
    await app.simulator.setContacts(order === 'before' ? [MIRA] : []);
    await app.dispatch(addPeople(createPeople('07700 900109')));
    await app.simulator.setContacts([MIRA]);
    await app.simulator.setForeground(false);
    await app.restart();

    expect(app.getState().device.contacts).toEqual([]);
    expect(await postAndGetAction(app, createText())).toBe('allowed');
  },
);

it('follows a renamed contact, and keeps the name when access is revoked', async () => {
  const app = await startApp();
  await app.dispatch(addPeople([MIRA]));
  await app.simulator.setContacts([{ ...MIRA, displayName: 'Sister' }]);
  await app.simulator.setPermission('contacts', 'denied');
  expect(
    await postAndGetAction(app, createText({ senderName: 'Sister' })),
  ).toBe('allowed');
});

it('keeps two contacts with one landline apart', async () => {
  const [mum, dad] = ['Mum', 'Dad'].map(displayName => ({
    ...MIRA,
    displayName,
  }));
  const app = await startApp();
  await app.simulator.setContacts([mum, dad]);
  await app.dispatch(addPeople([mum, dad]));
  await app.dispatch(removePerson(dad));

  expect(getLabels(app)).toEqual(['Mum']);
  expect(await postAndGetAction(app, createText({ senderName: 'Dad' }))).toBe(
    'collected',
  );
});

it.each(['mira', '07700 900109', 'mira, 07700 900109'])(
  'merges the typed %j with the picked contact',
  async input => {
    const app = await startApp();
    await app.dispatch(addPeople(createPeople(input)));
    await app.dispatch(addPeople([MIRA]));
    expect(getLabels(app)).toEqual(['Mira']);
  },
);

it.each([
  [createText({ senderName: 'Noor' }), 'Noor'],
  [{ category: 'msg', title: 'Noor (3 messages)' }, 'Noor'],
  [{ category: 'msg', title: '+44 7700 900109' }, '+44 7700 900109'],
  [{ category: 'email', title: 'City Library' }, 'City Library'],
])('allows the sender of the collected %j', async (fields, label) => {
  const app = await startApp();
  await app.post({ text: 'Hi', ...fields });
  const [record] = app.getRecords();
  expect(selectIsSenderAllowed(app.getState(), record)).toBe(false);
  await app.dispatch(addPeople([getRecordPerson(record)]));

  expect(getLabels(app)).toEqual([label]);
  expect(selectIsSenderAllowed(app.getState(), record)).toBe(true);
  expect(await postAndGetAction(app, { text: 'Hi', ...fields })).toBe(
    'allowed',
  );
});

it('finds no person in a record that is neither a message nor an email', async () => {
  const app = await startApp();
  await app.post({ title: 'Evening briefing' });
  expect(getRecordPerson(app.getRecords()[0])).toBeNull();
});

it.each([
  ['Sanna, Omar', ['Sanna', 'Omar']],
  ['Sandra And Omar & Ben', ['Sandra', 'Omar', 'Ben']],
  ['"Sanna"; sanna,\nMIRA,', ['Sanna']],
  ['0401234567,0407654321', ['0401234567', '0407654321']],
])('parses the people %j', (input, names) => {
  expect(parsePeople(input, [MIRA]).items.map(getPersonLabel)).toEqual(names);
});

it.each([
  [' , ', 'Type a name or number first'],
  ['MIRA', 'Already on your list'],
  ['07700-900109', 'Already on your list'],
  ['x'.repeat(61), 'Use at most 60 characters'],
  [
    createArray(200, index => `P${index}`).join(),
    'You can list up to 200 people',
  ],
])('rejects people input %#', (input, error) => {
  expect(parsePeople(input, [MIRA])).toEqual({ error });
});
