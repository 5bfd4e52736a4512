import {
  formatRelativeDay,
  formatShortStart,
  formatStartDate,
} from '../../src/domain/meetUp/formatMeetUp';
import { formatDistance } from '../../src/domain/places/formatDistance';
import {
  formatFee,
  formatOpeningHours,
  formatRestroomDistance,
  formatRestroomTitle,
  formatResultSummary,
  summarizeRestroom,
} from '../../src/domain/places/formatRestroom';
import { CENTER, movePoint } from './support';

const parseTime = text => new Date(text).getTime();
const NOW = parseTime('2027-01-07T09:45');

it.each([
  [0, '10 m'],
  [84, '80 m'],
  [994, '990 m'],
  [996, '1 km'],
  [1500, '1.5 km'],
  [1820400, '1,820 km'],
])('formats %i m as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

it.each([
  ['no', 'Free'],
  ['yes', 'Paid'],
  ['0.50 EUR', 'Fee: 0.50 EUR'],
  [undefined, undefined],
])('formats the fee %j as %j', (fee, expected) => {
  expect(formatFee(fee)).toBe(expected);
});

it.each([
  ['24/7', true, 'Open 24 hours'],
  [
    'Mo-Sa 09:00-18:00; Su,PH off',
    true,
    'Mon–Sat 09:00–18:00\nSun, holidays closed',
  ],
  ['Mo-Su 09:30-24:00', true, 'Daily 09:30–24:00'],
  ['Mo-Su 09:30-24:00', false, 'Daily 9:30 AM–12:00 AM'],
  ['Mo 09:00-12:00 || Tu off', true, 'Mon 09:00–12:00 or Tue closed'],
  [undefined, true, undefined],
])(
  'formats the opening hours %j with is24Hour %s',
  (openingHours, is24Hour, expected) => {
    expect(formatOpeningHours(openingHours, is24Hour)).toBe(expected);
  },
);

it.each([
  [{}, 'Public restroom', ''],
  [
    { landmarkName: 'Oodi', openingHours: '24/7' },
    'Near Oodi',
    'Open 24 hours',
  ],
  [
    { name: 'Park WC', landmarkName: 'Oodi', fee: 'no' },
    'Park WC',
    'Near Oodi\nFree',
  ],
  [
    { gender: 'male', fee: '0.50 EUR', wheelchair: 'yes' },
    'Public restroom',
    'Men only · 0.50 EUR · Wheelchair access',
  ],
  [
    { gender: 'female', fee: 'free before noon' },
    'Public restroom',
    'Women only',
  ],
])('formats the row of %j', (fields, title, subtitle) => {
  const restroom = { name: null, ...fields };
  expect(formatRestroomTitle(restroom)).toBe(title);
  expect(summarizeRestroom(restroom, true)).toBe(subtitle);
});

it.each([
  [600, false, '600 m · 8 min walk'],
  [20, true, '20 m from your earlier search'],
  [30000, false, '30 km'],
])(
  'formats a distance of %i m with isStale %s',
  (distanceM, isStale, expected) => {
    expect(
      formatRestroomDistance(movePoint(distanceM), { center: CENTER, isStale }),
    ).toBe(expected);
  },
);

it.each([
  ['ready', 18, '2027-01-07T09:30', '18 within 1 km · Updated 09:30'],
  ['no_fix', 20, '2027-01-06T09:30', 'Nearest 20 · Updated 6 Jan, 09:30'],
  ['loading', 18, '2027-01-07T09:30', 'Updating your results from 09:30…'],
])(
  'summarizes the status %s with %i results',
  (status, count, time, expected) => {
    const results = {
      items: Array(count),
      fetchedAt: parseTime(time),
      isStale: status !== 'ready',
    };
    expect(formatResultSummary({ status, results }, NOW, true)).toBe(expected);
  },
);

it.each([
  ['2027-01-07T09:00', 'Now', 'Thursday 7 January', '09:00'],
  ['2027-01-07T08:45', 'Today', 'Thursday 7 January', '08:45'],
  ['2027-01-08T00:30', 'Tomorrow', 'Friday 8 January', '00:30'],
  ['2027-01-09T00:30', 'in 2 days', 'Saturday 9 January', '00:30'],
  ['2027-02-01T12:00', 'in 25 days', 'Monday 1 February', '1 Feb, 12:00'],
  [
    '2026-01-07T12:00',
    '1 year ago',
    'Wednesday 7 January 2026',
    '7 Jan 2026, 12:00',
  ],
])('formats the start %s', (time, relativeDay, date, shortStart) => {
  const startsAt = parseTime(time);
  expect(formatRelativeDay({ startsAt }, NOW)).toBe(relativeDay);
  expect(formatStartDate(startsAt, NOW)).toBe(date);
  expect(formatShortStart(startsAt, NOW, true)).toBe(shortStart);
});
