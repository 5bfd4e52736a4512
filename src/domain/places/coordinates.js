import { isValidLatitude, isValidLongitude } from 'geolib';

// Degrees with a decimal point or comma, then optional minutes, seconds and
// hemisphere.
const DECIMAL = '\\d+(?:[.,]\\d+)?';
const createAnglePattern = hemispheres =>
  `([-+−–]?)(${DECIMAL})(?: ?[°º](?: ?(${DECIMAL})['′’](?: ?(${DECIMAL})["″”])?)?)?(?: ?([${hemispheres}]))?`;
const COORDINATES = new RegExp(
  `^\\(?${createAnglePattern('NS')}(?: ?[,;] ?| )${createAnglePattern(
    'EW',
  )}\\)?$`,
  'i',
);

const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e]+/g;
const LEADING_HEMISPHERES = /^([NS]) ?(\d.*?)[,;]? ?([EW]) ?(\d.*)$/i;

const parseDecimal = (text = '0') => Number(text.replace(',', '.'));

function parseAngle([sign, degrees, minutes, seconds, hemisphere = '']) {
  const magnitude =
    parseDecimal(degrees) +
    parseDecimal(minutes) / 60 +
    parseDecimal(seconds) / 3600;
  return /[-−–SW]/i.test(sign + hemisphere) ? -magnitude : magnitude;
}

/** Reads "latitude, longitude" without a range check; null for other text. */
export function parseCoordinates(text) {
  const compactText = text
    .replace(FULL_WIDTH_CHARACTERS, characters => characters.normalize('NFKC'))
    .trim()
    .replace(/\s+/g, ' ')
    .replace(LEADING_HEMISPHERES, '$2$1 $4$3');
  // "60,17" is one number with a decimal comma, and "7 11" is a name.
  const match =
    !/^\D?\d+[, ]\d+$/.test(compactText) && COORDINATES.exec(compactText);
  return match
    ? { lat: parseAngle(match.slice(1, 6)), lon: parseAngle(match.slice(6)) }
    : null;
}

/** A place that is only a name has null coordinates. */
export const hasCoordinates = ({ lat }) => lat !== null;

/** Returns the message for a point that is out of range, or null. */
export function getCoordinateError({ lat, lon }) {
  if (!isValidLatitude(lat)) {
    return 'Latitude must be between -90 and 90';
  }
  return isValidLongitude(lon)
    ? null
    : 'Longitude must be between -180 and 180';
}

/** Six decimals are about 10 cm, and never print with an exponent. */
export const formatCoordinates = ({ lat, lon }, separator = ', ') =>
  [lat, lon].map(degrees => Number(degrees.toFixed(6))).join(separator);
