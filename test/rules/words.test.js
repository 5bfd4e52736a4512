import { parseWords } from '../../src/domain/rules/allowlistInput';
import { createArray, createMessage } from '../support/createItems';
import { startApp } from '../support/startApp';
import { postAndGetAction } from './support';

const words = [
  'outage',
  'code',
  'Café',
  'c++',
  'a.c',
  'on call',
  '紧急',
  'код',
];

it.each([
  [{ text: 'OUTAGE in billing' }, 'allowed'],
  [{ title: 'Outage' }, 'allowed'],
  [{ subText: 'Outage' }, 'allowed'],
  [{ text: 'Billing', bigText: 'An outage' }, 'allowed'],
  [
    {
      messages: [
        createMessage('outage', 0, { isOutgoing: true }),
        createMessage('Hi'),
      ],
    },
    'collected',
  ],
  [{ text: 'Lunch?' }, 'collected'],
  [{ text: 'Scan the barcode' }, 'collected'],
  [{ text: 'A barcode and a code' }, 'allowed'],
  [{ text: 'At the CAFE.' }, 'allowed'],
  [{ text: 'New c++ job' }, 'allowed'],
  [{ text: 'abc' }, 'collected'],
  [{ text: 'You are on\ncall' }, 'allowed'],
  [{ text: '有紧急情况' }, 'allowed'],
  [{ text: '您的code在哪' }, 'allowed'],
  [{ text: 'Ваш штрихкод' }, 'collected'],
])('%j is %s', async (fields, action) => {
  const app = await startApp({ dataset: { allowlist: { words } } });
  expect(await postAndGetAction(app, fields)).toBe(action);
});

it.each([
  ['  urgent ', { items: ['urgent'] }],
  ['urgent, “on  call”;ASAP, asap', { items: ['urgent', 'on call', 'ASAP'] }],
  ['1,000, sos,112', { items: ['1,000', 'sos', '112'] }],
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
