import { findMatchRanges, foldQuery } from '../../src/domain/textSearch';

it.each([
  ['Élodie and élodie', 'ELODIE', ['Élodie', 'élodie']],
  ['Cafe\u0301 open', 'café', ['Cafe\u0301']],
  ['Hauptstraße 5', 'strasse', ['straße']],
  ['Maß', 's', ['ß']],
  ['İSTANBUL’da', "istanbul'da", ['İSTANBUL’da']],
  ['ΟΔΟΣ', 'οδός', ['ΟΔΟΣ']],
  ['Łódź', 'lodz', ['Łódź']],
  ['🎉 room\u00a0 \n412', 'room 412', ['room\u00a0 \n412']],
  ['Done 🎉!', '🎉', ['🎉']],
  ['مَرْحَبا بك', 'مرحبا', ['مَرْحَبا']],
  ['a+b (c)', '+b (', ['+b (']],
  ['Anything', '  ', []],
  ['Anything', 'else', []],
])('in %j, the query %j highlights %j', (text, query, expected) => {
  const ranges = findMatchRanges(text, foldQuery(query));
  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(
    expected,
  );
});
