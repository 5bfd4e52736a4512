import { setFocusDuration, setFocusMode } from '../../src/application/focus';
import {
  addSchedule,
  setScheduleEnabled,
} from '../../src/application/schedules';
import { formatNextSchedule } from '../../src/domain/focus/focusText';
import {
  describeFocus,
  formatContactNames,
  formatFocusSummary,
} from '../../src/domain/focus/homeText';
import { selectCaptureError } from '../../src/store/selectors/focus';
import { createDraft, parseTime, startFocusApp } from './support';

it.each([
  [[4], '08:00', true, 'Work starts at 09:00'],
  [[5], '14:00', false, 'Work starts tomorrow at 9:00 AM'],
  [[1], '14:00', true, 'Work starts Monday at 09:00'],
  [[4], '14:00', true, 'Work starts next Thursday at 09:00'],
])(
  'names the next start on days %j at %s',
  (days, time, is24Hour, expected) => {
    const schedule = {
      ...createDraft('Work', '09:00', '12:00', days),
      isEnabled: true,
    };
    expect(formatNextSchedule([schedule], parseTime(time), is24Hour)).toBe(
      expected,
    );
  },
);

it.each([
  [['Mum'], 'Mum'],
  [['Mum', 'Noor Haddad'], 'Mum and Noor'],
  [['Mum', 'Dr Virtanen', 'J. Lind'], 'Mum, Dr Virtanen and J. Lind'],
  [['Aino Korhonen', 'Aino Lind'], 'Aino Korhonen and Aino Lind'],
  [['Mum', 'Noor', 'Omar', 'Tomas'], 'Mum, Noor and 2 more'],
])('names the contacts %j', (names, expected) => {
  expect(formatContactNames(names)).toBe(`${expected} wrote to you`);
});

it.each([
  ['09:00', 0, '12:05', 'Focus ended 12:00 · 3 h'],
  ['11:35', 6, '12:05', 'Focus ended 12:00 · 25 min · 6 not saved'],
  ['12:00', 0, '12:05', 'Focus ended 12:00'],
  ['09:00', 0, '2027-01-08T08:00', null],
  ['09:00', 0, '11:00', null],
])(
  'summarizes a period from %s with %i hidden, at %s',
  (start, hiddenCount, time, expected) => {
    const summary = {
      startedAt: parseTime(start),
      endedAt: parseTime('12:00'),
      hiddenCount,
    };
    expect(formatFocusSummary(summary, parseTime(time), true)).toBe(expected);
  },
);

it.each([
  [
    '10:18',
    [addSchedule(createDraft('Thesis', '11:00', '13:00'))],
    ['Collecting · Work', '2 h 42 min', 'left, until 13:00'],
  ],
  [
    '10:00',
    [setFocusMode('hide_all')],
    ['Hiding', '1 h', 'left, until 11:00, then Work'],
  ],
  [
    '08:45',
    [setFocusMode('collect_all'), setFocusDuration(25)],
    ['Collecting', '25 min', 'left, until 09:10, then Work'],
  ],
  [
    '14:00',
    [setFocusMode('collect_all')],
    ['Collecting', 'Focus is on', 'until you stop it'],
  ],
  ['14:00', [], ['Focus is off', 'Work starts tomorrow at 09:00']],
  [
    '10:00',
    [setScheduleEnabled('work', false)],
    ['Focus is off', 'Choose Collect All to start'],
  ],
])('describes the focus card at %s', async (time, thunks, expectedLines) => {
  const app = await startFocusApp(time, ['work']);
  for (const thunk of thunks) {
    await app.dispatch(thunk);
  }
  const status = {
    focus: app.getFocus(),
    now: parseTime(time),
    is24Hour: true,
  };
  expect(Object.values(describeFocus(status))).toEqual(expectedLines);
});

it('announces no schedule while focus and access are off', async () => {
  const app = await startFocusApp('08:00', ['work']);
  await app.simulator.setForeground(true);
  await app.simulator.setAccessGranted(false);
  const { detail } = describeFocus({
    focus: app.getFocus(),
    captureError: selectCaptureError(app.getState()),
    now: parseTime('08:00'),
  });
  expect(detail).toBe('Nothing is being collected');
  expect(app.getTile()).toEqual({
    isActive: false,
    subtitle: 'Not collecting',
  });
});
