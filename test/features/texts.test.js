import { DEFAULT_SMS_APP } from '../../dev/data/apps';
import { requestPermissionOrOpenSettings } from '../../src/application/permissions';
import { describeTextCollection } from '../../src/domain/inbox/describeTextCollection';
import { getSegmentGroups } from '../../src/domain/inbox/textSections';
import {
  selectTextGroups,
  selectUnreadContactNames,
  selectUnreadGroupContactNames,
} from '../../src/store/selectors/inbox';
import { createMessage } from '../support/createItems';
import { recordWarnings } from '../support/recordWarnings';
import { flushPromises, startApp } from '../support/startApp';

const CONTACTS = [
  { displayName: 'Олена Бойко', phoneNumbers: [] },
  { displayName: 'Zoé', phoneNumbers: ['040 123 4567', '16100'] },
  { displayName: 'Jón', phoneNumbers: ['555 0123'] },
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
  const countRows = segment =>
    getSegmentGroups(selectTextGroups(app.getState()), segment).flatMap(
      group => group.rows,
    ).length;
  return { contacts: countRows('contacts'), unknown: countRows('unknown') };
}

const getGroupIds = () =>
  selectTextGroups(app.getState()).map(group => group.id);

it.each([
  [{ senderName: '\u2068Олена Бойко\u2069' }, 'contact'],
  [{ senderName: 'Zoe\u0301' }, 'contact'],
  [{ senderName: '\u202a+358 40 123\u20114567\u202c' }, 'contact'],
  [{ senderName: '(040) 123-4567' }, 'contact'],
  [{ senderName: '٠٤٠١٢٣٤٥٦٧' }, 'contact'],
  [{ senderName: 'Z', senderUri: 'tel:%2B358%2040%201234567' }, 'contact'],
  [{ senderName: '16100' }, 'contact'],
  [{ senderName: '+354 555 0123' }, 'contact'],
  [{ senderName: '234567' }, 'unknown'],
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

it('keeps a group under Contacts when a stranger writes after a contact', async () => {
  for (const [index, senderName] of ['Zoé', 'Stranger'].entries()) {
    await app.post({
      key: 'choir',
      conversationTitle: 'Choir',
      messages: [createMessage('Hi', index, { senderName })],
    });
  }
  expect(getGroupIds()).toEqual(['contacts:groups']);
  expect(selectUnreadGroupContactNames(app.getState())).toEqual(['Zoé']);
  expect(selectUnreadContactNames(app.getState())).toEqual([]);
});

it('separates a contact and a stranger whom the SMS app posts on one key', async () => {
  for (const title of ['Zoé', '+358 50 765 4321']) {
    await app.post({ ...DEFAULT_SMS_APP, key: 'sms', title, text: 'Hi' });
  }
  expect(getGroupIds()).toEqual(['unknown:direct', 'contacts:direct']);
});

it.each([
  ['a second sender under one title as a group', 'Ben, Omar', 'unknown:groups'],
  ['a renamed sender as one-to-one', null, 'unknown:direct'],
])('lists %s', async (_, conversationTitle, expectedId) => {
  for (const [index, senderName] of ['Ben', 'Omar'].entries()) {
    await app.post({
      key: 'chat',
      conversationTitle,
      messages: [createMessage('Hi', index, { senderName })],
    });
  }
  expect(getGroupIds()).toEqual([expectedId]);
});

it('names each contact who has an unread message once, newest first', async () => {
  await postText({ senderName: 'Jón' });
  await app.markRecordsRead();
  for (const senderName of ['Zoé', 'Олена Бойко', 'Stranger', 'Zoé']) {
    await postText({ senderName });
  }
  expect(selectUnreadContactNames(app.getState())).toEqual([
    'Zoé',
    'Олена Бойко',
  ]);
});

it.each([
  [true, 'off', 'follow', 'Turn on Collect All', true],
  [true, 'collect_all', 'follow', 'Collect All is on', false],
  [true, 'collect_all', 'allow', 'stay in the status bar', true],
  [true, 'hide_all', 'follow', 'are not kept', true],
  [true, 'hide_all', 'collect', 'is set to Collect', false],
  [false, 'collect_all', 'collect', 'Nothing is being collected', false],
])(
  'describes canCollect %s, focus %s and the rule %s',
  (canCollect, focusMode, ruleMode, expectedText, canSetRule) => {
    expect(
      describeTextCollection({
        canCollect,
        focusMode,
        ruleMode,
        appLabel: 'Messages',
      }),
    ).toEqual({
      message: expect.stringContaining(expectedText),
      canSetRule,
    });
  },
);
