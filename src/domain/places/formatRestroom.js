import { formatPastTime } from '../formatTime';
import { MAX_RESTROOM_COUNT, RESTROOM_RADIUS_M } from './findNearby';
import { formatDistance } from './formatDistance';

const FEE_LABELS = new Map([
  ['yes', 'Paid'],
  ['no', 'Free'],
  ['donation', 'By donation'],
]);

const WHEELCHAIR_LABELS = new Map([
  ['yes', 'Wheelchair access'],
  ['designated', 'Wheelchair access'],
  ['limited', 'Limited wheelchair access'],
  ['no', 'No wheelchair access'],
]);

const HOURS_WORDS = {
  Mo: 'Mon',
  Tu: 'Tue',
  We: 'Wed',
  Th: 'Thu',
  Fr: 'Fri',
  Sa: 'Sat',
  Su: 'Sun',
  PH: 'holidays',
  off: 'closed',
  '24/7': 'Open 24 hours',
};
const HOURS_WORD = new RegExp(
  `\\b(${Object.keys(HOURS_WORDS).join('|')})\\b`,
  'g',
);

export const formatRestroomName = ({ name }) => name ?? 'Public restroom';

export const formatVicinity = landmarkName =>
  landmarkName ? `Near ${landmarkName}` : null;

export const formatFee = fee => fee && (FEE_LABELS.get(fee) ?? `Fee: ${fee}`);

export const formatWheelchair = access =>
  access && (WHEELCHAIR_LABELS.get(access) ?? `Wheelchair access: ${access}`);

/** Spells out the abbreviations of an OpenStreetMap `opening_hours` value. */
export const formatOpeningHours = openingHours =>
  openingHours
    ?.replace(HOURS_WORD, word => HOURS_WORDS[word])
    .replaceAll('-', '–')
    .replace(/,\s*/g, ', ')
    .replace(/;\s*/g, '\n');

/** The landmark, then a line of the facts that have a short standard form. */
export function summarizeRestroom({ landmarkName, fee, wheelchair }) {
  const facts = [FEE_LABELS.get(fee), WHEELCHAIR_LABELS.get(wheelchair)];
  return [formatVicinity(landmarkName), facts.filter(Boolean).join(' · ')]
    .filter(Boolean)
    .join('\n');
}

export function formatResultSummary(count, fetchedAt, now) {
  const time = `Updated ${formatPastTime(fetchedAt, now)}`;
  if (count === 0) {
    return time;
  }
  return count === MAX_RESTROOM_COUNT
    ? `Nearest ${count} · ${time}`
    : `${count} within ${formatDistance(RESTROOM_RADIUS_M)} · ${time}`;
}
