import {
  computeDestinationPoint,
  getDistance,
  getGreatCircleBearing,
  toDeg,
  toRad,
} from 'geolib';

/** Returns how far `point` lies east (`x`) and south (`y`) of `center`, in dp. */
export function projectPoint(point, center, dpPerM) {
  const length = getDistance(center, point) * dpPerM;
  const bearing = toRad(getGreatCircleBearing(center, point));
  return { x: length * Math.sin(bearing), y: -length * Math.cos(bearing) };
}

/** The inverse of `projectPoint`. */
export function unprojectOffset({ x, y }, center, dpPerM) {
  const { latitude, longitude } = computeDestinationPoint(
    center,
    Math.hypot(x, y) / dpPerM,
    toDeg(Math.atan2(x, -y)),
  );
  return { lat: latitude, lon: longitude };
}
