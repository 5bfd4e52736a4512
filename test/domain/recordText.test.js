import { DAY_MS } from '../../src/domain/durations';
import { getInitials } from '../../src/domain/getInitials';
import { getExcerpt } from '../../src/domain/inbox/getExcerpt';
import {
  formatClipboardText,
  formatDayAndTime,
} from '../../src/domain/inbox/recordText';
import { parseQuery } from '../../src/domain/textSearch';
import { createChatRow, createTestRow, MESSAGE } from '../support/createRows';
import { START_TIME } from '../support/startApp';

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
