import fc from 'fast-check';
import { compareRows, createRow } from '../../src/domain/inbox/rows';
import { createRecordIndex } from '../../src/domain/search/createRecordIndex';
import { searchGroup } from '../../src/domain/search/searchGroup';
import { parseQuery } from '../../src/domain/textSearch';
import { createArray, createRecord } from '../support/createItems';

let recordCount = 0;

/** Creates a row whose records are newer than all earlier ones. */
const createTestRow = (...recordFields) =>
  createRow(
    `row-${recordCount}`,
    recordCount,
    recordFields.map(fields => createRecord(recordCount++, fields)),
  );

function runSearch(rows, query, options) {
  const { recordIndex = createRecordIndex(), ...filters } = options ?? {};
  const sortedRows = [...rows].sort(compareRows);
  return searchGroup(
    {
      newRows: sortedRows.filter(row => row.isUnread),
      earlierRows: sortedRows.filter(row => !row.isUnread),
    },
    {
      search: { recordIndex, words: parseQuery(query) },
      pinnedRecordsById: new Map(),
      ...filters,
    },
  );
}

const getTexts = rows => rows.map(row => row.records.map(({ text }) => text));

const CHAT = { appLabel: 'Chatter', title: 'Choir', senderName: 'Mira' };
const ROWS = [
  createTestRow(
    { ...CHAT, text: 'Found your gloves\nin my bag', isRead: true },
    { ...CHAT, text: 'What is the address?', senderName: 'Omar' },
    { ...CHAT, text: 'The address is Oak Lane 12' },
  ),
  createTestRow({ title: '+358 40 555 0101', text: 'Locker 34' }),
  createTestRow({ text: 'Water leak', subText: 'Mökki', isWorkProfile: true }),
  createTestRow({ text: 'Bag 77\u00a0120 - 45', isRead: true }),
];

it.each([
  ['mira gloves', [['Found your gloves\nin my bag']]],
  ['bag gloves', [['Found your gloves\nin my bag']]],
  ['chatter choir omar', [['What is the address?']]],
  ['address', [['What is the address?', 'The address is Oak Lane 12']]],
  ['5550101', [['Locker 34']]],
  ['7712045', [['Bag 77\u00a0120 - 45']]],
  ['mokki mail work', [['Water leak']]],
])('finds the records that have every word of %j', (query, expected) => {
  const { rows, matchCount } = runSearch(ROWS, query);
  expect(getTexts(rows)).toEqual(expected);
  expect(matchCount).toBe(expected.flat().length);
});

it.each([
  ['words of different messages', 'gloves address'],
  ['letters of adjacent words', 'waterleak'],
  ['digits of different fields', '34358'],
  ['an absent field', 'null'],
])('does not match %s', (_, query) => {
  expect(runSearch(ROWS, query)).toMatchObject({ rows: [], matchCount: 0 });
});

describe('an unread row in which only read records match', () => {
  it('is sorted among the earlier rows', () => {
    const { earlierRows, unreadCount } = runSearch(ROWS, 'bag');
    expect(earlierRows.map(row => row.id)).toEqual([ROWS[3].id, ROWS[0].id]);
    expect(unreadCount).toBe(0);
  });

  it('is omitted under Unread only, unless it is pinned', () => {
    expect(runSearch(ROWS, 'bag', { isUnreadOnly: true }).matchCount).toBe(0);

    const pinnedRecords = [ROWS[0].records[0]];
    const pinnedRecordsById = new Map([[ROWS[0].id, pinnedRecords]]);
    expect(
      runSearch(ROWS, 'bag', { isUnreadOnly: true, pinnedRecordsById }),
    ).toMatchObject({ newRows: [{ pinnedRecords }], matchCount: 1 });
  });
});

it('finds a record that arrives after the query', () => {
  const search = { recordIndex: createRecordIndex(), words: ['leak'] };
  expect(runSearch(ROWS, '', { search }).matchCount).toBe(1);

  const rows = [...ROWS, createTestRow({ text: 'Leaking again' })];
  expect(runSearch(rows, '', { search }).matchCount).toBe(2);
});

it('gives the result of a plain scan, whatever the index held before', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'xyz \n') });
  const recordFields = fc.record({ text: texts, isRead: fc.boolean() });
  const rowFields = fc.array(fc.array(recordFields, { minLength: 1 }));
  const recordIndex = createRecordIndex();
  const getIds = records => records.map(record => record.id).sort();
  fc.assert(
    fc.property(rowFields, texts, (fieldsByRow, query) => {
      const rows = fieldsByRow.map(fields => createTestRow(...fields));
      const expected = rows
        .flatMap(row => row.records)
        .filter(({ text }) =>
          query.split(/\s/).every(word => text.includes(word)),
        );
      const result = runSearch(rows, query, { recordIndex });
      expect(getIds(result.rows.flatMap(row => row.records))).toEqual(
        getIds(expected),
      );
      expect(result.matchCount).toBe(expected.length);
    }),
  );
});

it('finds each record among thousands of distinct words', () => {
  const rows = createArray(2000, index =>
    createTestRow({ text: `x${index}x` }),
  );
  const recordIndex = createRecordIndex();
  const findRows = row =>
    runSearch(rows, row.record.text, { recordIndex }).rows;
  const sampledRows = rows.filter((_, index) => index % 21 === 0);
  expect(sampledRows.flatMap(findRows)).toEqual(sampledRows);
});

it('yields after every 8 ms of indexing, also within one conversation', () => {
  const row = createTestRow(...createArray(40, () => ({})));
  let time = 0;
  const steps = createRecordIndex().indexGroupsInSteps(
    [{ unreadRows: [row], readRows: [] }],
    () => time++,
  );
  expect(Array.from(steps)).toHaveLength(5);
});
