import { getDistance } from 'geolib';
import { joinParts } from '../formatList';
import { formatPastTime, formatTimeOfDay } from '../formatTime';
import { MAX_RESTROOM_COUNT, RESTROOM_RADIUS_M } from './findNearby';
import { formatDistance, formatWalkingTime } from './formatDistance';
import { formatVicinity } from './formatPlace';

const FEE_LABELS = new Map([
  ['yes', 'Paid'],
  ['no', 'Free'],
  ['donation', 'By donation'],
  ['mixed', 'Free or paid'],
]);

const WHEELCHAIR_LABELS = new Map([
  ['yes', 'Wheelchair access'],
  ['designated', 'Wheelchair access'],
  ['limited', 'Limited wheelchair access'],
  ['no', 'No wheelchair access'],
]);

const GENDER_LABELS = { male: 'Men only', female: 'Women only' };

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
const HOURS_TIME = /(\d\d?):(\d\d)/g;

// An amount with a currency, such as "0.50 EUR" or "£1".
const PRICE = /^(\d[\d.,]* ?[^\d\s.,]{1,3}|[^\d\s]{1,3} ?\d[\d.,]*)$/;

export const formatRestroomName = ({ name }) => name ?? 'Public restroom';

/** Most restrooms have no name, so their landmark distinguishes the rows. */
export const formatRestroomTitle = restroom =>
  restroom.name ??
  formatVicinity(restroom.landmarkName) ??
  formatRestroomName(restroom);

export const formatGender = gender => GENDER_LABELS[gender];

export const formatFee = fee => fee && (FEE_LABELS.get(fee) ?? `Fee: ${fee}`);

export const formatWheelchair = access =>
  access && (WHEELCHAIR_LABELS.get(access) ?? `Wheelchair access: ${access}`);

/** Spells out the abbreviations of an OpenStreetMap `opening_hours` value. */
export const formatOpeningHours = (openingHours, is24Hour) =>
  openingHours
    ?.replace(HOURS_WORD, word => HOURS_WORDS[word])
    .replaceAll('Mon-Sun', 'Daily')
    .replace(HOURS_TIME, (time, hours, minutes) =>
      is24Hour ? time : formatTimeOfDay(hours % 24, minutes, false),
    )
    .replaceAll('-', '–')
    .replace(/,\s*/g, ', ')
    .replace(/\s*\|\|\s*/g, ' or ')
    .replace(/;\s*/g, '\n');

/** The subtitle of a row. It omits values that have no short standard form. */
export function summarizeRestroom(restroom, is24Hour) {
  const { name, landmarkName, openingHours, gender, fee, wheelchair } =
    restroom;
  const facilityLabels = [
    formatGender(gender),
    FEE_LABELS.get(fee) ?? (PRICE.test(fee) && fee),
    WHEELCHAIR_LABELS.get(wheelchair),
  ];
  return joinParts(
    [
      name && formatVicinity(landmarkName),
      formatOpeningHours(openingHours, is24Hour),
      joinParts(facilityLabels),
    ],
    '\n',
  );
}

/** The screen's subtitle, for the result of `getRestroomView`. */
export function formatResultSummary({ status, results }, now, is24Hour) {
  if (results === null) {
    return 'Public restrooms nearby';
  }
  const { items, fetchedAt, isStale } = results;
  const time = formatPastTime(fetchedAt, now, is24Hour);
  if (isStale && status === 'loading') {
    return `Updating your results from ${time}…`;
  }
  const count =
    items.length === MAX_RESTROOM_COUNT
      ? `Nearest ${items.length}`
      : `${items.length} within ${formatDistance(RESTROOM_RADIUS_M)}`;
  return `${count} · Updated ${time}`;
}

export function formatRestroomDistance(restroom, { center, isStale }) {
  const distanceM = getDistance(center, restroom);
  return isStale
    ? `${formatDistance(distanceM)} from your earlier search`
    : joinParts([formatDistance(distanceM), formatWalkingTime(distanceM)]);
}
