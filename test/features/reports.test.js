import { setFocusMode } from '../../src/application/focus';
import { DAY_MS, HOUR_MS } from '../../src/domain/durations';
import {
  getChangePercent,
  getReportRange,
} from '../../src/domain/reports/reports';
import { selectReport } from '../../src/store/selectors/events';
import { createEvent, createArray, createRule } from '../support/createItems';
import { START_TIME, startApp } from '../support/startApp';

async function buildReport(eventFields, dayCount, time = START_TIME) {
  const events = eventFields.map((fields, index) => createEvent(index, fields));
  const app = await startApp({
    time,
    dataset: { events, rules: createArray(2, createRule) },
  });
  return selectReport(app.getState(), dayCount, time);
}

const createHourlyEvents = (count, end) =>
  createArray(count, index => ({
    postedAt: end - (count - 1 - index) * HOUR_MS,
  }));

it('counts events by action, app and hour', async () => {
  const report = await buildReport(
    [
      {
        packageName: 'example.app0',
        postedAt: START_TIME - HOUR_MS,
        action: 'hidden',
      },
      { packageName: 'example.app1', postedAt: START_TIME, action: 'allowed' },
      { packageName: 'example.app1', postedAt: START_TIME },
      { packageName: '__proto__', postedAt: START_TIME },
    ],
    1,
  );
  expect(report).toMatchObject({
    total: 4,
    countsByAction: { collected: 2, hidden: 1, allowed: 1 },
    busiestHour: 14,
    apps: [
      { appLabel: 'App 1', count: 2 },
      { appLabel: '__proto__', count: 1 },
      { appLabel: 'App 0', count: 1 },
    ],
  });
  expect(report.countsByHour.slice(12, 16)).toEqual([0, 1, 3, 0]);
});

it.each([
  [1, 15, 15],
  [7, 159, 159],
  [30, 711, null],
])(
  'over %i days of 40 counts %i, and %s before',
  async (dayCount, total, previousTotal) => {
    const report = await buildReport(
      createHourlyEvents(40 * 24, START_TIME),
      dayCount,
    );
    expect(report).toMatchObject({ total, previousTotal });
  },
);

it('does not compare with a period that holds only an old message', async () => {
  const app = await startApp();
  await app.post({
    messages: [
      { text: 'Old', sentAt: START_TIME - 20 * DAY_MS },
      { text: 'New' },
    ],
  });
  expect(selectReport(app.getState(), 7, START_TIME)).toMatchObject({
    total: 1,
    previousTotal: null,
  });
});

it('covers 25 hours on the day that the clocks go back', async () => {
  const time = Date.parse('2027-10-31T23:30:00+01:00');
  const { start, end } = getReportRange(1, time);
  expect(end - start).toBe(25 * HOUR_MS);
  const report = await buildReport(createHourlyEvents(100, time), 1, time);
  expect(report.countsByHour).toEqual(
    createArray(24, hour => (hour === 2 ? 2 : 1)),
  );
});

it('counts events that are out of order in their own hours', async () => {
  const report = await buildReport(
    [0, -1, HOUR_MS - 1, HOUR_MS, -DAY_MS].map(offsetMs => ({
      postedAt: START_TIME - 2 * HOUR_MS + offsetMs,
    })),
    7,
  );
  expect(report.countsByHour.slice(11, 14)).toEqual([1, 3, 1]);
});

it('updates a selected report to the same result as a new process computes', async () => {
  const app = await startApp({ focusMode: null });
  const selectMonth = () =>
    selectReport(app.getState(), 30, app.simulator.getTime());
  for (const [applyChange, expectedCounts] of [
    [() => app.post({ text: 'Text' }), { allowed: 1, collected: 0 }],
    [
      () => app.dispatch(setFocusMode('collect_all')),
      { allowed: 0, collected: 1 },
    ],
    [() => app.deleteRecords(), { allowed: 0, collected: 1 }],
    [() => app.advanceTime(31 * DAY_MS), { allowed: 0, collected: 0 }],
  ]) {
    selectMonth();
    await applyChange();
    const report = selectMonth();
    expect(report.countsByAction).toMatchObject(expectedCounts);
    await app.restart();
    expect(selectMonth()).toEqual(report);
  }
});

it('is empty without events', async () => {
  expect(await buildReport([], 30)).toMatchObject({
    total: 0,
    previousTotal: null,
    busiestHour: null,
    apps: [],
  });
});

it.each([
  [88, 100, -12],
  [30, 20, 50],
  [8, 2045, -99],
  [0, 2045, -100],
  [1000, 1001, 0],
  [5, 0, null],
  [5, null, null],
])(
  'the change to %i from %s is %s percent',
  (total, previousTotal, expected) => {
    expect(getChangePercent({ total, previousTotal })).toBe(expected);
  },
);
