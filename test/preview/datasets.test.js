import { isSameDay } from 'date-fns/isSameDay';
import { createDemoHistory } from '../../dev/data/demo/createDemoHistory';
import { generateHistory, TYPICAL_SIZE } from '../../dev/data/generateHistory';
import { getPreviousRange } from '../../src/domain/reports/reports';
import { getRetentionCutoff } from '../../src/domain/retention';

const NOON = new Date(2027, 3, 7, 12).getTime();
const AFTER_MIDNIGHT = new Date(2027, 3, 7, 0, 0, 30).getTime();

const countDistinct = (items, field) =>
  new Set(items.map(item => item[field])).size;

const generateTypical = (now, seed = 3) =>
  generateHistory({ ...TYPICAL_SIZE, seed, now });

describe.each([
  ['demo', NOON, createDemoHistory],
  ['demo', AFTER_MIDNIGHT, createDemoHistory],
  ['typical', NOON, generateTypical],
])('the %s dataset at %i', (_, now, createHistory) => {
  const { notifications, events } = createHistory(now);

  test.each([
    [30, notifications],
    [90, events],
  ])('is ordered, unique and within %i days', (dayCount, items) => {
    const times = items.map(item => item.postedAt);

    expect(times).toEqual([...times].sort((a, b) => a - b));
    expect(countDistinct(items, 'id')).toBe(items.length);
    expect(times[0]).toBeGreaterThanOrEqual(getRetentionCutoff(dayCount, now));
    expect(times.at(-1)).toBeLessThanOrEqual(now);
    expect(isSameDay(times.at(-1), now)).toBe(true);
  });

  test('has a collected event for each record', () => {
    const actions = new Map(events.map(({ id, action }) => [id, action]));

    expect(new Set(notifications.map(({ id }) => actions.get(id)))).toEqual(
      new Set(['collected']),
    );
  });

  test('has every kind of sender and a 30-day comparison', () => {
    expect(countDistinct(notifications, 'senderKind')).toBe(3);
    expect(events[0].postedAt).toBeLessThanOrEqual(
      getPreviousRange(30, now).start,
    );
  });
});

test('the demo has 24 unread rows from 5 apps, and 3 rules set', () => {
  const { notifications, rules } = createDemoHistory(NOON);
  const unread = notifications.filter(record => !record.isRead);

  expect(countDistinct(unread, 'key')).toBe(24);
  expect(countDistinct(unread, 'packageName')).toBe(5);
  expect(rules.filter(rule => rule.mode !== 'follow')).toHaveLength(3);
});

test('a generated history has the requested size and follows its seed', () => {
  const dataset = generateTypical(NOON);

  expect(dataset.notifications).toHaveLength(3000);
  expect(dataset.events).toHaveLength(9000);
  expect(countDistinct(dataset.events, 'packageName')).toBe(40);
  expect(generateTypical(NOON)).toEqual(dataset);
  expect(generateTypical(NOON, 4).events[0]).not.toEqual(dataset.events[0]);
});
