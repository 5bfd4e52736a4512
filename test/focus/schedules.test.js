import { setFocusDuration, setFocusMode } from '../../src/application/focus';
import { addSchedule } from '../../src/application/schedules';
import { DAY_MS, HOUR_MS } from '../../src/domain/durations';
import {
  createDraft,
  createTimeZoneSetter,
  parseTime,
  startFocusApp,
} from './support';

const ON = 'collect_all';
const setTimeZone = createTimeZoneSetter();

it('sets no alarm while Work and Sleep are switched off', async () => {
  const app = await startFocusApp('08:00');
  expect(app.simulator.getOutputs().alarmAt).toBeNull();
  expect(await app.readModesAt('10:00', '23:00')).toEqual(['off', 'off']);
});

it('collects the status bar at the start, and allows from the end', async () => {
  const app = await startFocusApp('08:00', ['work']);
  await app.post({ text: 'Before' });
  await app.restart();
  await app.advanceTo('09:00');
  expect(app.getActiveKeys()).toEqual([]);
  await app.post({ text: 'During' });
  await app.restart();
  await app.advanceTo('12:00');
  await app.post({ key: 'after', text: 'After' });
  expect(app.getTexts()).toEqual(['Before', 'During']);
  expect(app.getActiveKeys()).toEqual(['after']);
  expect(app.simulator.getOutputs().alarmAt).toBe(
    parseTime('2027-01-08T09:00'),
  );
});

it('does the work of a missing alarm at the next post', async () => {
  const app = await startFocusApp('08:00', ['work']);
  await app.simulator.setFault('alarm', true);
  await app.post({ text: 'Before' });
  await app.advanceTo('09:40');
  expect(app.getIndicator()).toBeUndefined();
  await app.post({ text: 'During' });
  expect(app.getTexts().sort()).toEqual(['Before', 'During']);
  expect(app.getActiveKeys()).toEqual([]);
  expect(app.getIndicator().body).toContain('Work until 12:00');
  expect(app.getTile().isActive).toBe(true);
});

it('applies the days to the start of an occurrence that passes midnight', async () => {
  const app = await startFocusApp('12:00');
  await app.dispatch(addSchedule(createDraft('Friday', '22:00', '06:00', [5])));
  expect(
    await app.readModesAt(
      '2027-01-08T05:00',
      '2027-01-08T22:00',
      '2027-01-09T05:59',
      '2027-01-09T06:00',
      '2027-01-09T23:00',
    ),
  ).toEqual(['off', ON, ON, 'off', 'off']);
});

it('treats occurrences that overlap or touch as one period', async () => {
  const app = await startFocusApp('08:00', ['work']);
  await app.dispatch(addSchedule(createDraft('Lunch', '12:00', '13:00')));
  await app.dispatch(addSchedule(createDraft('Thesis', '12:30', '15:00')));
  await app.advanceTo('10:00');
  await app.post({ text: 'Hello' });
  expect(app.getIndicator().body).toContain(
    'Work, Lunch and 1 more until 15:00',
  );
  await app.advanceTo('18:00');
  expect(app.getAlertTimes()).toEqual([parseTime('15:00')]);
  expect(app.getFocus().summary.startedAt).toBe(parseTime('09:00'));
});

it('has no end when the schedules cover the week, and Off still works', async () => {
  const app = await startFocusApp('10:00');
  await app.dispatch(addSchedule(createDraft('Day', '08:00', '20:00')));
  await app.dispatch(addSchedule(createDraft('Night', '20:00', '08:00')));
  await app.post({ text: 'Hello' });
  await app.advanceTime(20 * DAY_MS);
  expect(app.getFocus()).toMatchObject({ mode: ON, endsAt: null });
  expect(app.getAlertTimes()).toEqual([]);
  await app.dispatch(setFocusMode('off'));
  expect(await app.readModesAt('2027-01-27T19:59', '2027-01-27T20:00')).toEqual(
    ['off', ON],
  );
});

describe('with manual changes', () => {
  it('suppresses the running occurrence on Off, and no later one', async () => {
    const app = await startFocusApp('10:00', ['work']);
    await app.dispatch(addSchedule(createDraft('Call', '11:00', '11:30')));
    await app.dispatch(setFocusMode('off'));
    await app.restart();
    expect(
      await app.readModesAt('10:59', '11:00', '11:30', '2027-01-08T09:00'),
    ).toEqual(['off', ON, 'off', ON]);
  });

  it('replaces the end of the running occurrence with a chosen one', async () => {
    const app = await startFocusApp('10:00', ['work']);
    await app.dispatch(setFocusDuration(25));
    expect(await app.readModesAt('10:24', '10:25')).toEqual([ON, 'off']);
  });

  it('returns to the schedule when Hide All ends', async () => {
    const app = await startFocusApp('10:00', ['work']);
    await app.post({ text: 'Hello' });
    await app.dispatch(setFocusMode('hide_all'));
    await app.dispatch(setFocusDuration(25));
    expect(app.getIndicator().body).toContain(
      'Until 10:25, then Work until 12:00',
    );
    expect(await app.readModesAt('10:24', '10:25', '12:00')).toEqual([
      'hide_all',
      ON,
      'off',
    ]);
    expect(app.getAlertTimes()).toEqual([parseTime('12:00')]);
  });

  it("keeps the schedule's end after Hide All and back", async () => {
    const app = await startFocusApp('10:00', ['work']);
    await app.dispatch(setFocusMode('hide_all'));
    await app.dispatch(setFocusMode(ON));
    expect(app.getFocus().endsAt).toBe(parseTime('12:00'));
  });

  it('does not end manual focus with a schedule', async () => {
    const app = await startFocusApp('08:00', ['work']);
    await app.dispatch(setFocusMode(ON));
    expect(await app.readModesAt('13:00')).toEqual([ON]);
  });

  it('runs as usual after Off with the clock a year ahead', async () => {
    const app = await startFocusApp('08:00', ['work']);
    await app.simulator.setFault('alarm', true);
    await app.advanceTo('2028-01-07T10:00');
    await app.dispatch(setFocusMode('off'));
    expect(await app.readModesAt('08:30', '09:00')).toEqual(['off', ON]);
  });
});

describe('in local time', () => {
  it.each([
    ['2027-03-27T23:00', '2027-03-28T07:00+02:00'],
    ['2027-10-30T23:00', '2027-10-31T07:00+01:00'],
  ])('ends Sleep from %s at %s', async (time, expectedEnd) => {
    const app = await startFocusApp(time, ['sleep']);
    expect(app.simulator.getOutputs().alarmAt).toBe(Date.parse(expectedEnd));
  });

  it.each([
    ['skipped', '2027-03-28T00:00', '2027-03-28T03:00+02:00'],
    ['repeated', '2027-10-31T00:00', '2027-10-31T02:30+02:00'],
  ])('ends once when 02:30 is %s', async (name, time, expectedEnd) => {
    const app = await startFocusApp(time);
    await app.dispatch(addSchedule(createDraft('Night', '01:00', '02:30')));
    await app.post({ text: 'Hello' });
    await app.advanceTime(6 * HOUR_MS);
    expect(app.getAlertTimes()).toEqual([Date.parse(expectedEnd)]);
  });

  it('moves the end of the running period with the zone', async () => {
    const app = await startFocusApp('10:30', ['work']);
    await app.post({ text: 'Hello' });
    setTimeZone('Europe/London');
    await app.restart();
    await app.advanceTime(5 * HOUR_MS);
    expect(app.getAlertTimes()).toEqual([Date.parse('2027-01-07T12:00Z')]);
  });

  it('ends the period in a zone where it is over', async () => {
    const app = await startFocusApp('10:30', ['work']);
    await app.post({ text: 'Hello' });
    setTimeZone('Asia/Tokyo');
    await app.restart();
    expect(app.getFocus().mode).toBe('off');
    expect(app.getAlertTimes()).toHaveLength(1);
    expect(app.simulator.getOutputs().alarmAt).toBe(
      Date.parse('2027-01-08T09:00+09:00'),
    );
  });

  it('keeps an occurrence suppressed in a zone where it starts later', async () => {
    const app = await startFocusApp('09:30', ['work']);
    await app.dispatch(setFocusMode('off'));
    setTimeZone('Europe/London');
    await app.restart();
    expect(await app.readModesAt('10:00', '2027-01-08T09:00')).toEqual([
      'off',
      ON,
    ]);
  });
});
