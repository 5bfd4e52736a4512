import fc from 'fast-check';
import { parseQuery } from '../../src/domain/textSearch';
import {
  searchRecords,
  searchRows,
  warmUpSearch,
} from '../../src/store/selectors/inboxSearch';
import { createArray, createRecord } from '../support/createItems';

const createRow = (...recordFields) => ({
  records: recordFields.map((fields, index) => createRecord(index, fields)),
});

const CHAT = { appLabel: 'Chatter', title: 'Choir', senderName: 'Mira' };
const ROWS = [
  createRow(
    { ...CHAT, text: 'Found your gloves\nin my bag' },
    { ...CHAT, text: 'What is the address?', senderName: 'Omar' },
    { ...CHAT, text: 'The address is Oak Lane 12' },
  ),
  createRow({ title: '+358 40 555 0101', text: 'Locker 34' }),
  createRow({ text: 'Water leak', subText: 'Cottage', isWorkProfile: true }),
];

function findTexts(rows, query) {
  const words = parseQuery(query);
  return searchRows(rows, words).map(row =>
    searchRecords(row.records, words).map(record => record.text),
  );
}

it.each([
  ['mira gloves', [['Found your gloves\nin my bag']]],
  ['bag gloves', [['Found your gloves\nin my bag']]],
  ['chatter choir omar', [['What is the address?']]],
  ['address', [['What is the address?', 'The address is Oak Lane 12']]],
  ['5550101', [['Locker 34']]],
  ['cottage mail work', [['Water leak']]],
])('finds the records that have every word of %j', (query, expected) => {
  expect(findTexts(ROWS, query)).toEqual(expected);
});

it.each([
  ['words of different messages', 'gloves address'],
  ['digits of different fields', '34358'],
  ['an absent field', 'null'],
])('does not match %s', (_, query) => {
  expect(findTexts(ROWS, query)).toEqual([]);
});

it('returns its input for a query with no words', () => {
  expect(searchRows(ROWS, [])).toBe(ROWS);
  expect(searchRecords(ROWS[0].records, [])).toBe(ROWS[0].records);
});

it('gives the result of a plain scan, whatever was searched before', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'xyz ') });
  const rowTexts = fc.array(fc.array(texts, { minLength: 1 }));
  fc.assert(
    fc.property(rowTexts, fc.array(texts), (textsByRow, queries) => {
      const rows = textsByRow.map(recordTexts =>
        createRow(...recordTexts.map(text => ({ text }))),
      );
      for (const words of queries.map(parseQuery)) {
        const isMatch = ({ text }) => words.every(word => text.includes(word));
        expect(searchRows(rows, words)).toEqual(
          rows.filter(row => row.records.some(isMatch)),
        );
      }
    }),
  );
});

it('splits the warm-up by the amount of text', () => {
  const countSteps = rowCount => {
    const rows = createArray(rowCount, () =>
      createRow({ text: 'x'.repeat(10_000) }),
    );
    return Array.from(warmUpSearch([{ rows }])).length;
  };
  expect([5, 100, 200].map(countSteps)).toEqual([0, 10, 20]);
});
