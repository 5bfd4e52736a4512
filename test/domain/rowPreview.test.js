import { estimateLineCount } from '../../src/domain/inbox/estimateLineCount';
import { joinPrefix } from '../../src/domain/inbox/recordText';
import { createRowPreview } from '../../src/domain/inbox/rowPreview';
import { parseQuery } from '../../src/domain/textSearch';
import { createChatRow, createTestRow, MESSAGE } from '../support/createRows';

const LINE_WIDTH_EM = 20;

function describePreview(row, query = '') {
  const { title, texts, toggle } = createRowPreview(
    row,
    parseQuery(query),
    LINE_WIDTH_EM,
  );
  return {
    title: title.text,
    texts: texts.map(({ prefix, text }) => joinPrefix(prefix, text)),
    toggle: toggle && (toggle.label ?? 'unlabelled'),
  };
}

describe('a collapsed row', () => {
  it.each([
    [3, 3, ['Text 3', 'Text 4', 'Text 5'], '3 new'],
    [0, 7, ['Text 4', 'Text 5', 'Text 6'], '7 new'],
    [3, 1, ['Text 3'], null],
    [3, 0, ['Text 2'], '2 earlier'],
  ])(
    'of %i read and %i unread messages shows %j',
    (readCount, unreadCount, texts, toggle) => {
      expect(describePreview(createChatRow(readCount, unreadCount))).toEqual({
        title: 'Mira',
        texts,
        toggle,
      });
    },
  );

  it.each([
    [
      'only the newest text of other notifications',
      [{ text: '12 EUR' }, { text: '3 EUR' }],
      { texts: ['3 EUR'], toggle: '2 new' },
    ],
    [
      'the newest text that is not empty',
      [
        { title: 'Landlord', text: 'Rent is due' },
        { title: '2 updates', text: '' },
      ],
      { title: '2 updates', texts: ['Landlord: Rent is due'] },
    ],
    [
      'a mail as subject and body',
      [{ category: 'email', text: 'Lease\n\nSee the draft' }],
      { texts: ['Lease', 'See the draft'], toggle: null },
    ],
    [
      'only the newest of several unread mails',
      ['A', 'B', 'C', 'D'].map(subject => ({
        category: 'email',
        text: `${subject}\nBody`,
      })),
      { texts: ['D', 'Body'], toggle: '4 new' },
    ],
    [
      'the subText',
      [{ text: 'Leak', subText: 'Cottage' }],
      { texts: ['Leak', 'Cottage'] },
    ],
    [
      'a toggle for the subText of a mail',
      [{ category: 'email', text: 'Hi', subText: 'me@example.com' }],
      { texts: ['Hi'], toggle: 'unlabelled' },
    ],
    ['the app label for an empty title', [{ title: '' }], { title: 'Mail' }],
    [
      'the sender in a group',
      [{ ...MESSAGE, title: 'Mira, Omar', isGroupConversation: true }],
      { texts: ['Mira: Text 0'] },
    ],
    [
      'no sender or count that the title repeats',
      [{ ...MESSAGE, title: '\u2068Mira\u2069 (2 messages)' }],
      { title: '\u2068Mira\u2069', texts: ['Text 0'] },
    ],
  ])('shows %s', (_, fieldsList, expected) => {
    expect(describePreview(createTestRow(...fieldsList))).toMatchObject(
      expected,
    );
  });

  it.each([
    ['a long text', { text: 'word '.repeat(20) }],
    ['a long title', { title: 'word '.repeat(20) }],
    ['three short lines', { text: 'a\nb\nc' }],
    ['wide characters', { text: '駅'.repeat(41) }],
    [
      'a link that starts its own line',
      {
        text: 'Track at https://parcel.example/track/9400111899223197428490 before tomorrow',
      },
    ],
    [
      'a long subject',
      { category: 'email', text: `${'word '.repeat(10)}\nHi` },
    ],
  ])('can be expanded with %s', (_, fields) => {
    expect(describePreview(createTestRow(fields)).toggle).toBe('unlabelled');
  });

  it.each([
    [12, 2],
    [30, 1],
  ])('gives a mail body of %i words %i lines', (wordCount, lineLimit) => {
    const text = `Lease\n${'word '.repeat(wordCount)}`;
    const row = createTestRow({ category: 'email', text });
    expect(createRowPreview(row, [], LINE_WIDTH_EM).texts).toMatchObject([
      { lineLimit: 1 },
      { lineLimit },
    ]);
  });

  it.each([
    ['message', 3, MESSAGE],
    ['notification', 2, {}],
  ])('gives the %s beside a count %i lines', (_, lineLimit, fields) => {
    const row = createTestRow(fields, fields);
    const { texts } = createRowPreview(row, [], LINE_WIDTH_EM);
    expect(texts.at(-1).lineLimit).toBe(lineLimit);
  });

  it('shows search matches newest first, and counts those past the limit', () => {
    expect(describePreview(createChatRow(2, 0), 'text').texts).toEqual([
      'Text 1',
      'Text 0',
    ]);
    expect(describePreview(createChatRow(21, 0), 'text').toggle).toBe(
      '21 matches',
    );
  });
});

it.each([
  ['', 1],
  ['aaaa aaaa', 1],
  ['a\nb', 2],
  [`a ${'a'.repeat(17)}`, 2],
  [`a ${'a'.repeat(18)}`, 3],
])('estimates that %j takes %i lines of 10 em', (text, expected) => {
  expect(estimateLineCount(text, 10)).toBe(expected);
});
