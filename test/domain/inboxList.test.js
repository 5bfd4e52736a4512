import { holdArrivals } from '../../src/domain/inbox/holdArrivals';
import {
  buildGroupItems,
  buildRowItems,
} from '../../src/domain/inbox/listItems';

const createRow = (key, postedAt = 1, isUnread = false) => ({
  key,
  record: { postedAt },
  isUnread,
});

const createGroup = (packageName, keys) => ({
  packageName,
  rows: Array.from(keys, key => createRow(key)),
});

const getKeys = items => items.map(item => item.key).join(' ');

const GROUPS = [createGroup('mail', 'abcde'), createGroup('chat', 'f')];

describe('list items', () => {
  it.each([
    [
      'preview',
      40,
      'header:mail row:a row:b row:c more:mail header:chat row:f',
    ],
    ['preview', 2, 'header:mail row:a row:b row:c more:mail'],
    ['collapsed', 1, 'header:mail header:chat'],
    ['full', 4, 'header:mail row:a row:b row:c row:d'],
  ])('lists the %s layout up to %i rows', (layout, maxRowCount, expected) => {
    expect(getKeys(buildGroupItems(GROUPS, maxRowCount, () => layout))).toBe(
      expected,
    );
  });

  it('marks the ends of a page of rows', () => {
    expect(buildRowItems([GROUPS[0]], 2)).toMatchObject([
      { key: 'row:a', isFirst: true, isLast: false },
      { key: 'row:b', isFirst: false, isLast: true },
    ]);
  });
});

describe('holdArrivals', () => {
  it('counts new rows and groups without showing them', () => {
    const liveGroups = [
      createGroup('bank', 'h'),
      createGroup('chat', 'gf'),
      GROUPS[0],
    ];
    expect(holdArrivals(GROUPS, liveGroups)).toEqual({
      groups: GROUPS,
      arrivalCount: 2,
    });
  });

  it('applies deletions and read marks', () => {
    const groups = [{ packageName: 'mail', rows: [createRow('b', 1, true)] }];
    expect(holdArrivals(GROUPS, groups)).toEqual({ groups, arrivalCount: 0 });
  });

  it('keeps the text of an updated row and marks the row', () => {
    const { groups, arrivalCount } = holdArrivals(GROUPS, [
      { packageName: 'chat', rows: [createRow('f', 2, true)] },
    ]);
    expect(groups[0].rows).toEqual([
      { ...createRow('f', 1, true), hasHeldArrival: true },
    ]);
    expect(arrivalCount).toBe(1);
  });
});
