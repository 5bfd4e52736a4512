import { getDistance } from 'geolib';

const MERGE_DISTANCE_M = 10;
// Over 10 m of latitude. Most pairs fail this test, which costs no trigonometry.
const MERGE_LATITUDE_DELTA = 0.0001;

const WHEELCHAIR_PRECEDENCE = ['designated', 'yes', 'limited'];

function combineFees(fees) {
  if (fees.length <= 1) {
    return fees[0];
  }
  return fees.includes('no') ? 'mixed' : 'yes';
}

/** A restriction applies to the result only if it applies to every restroom. */
function combineRestrooms(restrooms) {
  const getValues = key => [...new Set(restrooms.map(item => item[key]))];
  const getKnownValues = key => getValues(key).filter(Boolean);
  const getCommonValue = key =>
    getValues(key).length === 1 ? restrooms[0][key] : undefined;
  return {
    ...restrooms[0],
    name: getKnownValues('name').join(' / ') || null,
    fee: combineFees(getKnownValues('fee')),
    wheelchair:
      WHEELCHAIR_PRECEDENCE.find(access =>
        getValues('wheelchair').includes(access),
      ) ?? getCommonValue('wheelchair'),
    openingHours: getKnownValues('openingHours').join(' || ') || undefined,
    gender: getCommonValue('gender'),
  };
}

const areAdjacent = (first, second) =>
  Math.abs(first.lat - second.lat) < MERGE_LATITUDE_DELTA &&
  getDistance(first, second) <= MERGE_DISTANCE_M;

/**
 * OpenStreetMap often has one object for each door of a restroom. Each cluster
 * of adjacent objects becomes one restroom.
 */
export function mergeRestrooms(restrooms) {
  const unassigned = new Set(restrooms);
  const merged = [];
  for (const first of unassigned) {
    unassigned.delete(first);
    const cluster = [first];
    for (let index = 0; index < cluster.length; index += 1) {
      for (const other of unassigned) {
        if (areAdjacent(cluster[index], other)) {
          unassigned.delete(other);
          cluster.push(other);
        }
      }
    }
    merged.push(cluster.length === 1 ? first : combineRestrooms(cluster));
  }
  return merged;
}
