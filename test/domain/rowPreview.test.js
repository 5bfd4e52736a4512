import { DAY_MS } from '../../src/domain/durations';
import { getInitials } from '../../src/domain/getInitials';
import { estimateLineCount } from '../../src/domain/inbox/estimateLineCount';
import { getExcerpt } from '../../src/domain/inbox/getExcerpt';
import {
  formatClipboardText,
  formatDayAndTime,
  joinPrefix,
} from '../../src/domain/inbox/recordText';
import {
  addPage,
  createExpansion,
  getExpandedRecords,
} from '../../src/domain/inbox/rowExpansion';
import { createRowPreview } from '../../src/domain/inbox/rowPreview';
import { createRow } from '../../src/domain/inbox/rows';
import { parseQuery } from '../../src/domain/textSearch';
import { createArray, createRecord } from '../support/createItems';
import { START_TIME } from '../support/startApp';

const LINE_WIDTH_EM = 20;
const MESSAGE = { isMessage: true, title: 'Mira', senderName: 'Mira' };

const createTestRow = (...fieldsList) =>
  createRow(
    'row',
    0,
    fieldsList.map((fields, index) => createRecord(index, fields)),
  );

const createChatRow = (readCount, unreadCount) =>
  createTestRow(
    ...createArray(readCount + unreadCount, index => ({
      ...MESSAGE,
      isRead: index < readCount,
    })),
  );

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
      'the subjects of several unread mails',
      ['A', 'B', 'C', 'D'].map(subject => ({
        category: 'email',
        text: `${subject}\nBody`,
      })),
      { texts: ['B', 'C', 'D', 'Body'], toggle: '4 new' },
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

describe('an expanded row', () => {
  const countRecords = (row, expansion) => {
    const { earlierRecords, newRecords, hiddenEarlierCount, hiddenNewCount } =
      getExpandedRecords(row, expansion);
    return [
      hiddenEarlierCount,
      earlierRecords.length,
      newRecords.length,
      hiddenNewCount,
    ];
  };

  it('shows the unread records, then pages in both directions', () => {
    const row = createChatRow(25, 210);
    const expansion = createExpansion(row, false);
    expect(countRecords(row, expansion)).toEqual([25, 0, 200, 10]);
    expect(countRecords(row, addPage(expansion, 'earlierLimit'))).toEqual([
      5, 20, 200, 10,
    ]);
    expect(countRecords(row, addPage(expansion, 'newLimit'))).toEqual([
      25, 0, 210, 0,
    ]);
  });

  it('shows read records at once if none is unread', () => {
    const row = createChatRow(25, 0);
    expect(countRecords(row, createExpansion(row, false))).toEqual([
      5, 20, 0, 0,
    ]);
  });
});

describe('getExcerpt', () => {
  const filler = 'before '.repeat(40);

  it.each([
    [
      'a short text whole, on one line',
      'Gate changed\nto B4',
      'b4',
      /^Gate changed to B4$/,
    ],
    [
      'the words before a late match',
      `${filler}Élodie ${filler}`,
      'elodie',
      /^…(before ){3}Élodie.{30,50}…$/,
    ],
    [
      'a part for each distant word',
      `gloves ${filler}bag`,
      'bag gloves',
      /^gloves .{50,70} … (before ){3}bag$/,
    ],
    [
      'all of a long match',
      `${'x'.repeat(100)} end`,
      'x'.repeat(100),
      /^x{100}…$/,
    ],
    [
      'only whole emoji',
      `${'😀'.repeat(60)}x${'😀'.repeat(60)}`,
      'x',
      /^…😀+x😀+…$/u,
    ],
  ])('returns %s', (_, text, query, expected) => {
    expect(getExcerpt(text, parseQuery(query))).toMatch(expected);
  });

  it('returns null without a match', () => {
    expect(getExcerpt('Gate', parseQuery('mira'))).toBeNull();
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

it.each([
  ['the unread messages', createChatRow(1, 2), 'Text 1\nText 2'],
  ['the newest read message', createChatRow(3, 0), 'Text 2'],
  ['a title that has no text', createTestRow({ text: '' }), 'Title'],
  [
    'the senders in a group',
    createTestRow(
      { ...MESSAGE, title: 'Choir' },
      { ...MESSAGE, title: 'Choir', senderName: 'Omar' },
    ),
    'Mira: Text 0\nOmar: Text 1',
  ],
])('copies %s', (_, row, expected) => {
  expect(formatClipboardText(row, false)).toBe(expected);
});

it.each([
  [0, true, 'Today, 14:00'],
  [1, false, 'Yesterday, 2:00 PM'],
  [28, true, '10 Dec, 14:00'],
])('formats a time %i days ago', (dayCount, is24Hour, expected) => {
  const now = new Date(START_TIME).setHours(14);
  expect(formatDayAndTime(now - dayCount * DAY_MS, now, is24Hour)).toBe(
    expected,
  );
});

it.each([
  ['noor al haddad', 'NA'],
  ['Олена Бойко', 'ОБ'],
  ['🎉 (Party)', 'P'],
  ['+358 40 123', ''],
])('gives %j the initials %j', (name, expected) => {
  expect(getInitials(name, 2)).toBe(expected);
});
