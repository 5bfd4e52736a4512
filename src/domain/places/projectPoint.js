import { getDistance, getGreatCircleBearing, toRad } from 'geolib';

/** Returns how far `point` lies east (`x`) and south (`y`) of `center`, in dp. */
export function projectPoint(point, center, dpPerM) {
  const length = getDistance(center, point) * dpPerM;
  const bearing = toRad(getGreatCircleBearing(center, point));
  return { x: length * Math.sin(bearing), y: -length * Math.cos(bearing) };
}
