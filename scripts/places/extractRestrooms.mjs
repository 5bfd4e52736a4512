import { getFeatureCenter } from './getFeatureCenter.mjs';

const PUBLIC_ACCESS = /^(yes|public|permissive|community)$/;
const RESTRICTED_ACCESS =
  /^(private|no|permit|staff|(customer|employee|guest|member|resident|student)s?)$/;
const KEYWORD = /^(yes|no|limited|designated|donation|separate)$/i;

/** Whether the feature is a restroom itself, and not a venue that has one. */
export const isStandaloneRestroom = ({ tags }) =>
  splitValues(tags.amenity).includes('toilets');

const splitValues = (value = '') => value.toLowerCase().split(/\s*[;,]\s*/);

const normalizeValue = value =>
  KEYWORD.test(value) ? value.toLowerCase() : value;

function hasRestroom(feature) {
  const toilets = normalizeValue(feature.tags.toilets);
  return (
    isStandaloneRestroom(feature) ||
    toilets === 'yes' ||
    (toilets === undefined && 'toilets:access' in feature.tags)
  );
}

/**
 * Reads `toilets:key`, or `key` on a standalone restroom. On a venue, `key`
 * describes the venue: a museum's `fee` is its admission.
 */
const readTag = (feature, key) =>
  normalizeValue(
    feature.tags[`toilets:${key}`] ??
      (isStandaloneRestroom(feature) ? feature.tags[key] : undefined),
  );

/**
 * Returns why a restroom is omitted, or null. Without an access tag, a
 * standalone restroom is public and a venue's restroom is not.
 */
export function getSkipReason(feature) {
  const accessValues = splitValues(readTag(feature, 'access'));
  if (accessValues.every(value => RESTRICTED_ACCESS.test(value))) {
    return `access=${accessValues.join(';')}`;
  }
  const isPublic =
    isStandaloneRestroom(feature) ||
    accessValues.some(value => PUBLIC_ACCESS.test(value));
  if (!isPublic) {
    return 'venue without public toilets:access';
  }
  return feature.positions.length === 0 ? 'no coordinates' : null;
}

/** Returns `male` or `female` for a restroom that only one of them can use. */
function readGender(feature) {
  const [male, female, unisex] = ['male', 'female', 'unisex'].map(
    key => ({ yes: 1, designated: 1, no: -1 }[readTag(feature, key)] ?? 0),
  );
  if (unisex === 1 || male === female) {
    return undefined;
  }
  return male > female ? 'male' : 'female';
}

function convertRestroom(feature) {
  const { id, tags } = feature;
  const fee = readTag(feature, 'fee');
  return {
    placeId: id,
    name: tags.name ?? null,
    ...getFeatureCenter(feature),
    fee: fee === 'no' ? fee : readTag(feature, 'charge') ?? fee,
    wheelchair: readTag(feature, 'wheelchair'),
    openingHours: tags['toilets:opening_hours'] ?? tags.opening_hours,
    gender: readGender(feature),
  };
}

/** Returns the public restrooms, and a count for each reason to skip one. */
export function extractRestrooms(features) {
  const restrooms = [];
  const skipCounts = new Map();
  for (const feature of features.filter(hasRestroom)) {
    const reason = getSkipReason(feature);
    if (reason) {
      skipCounts.set(reason, (skipCounts.get(reason) ?? 0) + 1);
    } else {
      restrooms.push(convertRestroom(feature));
    }
  }
  return { restrooms, skipCounts };
}
