import { searchContacts } from '../../src/domain/rules/searchContacts';
import {
  classifySender,
  getContactIndex,
  parseSender,
} from '../../src/domain/senders';

const CONTACTS = [
  { displayName: 'Päivi Mäkelä', phoneNumbers: ['040 123 4567'] },
  { displayName: 'Mira', phoneNumbers: ['+44 7700 900109'] },
  { displayName: 'Mira', phoneNumbers: ['+44 7700 900109', '555 0123'] },
  { displayName: null, phoneNumbers: ['112'] },
];

it.each([
  ['555 0123', '+354 555 0123', 'contact'],
  ['+354 555 0123', '555 0123', 'contact'],
  ['+354 555 0123', '+1 212 555 0123', 'unknown'],
  ['040 123 4567', '+358 40 123 4567', 'contact'],
  ['९८७६५ ४३२१०', '+91 98765 43210', 'contact'],
  ['550123', '550123', 'contact'],
  ['550123', '555 0123', 'unknown'],
  ['+354 555 0123', '550123', 'unknown'],
])('with the contact %s, the sender %s is %s', (number, title, senderKind) => {
  const contactIndex = getContactIndex([
    { displayName: 'Jón', phoneNumbers: [number] },
  ]);
  expect(classifySender(parseSender(title), contactIndex)).toBe(senderKind);
});

it.each([
  ['', ['Mira', 'Päivi Mäkelä']],
  [' makela PAI', ['Päivi Mäkelä']],
  ['07700 900109', ['Mira']],
  ['07700', ['Mira']],
  ['0044 7700', ['Mira']],
  ['5550123', ['Mira']],
  ['\u202a+358 40 1234567\u202c', ['Päivi Mäkelä']],
  ['Omar', []],
])('searching contacts for %j finds %j', (query, names) => {
  expect(
    searchContacts(CONTACTS, query).map(contact => contact.displayName),
  ).toEqual(names);
});
