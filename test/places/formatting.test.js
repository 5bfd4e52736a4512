import {
  formatShortStart,
  formatStart,
  summarizeFriends,
} from '../../src/domain/meetUp/formatMeetUp';
import { formatDistance } from '../../src/domain/places/formatDistance';
import {
  formatFee,
  formatOpeningHours,
  formatResultSummary,
} from '../../src/domain/places/formatRestroom';
import {
  buildPlaceUrl,
  buildSearchUrl,
} from '../../src/domain/places/mapLinks';

const parseTime = text => new Date(text).getTime();
const NOW = parseTime('2027-01-07T09:45');

it.each([
  [0, '10 m'],
  [84, '80 m'],
  [994, '990 m'],
  [996, '1 km'],
  [1500, '1.5 km'],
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
  ['24/7', 'Open 24 hours'],
  ['Mo-Sa 09:00-18:00; Su,PH off', 'Mon–Sat 09:00–18:00\nSun, holidays closed'],
  [undefined, undefined],
])('formats the opening hours %j', (openingHours, expected) => {
  expect(formatOpeningHours(openingHours)).toBe(expected);
});

it.each([
  [18, '2027-01-07T09:30', '18 within 1 km · Updated 09:30'],
  [20, '2027-01-06T09:30', 'Nearest 20 · Updated 6 Jan, 09:30'],
  [0, '2027-01-07T09:30', 'Updated 09:30'],
])('summarizes %i results from %s', (count, time, expected) => {
  expect(formatResultSummary(count, parseTime(time), NOW)).toBe(expected);
});

it.each([
  ['2027-01-08T00:30', 'Tomorrow, Friday 8 January, 00:30', '00:30'],
  ['2027-02-01T12:00', 'Monday 1 February, 12:00', '1 Feb, 12:00'],
  ['2026-01-07T12:00', 'Wednesday 7 January 2026, 12:00', '7 Jan 2026, 12:00'],
])('formats the start %s', (time, expected, expectedShort) => {
  expect(formatStart(parseTime(time), NOW)).toBe(expected);
  expect(formatShortStart(parseTime(time), NOW)).toBe(expectedShort);
});

it.each([
  [['Mira'], 'Mira'],
  [['Mira', 'Omar'], 'Mira and Omar'],
  [['Mira', 'Omar', 'Ines', 'Noor'], 'Mira, Omar and 2 more'],
])('summarizes the friends %j', (friends, expected) => {
  expect(summarizeFriends(friends)).toBe(expected);
});

it.each([
  [
    buildPlaceUrl,
    'android',
    'geo:0,-0.5?q=0,-0.5(A%26B%20%28%231%29%20%C3%A4)',
  ],
  [
    buildPlaceUrl,
    'ios',
    'https://maps.apple.com/?ll=0,-0.5&q=A%26B%20%28%231%29%20%C3%A4',
  ],
  [buildSearchUrl, 'android', 'geo:0,-0.5?q=A%26B%20%28%231%29%20%C3%A4'],
  [
    buildSearchUrl,
    'ios',
    'https://maps.apple.com/?sll=0,-0.5&q=A%26B%20%28%231%29%20%C3%A4',
  ],
])(
  '%p encodes text and writes no exponent on %s',
  (buildUrl, platform, expected) => {
    expect(buildUrl(platform, { lat: 1e-7, lon: -0.5 }, 'A&B (#1) ä')).toBe(
      expected,
    );
  },
);
