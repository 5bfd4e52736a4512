import { getFeatureCenter } from './getFeatureCenter.mjs';

const RESTRICTED_ACCESS = ['private', 'no', 'permit', 'customers'];

export const isRestroom = ({ tags }) => tags.amenity === 'toilets';

/** Returns why a restroom is left out, or null if it is kept. */
export function getSkipReason({ tags, positions }) {
  const accessValues = (tags.access ?? '').toLowerCase().split(/\s*[;,]\s*/);
  if (accessValues.every(value => RESTRICTED_ACCESS.includes(value))) {
    return `access=${accessValues.join(';')}`;
  }
  return positions.length === 0 ? 'no coordinates' : null;
}

function convertRestroom(feature) {
  const { id, tags } = feature;
  return {
    placeId: id,
    name: tags.name ?? null,
    ...getFeatureCenter(feature),
    fee: tags.fee === 'no' ? tags.fee : tags.charge ?? tags.fee,
    wheelchair: tags.wheelchair ?? tags['toilets:wheelchair'],
    openingHours: tags.opening_hours,
  };
}

/** Returns the public restrooms, and a count for each reason to skip one. */
export function extractRestrooms(features) {
  const restrooms = [];
  const skipCounts = new Map();
  for (const feature of features.filter(isRestroom)) {
    const reason = getSkipReason(feature);
    if (reason) {
      skipCounts.set(reason, (skipCounts.get(reason) ?? 0) + 1);
    } else {
      restrooms.push(convertRestroom(feature));
    }
  }
  return { restrooms, skipCounts };
}
