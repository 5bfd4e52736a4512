import { getBoundsOfDistance, getDistance } from 'geolib';
import { hasCoordinates } from './coordinates';
import { mergeRestrooms } from './mergeRestrooms';

export const RESTROOM_RADIUS_M = 1000;
export const MAX_RESTROOM_COUNT = 20;
export const REUSE_RADIUS_M = 200;
export const LANDMARK_RADIUS_M = 250;
const REMOTE_DISTANCE_M = 50000;

// Added to every distance, so that a kiosk beside the point does not outrank
// the station around it.
const LANDMARK_DISTANCE_BIAS_M = 30;

/** Whether `place` is in another city than `origin`, which can be null. */
export const isRemote = (place, origin) =>
  Boolean(origin) &&
  hasCoordinates(place) &&
  getDistance(origin, place) > REMOTE_DISTANCE_M;

/** Returns the places in the bounding box of a circle. */
export function filterByBounds(places, center, radiusM) {
  // The extra metre admits distances that round down to `radiusM`.
  const [
    { latitude: south, longitude: west },
    { latitude: north, longitude: east },
  ] = getBoundsOfDistance(center, radiusM + 1);
  const crossesAntimeridian = west > east;
  return places.filter(
    place =>
      place.lat >= south &&
      place.lat <= north &&
      (crossesAntimeridian
        ? place.lon >= west || place.lon <= east
        : place.lon >= west && place.lon <= east),
  );
}

const measureDistances = (places, center, radiusM) =>
  filterByBounds(places, center, radiusM)
    .map(place => ({ place, distanceM: getDistance(center, place) }))
    .filter(({ distanceM }) => distanceM <= radiusM);

const findWithinRadius = (places, center, radiusM) =>
  measureDistances(places, center, radiusM)
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ place, distanceM }) => ({ ...place, distanceM }));

/** Returns the nearest restrooms in range, each with its `distanceM`. */
export const findNearbyRestrooms = (restrooms, center) =>
  findWithinRadius(restrooms, center, RESTROOM_RADIUS_M).slice(
    0,
    MAX_RESTROOM_COUNT,
  );

/**
 * Returns, merged and nearest first, every restroom that `findNearbyRestrooms`
 * can return for a point within `REUSE_RADIUS_M` of `center`.
 */
export function findRestroomCandidates(restrooms, center) {
  // Each of the compared distances is rounded to a metre.
  const marginM = REUSE_RADIUS_M + 2;
  const radiusM = RESTROOM_RADIUS_M + marginM;
  const candidates = findWithinRadius(
    mergeRestrooms(filterByBounds(restrooms, center, radiusM + marginM)),
    center,
    radiusM,
  );
  const maxDistanceM =
    (candidates[MAX_RESTROOM_COUNT - 1]?.distanceM ?? Infinity) + 2 * marginM;
  return candidates.filter(({ distanceM }) => distanceM <= maxDistanceM);
}

/** Returns the landmark that best describes `point`, or null if none is near. */
export function findNearbyLandmark(landmarks, point) {
  const getScore = ({ place: { prominence = 1 }, distanceM }) =>
    (distanceM + LANDMARK_DISTANCE_BIAS_M) / prominence;
  const [best] = measureDistances(landmarks, point, LANDMARK_RADIUS_M).sort(
    (first, second) => getScore(first) - getScore(second),
  );
  return best?.place ?? null;
}
