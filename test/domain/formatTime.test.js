import {
  formatMinutes,
  formatPastTime,
  formatElapsedTime,
  formatTimeOfDay,
} from '../../src/domain/formatTime';

it.each([
  ['2027-01-07T12:05', '2027-01-07T12:00', 'now'],
  ['2027-01-07T11:59:01', '2027-01-07T12:00', 'now'],
  ['2027-01-07T11:00:01', '2027-01-07T12:00', '59 min'],
  ['2027-01-07T00:00', '2027-01-07T12:00', '12 h'],
  ['2027-01-06T23:00', '2027-01-07T01:00', '2 h'],
  ['2027-01-06T23:00', '2027-01-07T12:00', 'Yesterday'],
  ['2027-01-01T08:00', '2027-01-07T12:00', 'Fri'],
  ['2026-12-31T23:00', '2027-01-07T12:00', '31 Dec'],
])('formats %s at %s as "%s"', (time, now, expected) => {
  expect(formatElapsedTime(Date.parse(time), Date.parse(now))).toBe(expected);
});

it.each([
  ['2027-01-07T09:12', '09:12'],
  ['2027-01-06T23:59', '6 Jan, 23:59'],
])('formats the past time %s as "%s"', (time, expected) => {
  const now = Date.parse('2027-01-07T12:00');
  expect(formatPastTime(Date.parse(time), now, true)).toBe(expected);
});

it.each([
  [0, '0 min'],
  [42, '42 min'],
  [60, '1 h'],
  [125, '2 h 5 min'],
  [1445, '1 d'],
  [3065, '2 d 3 h'],
])('formats %i minutes as "%s"', (minuteCount, expected) => {
  expect(formatMinutes(minuteCount)).toBe(expected);
});

it.each([
  [0, '00:05', '12:05 AM'],
  [12, '12:05', '12:05 PM'],
  [21, '21:05', '9:05 PM'],
])('formats hour %i as "%s" or "%s"', (hours, expected24, expected12) => {
  expect(formatTimeOfDay(hours, 5, true)).toBe(expected24);
  expect(formatTimeOfDay(hours, 5, false)).toBe(expected12);
});
