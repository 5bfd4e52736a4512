import { getInitials } from '../../src/domain/getInitials';
import {
  getExcerpt,
  getRecordBody,
  isRecordTruncated,
} from '../../src/domain/inbox/rowText';

describe('getExcerpt', () => {
  it('keeps a short text whole, on one line', () => {
    expect(getExcerpt('Gate changed\nto B4', 'b4')).toBe('Gate changed to B4');
  });

  it('starts at a word shortly before a late match', () => {
    const text = `${'before '.repeat(40)}Élodie${' after'.repeat(40)}`;
    expect(getExcerpt(text, 'elodie')).toMatch(
      /^…(before ){3}Élodie.{30,50}…$/,
    );
  });

  it('keeps all of a match that is longer than an excerpt', () => {
    const query = 'x'.repeat(100);
    expect(getExcerpt(`${query} end`, query)).toBe(`${query}…`);
  });

  it('does not split an emoji', () => {
    const emojis = '😀'.repeat(60);
    expect(getExcerpt(`${emojis}x${emojis}`, 'x')).toMatch(/^…😀+x😀+…$/u);
  });
});

it.each([
  ['Choir', 'Omar', 'Omar: Hello'],
  ['\u2068Omar\u2069', 'Omar', 'Hello'],
  ['Lease', null, 'Hello'],
])(
  'gives title %j and sender %j the body %j',
  (title, senderName, expected) => {
    expect(getRecordBody({ title, senderName, text: 'Hello' })).toBe(expected);
  },
);

it.each([
  ['two lines', { text: 'word '.repeat(12) }, false],
  ['a long text', { text: 'word '.repeat(20) }, true],
  ['a long title', { title: 'word '.repeat(20) }, true],
  ['three short lines', { text: 'a\nb\nc' }, true],
  ['wide characters', { text: '駅'.repeat(45) }, true],
])('estimates the truncation of %s', (_, fields, expected) => {
  const record = { title: '', text: '', senderName: null, ...fields };
  expect(isRecordTruncated(record, 20)).toBe(expected);
});

it.each([
  ['noor al haddad', 'NA'],
  ['Олена Бойко', 'ОБ'],
  ['🎉 (Party)', 'P'],
  ['+358 40 123', ''],
])('gives %j the initials %j', (name, expected) => {
  expect(getInitials(name, 2)).toBe(expected);
});
