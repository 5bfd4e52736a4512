import { requestPermissionOrOpenSettings } from '../../src/application/permissions';
import { selectTexts } from '../../src/store/selectors/texts';
import { createMessage } from '../support/createItems';
import { recordWarnings } from '../support/recordWarnings';
import { flushPromises, startApp } from '../support/startApp';

const CONTACTS = [
  { displayName: 'Олена Бойко', phoneNumbers: [] },
  { displayName: 'Zoé', phoneNumbers: ['040 123 4567', '16100'] },
  { displayName: null, phoneNumbers: [''] },
];

recordWarnings();

let app;

beforeEach(async () => {
  app = await startApp();
  await app.simulator.setContacts(CONTACTS);
});

const postText = sender =>
  app.post({ messages: [createMessage('Hi', 0, sender)] });

function getCounts() {
  const { contactRows, unknownRows } = selectTexts(app.getState());
  return { contacts: contactRows.length, unknown: unknownRows.length };
}

it.each([
  [{ senderName: '\u2068Олена Бойко\u2069' }, 'contact'],
  [{ senderName: 'Zoe\u0301' }, 'contact'],
  [{ senderName: '\u202a+358 40 123\u20114567\u202c' }, 'contact'],
  [{ senderName: '(040) 123-4567' }, 'contact'],
  [{ senderName: '٠٤٠١٢٣٤٥٦٧' }, 'contact'],
  [{ senderName: 'Z', senderUri: 'tel:%2B358%2040%201234567' }, 'contact'],
  [{ senderName: '16100' }, 'contact'],
  [{ senderName: '1234567' }, 'unknown'],
  [{ senderName: '040 001 6100' }, 'unknown'],
  [{ senderName: 'Олена' }, 'unknown'],
  [{ senderName: 'Order 0401234567' }, 'unknown'],
  [{ senderName: 'Z', senderUri: 'content://contacts/0401234567' }, 'unknown'],
  [{ senderName: null }, 'none'],
])('classifies %j as %s', async (sender, senderKind) => {
  await postText(sender);
  expect(app.getRecords()).toMatchObject([{ senderKind }]);
});

it('lists a message with no sender under Unknown, and no other notification', async () => {
  await postText({ senderName: null });
  await app.post({ title: 'Zoé', text: 'Not a message' });
  expect(getCounts()).toEqual({ contacts: 0, unknown: 1 });
});

it('re-sorts earlier texts when the permission or the contacts change', async () => {
  await postText({ senderName: 'Zoé' });
  await postText({ senderName: 'Tomas' });
  await app.simulator.setPermission('contacts', 'denied');
  expect(getCounts()).toEqual({ contacts: 0, unknown: 2 });
  await app.simulator.setPermission('contacts', 'granted');
  expect(getCounts()).toEqual({ contacts: 1, unknown: 1 });
  await app.simulator.setContacts([
    ...CONTACTS,
    { displayName: 'Tomas', phoneNumbers: [] },
  ]);
  expect(getCounts()).toEqual({ contacts: 2, unknown: 0 });
  expect(JSON.stringify(await app.readStorage())).not.toContain('Бойко');
});

it.each([
  ['never ends', () => new Promise(() => {})],
  ['fails', () => Promise.reject(new Error('read failed'))],
])('captures and sorts while a read of contacts %s', async (_, getContacts) => {
  app.runtime.services.contacts.getContacts = getContacts;
  app.simulator.setForeground(true);
  await flushPromises();
  await postText({ senderName: 'Zoé' });
  expect(getCounts()).toEqual({ contacts: 1, unknown: 0 });
  expect(app.getActiveKeys()).toEqual([]);
});

it('opens system settings for a blocked permission', async () => {
  await app.simulator.setPermission('contacts', 'blocked');
  await app.dispatch(requestPermissionOrOpenSettings('contacts'));
  expect(app.simulator.getPhoneState().systemPage).toBe('permissions');
});

it('stays in the app when the user refuses the prompt a second time', async () => {
  await app.simulator.setPermission('contacts', 'denied');
  app.runtime.services.permissions.request = async () => {
    await app.advanceTime(2000);
    return 'blocked';
  };
  await app.dispatch(requestPermissionOrOpenSettings('contacts'));
  expect(app.simulator.getPhoneState().systemPage).toBeNull();
});

it('keeps the order of simultaneous messages when one sender is saved', async () => {
  await app.post({
    messages: [
      createMessage('First'),
      createMessage('Second', 0, { senderName: 'Ben' }),
    ],
  });
  expect(getCounts()).toEqual({ contacts: 0, unknown: 1 });
  await app.simulator.setContacts([{ displayName: 'Mira', phoneNumbers: [] }]);
  expect(app.getRows()).toMatchObject([{ record: { text: 'Second' } }]);
});
