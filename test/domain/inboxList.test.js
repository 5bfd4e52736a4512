import {
  createCatchUpSections,
  createFilteredSections,
} from '../../src/domain/inbox/inboxSections';
import {
  createListItems,
  insertRemovedItems,
  markCardBounds,
} from '../../src/domain/inbox/listItems';
import {
  getAppGroupId,
  getTextGroupId,
} from '../../src/domain/inbox/rowGroups';
import { createTextSections } from '../../src/domain/inbox/textSections';
import { createList } from '../../src/store/chunkedList';
import { appendRecords } from '../../src/store/notificationsSlice';
import { createListGroupsSelector } from '../../src/store/selectors/listGroups';
import { createArray, createRecord } from '../support/createItems';

const MAIL = { packageName: 'mail' };
const CHAT = { packageName: 'chat', isMessage: true };
const READ = { isRead: true };

const createRecords = fieldsList =>
  fieldsList.map((fields, index) =>
    createRecord(index, { key: `${index}`, ...fields }),
  );

function selectGroups(
  records,
  { deferredRecords = null, pinned = [], getGroupId = getAppGroupId } = {},
) {
  const notifications = appendRecords(createList(), records);
  return createListGroupsSelector(getGroupId)(
    { notifications, deferredRecords },
    new Map(pinned.map(record => [record.key, [record]])),
  );
}

const formatItems = (sections, maxRowCount = 40) =>
  createListItems(sections, maxRowCount)
    .items.map(
      ({ key, type, row }) => row?.id ?? (type === 'more' ? type : key),
    )
    .join(' ');

describe('the catch-up list', () => {
  const formatList = (records, options) =>
    formatItems(
      createCatchUpSections(selectGroups(records, options).groups, []),
    );

  it.each([
    [
      'unread rows before a newer read row',
      [MAIL, CHAT, { ...MAIL, ...READ }],
      'app:chat 1 app:mail 0 earlierTitle earlierApp:mail',
    ],
    [
      'six rows of an app',
      createArray(7, () => MAIL),
      'app:mail 6 5 4 3 2 1 more',
    ],
    [
      '"All caught up" without unread rows',
      [{ ...MAIL, ...READ }],
      'caughtUp earlierTitle earlierApp:mail',
    ],
    [
      'a work-profile app separately',
      [MAIL, { ...MAIL, isWorkProfile: true }],
      'app:mail:work 1 app:mail 0',
    ],
  ])('has %s', (_, fieldsList, expected) => {
    expect(formatList(createRecords(fieldsList))).toBe(expected);
  });

  it('keeps a pinned row at its index, and not under Earlier', () => {
    const records = createRecords([MAIL, { ...MAIL, ...READ }, MAIL]);
    expect(formatList(records, { pinned: [records[1]] })).toBe(
      'app:mail 2 1 0',
    );
  });

  it('has "All caught up" below the pinned rows', () => {
    const records = createRecords([{ ...MAIL, ...READ }]);
    expect(formatList(records, { pinned: records })).toBe(
      'app:mail 0 caughtUp',
    );
  });

  it('keeps the order of the cards after the newest row is deleted', () => {
    const records = createRecords([MAIL, CHAT, MAIL]);
    const deletedRow = selectGroups(records).groups[0].rows[0];
    const { groups } = selectGroups(records.slice(0, 2));
    expect(formatItems(createCatchUpSections(groups, [deletedRow]))).toBe(
      'app:mail 0 app:chat 1',
    );
  });
});

it('lists all rows of a filtered app, unread first', () => {
  const { groups } = selectGroups(createRecords([MAIL, { ...MAIL, ...READ }]));
  expect(formatItems(createFilteredSections(groups, []))).toBe('app:mail 0 1');
});

describe('deferred records', () => {
  const records = createRecords([CHAT, { ...CHAT, key: '0' }, MAIL]);
  const deferredRecords = records.slice(1);

  it('are in their own groups, and in no drawn row', () => {
    expect(selectGroups(records, { deferredRecords })).toMatchObject({
      deferredGroups: [
        { id: 'mail', rows: [{ records: [records[2]] }] },
        { id: 'chat', rows: [{ records: [records[1]] }] },
      ],
      groups: [{ rows: [{ records: [records[0]], hasDeferredRecords: true }] }],
    });
  });

  it('count in Texts only if they are messages', () => {
    expect(
      selectGroups(records, { deferredRecords, getGroupId: getTextGroupId })
        .deferredGroups,
    ).toMatchObject([{ id: 'unknown:direct', unreadCount: 1 }]);
  });
});

it.each([
  ['unread', {}, '6 5 4 3 2 1 0 groupsTitle 7'],
  ['read', READ, '6 5 more groupsTitle 7'],
])(
  'lists seven %s one-to-one chats before a newer group chat',
  (_, fields, expected) => {
    const records = createRecords([
      ...createArray(7, () => ({ ...CHAT, ...fields })),
      { ...CHAT, isGroupConversation: true },
    ]);
    const { groups } = selectGroups(records, { getGroupId: getTextGroupId });
    expect(formatItems(createTextSections(groups))).toBe(expected);
  },
);

describe('list items', () => {
  const { groups } = selectGroups(createRecords([CHAT, MAIL, MAIL]));
  const sections = createFilteredSections(groups, []);

  it.each([
    [1, 'app:mail 2', true],
    [2, 'app:mail 2 1', true],
    [3, 'app:mail 2 1 app:chat 0', false],
  ])('stop after %i rows', (maxRowCount, expected, hasNextPage) => {
    expect(formatItems(sections, maxRowCount)).toBe(expected);
    expect(createListItems(sections, maxRowCount).hasNextPage).toBe(
      hasNextPage,
    );
  });

  it('keep their index while they are being removed', () => {
    const { items } = createListItems(sections, 40);
    expect(
      markCardBounds(insertRemovedItems(items, [items[0], items[2]])),
    ).toMatchObject([
      { key: 'app:mail', isFirst: true },
      { row: { id: '2' }, isRemoved: true, isCardRemoved: false },
      { row: { id: '1' }, isLast: true },
      { key: 'app:chat', isFirst: true, isCardRemoved: true },
      { row: { id: '0' }, isLast: true, isCardRemoved: true },
    ]);
  });
});
