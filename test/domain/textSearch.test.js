import {
  buildSearchableText,
  findMatchRanges,
  parseQuery,
} from '../../src/domain/textSearch';

const isMatch = (text, query) =>
  parseQuery(query).every(word => buildSearchableText(text).includes(word));

const getHighlights = (text, query) =>
  findMatchRanges(text, parseQuery(query)).map(({ start, end }) =>
    text.slice(start, end),
  );

it.each([
  ['Élodie and élodie', 'ELODIE', ['Élodie', 'élodie']],
  ['Cafe\u0301 open', 'café', ['Cafe\u0301']],
  ['Hauptstraße 5', 'strasse', ['straße']],
  ['Maß', 's', ['ß']],
  ['İSTANBUL’da', "istanbul'da", ['İSTANBUL’da']],
  ['ΟΔΟΣ', 'οδός', ['ΟΔΟΣ']],
  ['Łódź', 'lodz', ['Łódź']],
  ['🎉 room\u00a0 \n412', 'room 412', ['room', '412']],
  ['Done 🎉!', '🎉', ['🎉']],
  ['مَرْحَبا بك', 'مرحبا', ['مَرْحَبا']],
  ['明日の会議は三時です', '三時\u3000会議', ['会議', '三時']],
  ['Ёлка на площади', 'ЕЛКА', ['Ёлка']],
  ['كتاب ۱۲۳', 'کتاب 123', ['كتاب', '۱۲۳']],
  ['내일 회의', '회의', ['회의']],
  ['co\u00adop\u200beration', 'cooperation', ['co\u00adop\u200beration']],
  ['a+b (c)', '+b (', ['+b', '(']],
  ['Fine :)', ':)', [':)']],
  ['Found your gloves in my bag', ' bag\ngloves ', ['gloves', 'bag']],
  ['Found your gloves in my bag', '“gloves”, bag?', ['gloves', 'bag']],
  ['Bookkeeping', 'keeping bookk', ['Bookkeeping']],
  ['Call +358 40 555 0101', '5550101', ['555 0101']],
  ['Call +358 40 555 0101', '+358405550101', ['40 555 0101']],
  ['Call +44 7700 900417', '07700900417', ['7700 900417']],
  ['Call +44 7700 900417', '07700 900417', ['7700', '900417']],
  ['Call +44 7700 900417', '0044 7700900417', ['7700 900417']],
  ['Call 040 555 0101', 'call +358 405550101', ['Call', '40 555 0101']],
  ['At 12:05, order 1234567', '12:05 1234567', ['12:05', '1234567']],
  ['Call (212) 555–0101', '2125550101', ['212) 555–0101']],
  ['Call 2125550101', '(212) 555-0101', ['2125550101']],
  ['Due 2027-01-08', '2027-01-08', ['2027-01-08']],
])('in %j, the query %j matches and highlights %j', (text, query, expected) => {
  expect(isMatch(text, query)).toBe(true);
  expect(getHighlights(text, query)).toEqual(expected);
});

it.each([
  ['Anything', 'else'],
  ['Gate 55, seat 50', '5550'],
  ['12:30', '1230'],
  ['Room 101', '0101'],
  ['abc', 'a.c'],
])('in %j, the query %j matches nothing', (text, query) => {
  expect(isMatch(text, query)).toBe(false);
  expect(getHighlights(text, query)).toEqual([]);
});

it('parses a blank query as no words', () => {
  expect(parseQuery(' \u200b\n')).toEqual([]);
});
