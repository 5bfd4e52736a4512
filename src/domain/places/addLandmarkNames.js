import { getCenter, getGreatCircleBearing } from 'geolib';
import { findNearbyLandmark } from './findNearby';

const DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

/** Returns the side of `group` that `point` is on. A pair needs only four directions. */
function getDirection(point, group) {
  const step = group.length === 2 ? 2 : 1;
  const bearing = getGreatCircleBearing(getCenter(group), point);
  return DIRECTIONS[
    (step * Math.round(bearing / (45 * step))) % DIRECTIONS.length
  ];
}

/**
 * Adds `landmarkName` to each restroom. Those that would have the same name and
 * landmark also get a direction, as in "Central Station (west)".
 */
export function addLandmarkNames(restrooms, landmarks) {
  const namedRestrooms = restrooms.map(restroom => {
    const name = findNearbyLandmark(landmarks, restroom)?.name ?? null;
    return { ...restroom, landmarkName: name === restroom.name ? null : name };
  });
  return namedRestrooms.map(restroom => {
    const { name, landmarkName } = restroom;
    const group = namedRestrooms.filter(
      other => other.landmarkName === landmarkName && other.name === name,
    );
    return landmarkName && group.length > 1
      ? {
          ...restroom,
          landmarkName: `${landmarkName} (${getDirection(restroom, group)})`,
        }
      : restroom;
  });
}
