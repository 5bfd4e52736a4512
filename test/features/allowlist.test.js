import { setRuleMode } from '../../src/application/rules';
import { parsePerson, parseWords } from '../../src/domain/allowlistInput';
import { createArray, createMessage } from '../support/createItems';
import { startApp } from '../support/startApp';

const allowlist = {
  people: ['Noor Haddad', ' tomas  lind', '040 123 4567'].map(
    input => parsePerson(input, []).person,
  ),
  words: ['outage', 'code', 'Café', 'c++', 'a.c', 'on call', '验证码', 'код'],
};

const createText = sender => ({ messages: [createMessage('Hi', 0, sender)] });

it.each([
  [createText({ senderName: 'Noor Haddad' }), 'allowed'],
  [{ text: 'OUTAGE in billing' }, 'allowed'],
  [{ text: 'Lunch?' }, 'collected'],
  [createText({ senderName: 'Tomas Lind' }), 'allowed'],
  [createText({ senderUri: 'tel:+358401234567' }), 'allowed'],
  [createText({ senderName: 'Noor' }), 'collected'],
  [{ title: 'Noor Haddad', text: 'An email' }, 'allowed'],
  [
    { messages: [createMessage('An outage'), createMessage('Hi', 1)] },
    'allowed',
  ],
  [
    {
      messages: [
        createMessage('outage', 0, { isOutgoing: true }),
        createMessage('Hi'),
      ],
    },
    'collected',
  ],
  [{ title: 'Your code', text: '1234' }, 'allowed'],
  [{ text: 'Code: 1234', bigText: 'Enter 1234' }, 'allowed'],
  [{ text: 'Scan the barcode' }, 'collected'],
  [{ text: 'A barcode and a code' }, 'allowed'],
  [{ text: 'At the CAFE.' }, 'allowed'],
  [{ text: 'New c++ job' }, 'allowed'],
  [{ text: 'abc' }, 'collected'],
  [{ text: 'You are on\ncall' }, 'allowed'],
  [{ text: '您的验证码是1234' }, 'allowed'],
  [{ text: '您的code是1234' }, 'allowed'],
  [{ text: 'Ваш штрихкод' }, 'collected'],
])('%j is %s', async (fields, action) => {
  const app = await startApp({ dataset: { allowlist } });
  await app.post(fields);
  expect(new Set(app.getActions())).toEqual(new Set([action]));
});

it('comes before a Collect rule', async () => {
  const app = await startApp({ dataset: { allowlist } });
  const source = { packageName: 'example.pager', appLabel: 'Pager' };
  await app.dispatch(setRuleMode(source, 'collect'));
  await app.post({ ...source, key: 'a', text: 'Outage' });
  expect(app.getActiveKeys()).toEqual(['a']);
});

it.each([
  ['  urgent ', { words: ['urgent'] }],
  ['urgent, on  call,ASAP, asap', { words: ['urgent', 'on call', 'ASAP'] }],
  ['1,000', { words: ['1,000'] }],
  [' , \u200b', { error: 'Type a word first' }],
  ['CAFE', { error: 'Already on your list' }],
  ['x'.repeat(61), { error: 'Use at most 60 characters' }],
  [
    createArray(200, index => `w${index}`).join(),
    { error: 'You can list up to 200 words' },
  ],
])('parses word input %#', (input, expected) => {
  expect(parseWords(input, ['Café'])).toEqual(expected);
});

it.each([
  [' ', 'Type a name or number first'],
  ['NOOR HADDAD', 'Already on your list'],
  ['x'.repeat(61), 'Use at most 60 characters'],
])('rejects the person %j', (input, error) => {
  expect(parsePerson(input, allowlist.people)).toEqual({ error });
});

it.each([
  [['code'], 'allowed'],
  [[], 'hidden'],
])(
  'under Hide All with the words %j, a redacted post is %s',
  async (words, action) => {
    const app = await startApp({
      focusMode: 'hide_all',
      dataset: { allowlist: { words } },
    });
    await app.post({ text: 'Sensitive content hidden', isRedacted: true });
    expect(app.getActions()).toEqual([action]);
  },
);
