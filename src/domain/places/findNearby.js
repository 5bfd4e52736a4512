import { getBoundsOfDistance, getDistance } from 'geolib';

export const RESTROOM_RADIUS_M = 1000;
export const MAX_RESTROOM_COUNT = 20;
export const LANDMARK_RADIUS_M = 250;

// Added to every distance, so that a kiosk beside the point does not outrank
// the station around it.
const LANDMARK_DISTANCE_BIAS_M = 30;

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

/** Returns the nearest restrooms in range, each with its `distanceM`. */
export const findNearbyRestrooms = (restrooms, center) =>
  measureDistances(restrooms, center, RESTROOM_RADIUS_M)
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_RESTROOM_COUNT)
    .map(({ place, distanceM }) => ({ ...place, distanceM }));

/** Returns the landmark that best describes `point`, or null if none is near. */
export function findNearbyLandmark(landmarks, point) {
  const getScore = ({ place: { prominence = 1 }, distanceM }) =>
    (distanceM + LANDMARK_DISTANCE_BIAS_M) / prominence;
  const [best] = measureDistances(landmarks, point, LANDMARK_RADIUS_M).sort(
    (first, second) => getScore(first) - getScore(second),
  );
  return best?.place ?? null;
}
