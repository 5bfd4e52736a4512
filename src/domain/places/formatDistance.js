import { formatNumber } from '../formatCount';

const WALKING_M_PER_MINUTE = 80;
const MAX_WALKING_DISTANCE_M = 4000;

/** Rounds to 10 m, which is about the accuracy of a location fix. */
export function formatDistance(distanceM) {
  const roundedM = Math.max(10, Math.round(distanceM / 10) * 10);
  if (roundedM < 1000) {
    return `${roundedM} m`;
  }
  return roundedM < 10000
    ? `${Math.round(roundedM / 100) / 10} km`
    : `${formatNumber(Math.round(roundedM / 1000))} km`;
}

/** Returns null beyond walking distance. */
export const formatWalkingTime = distanceM =>
  distanceM > MAX_WALKING_DISTANCE_M
    ? null
    : `${Math.max(1, Math.ceil(distanceM / WALKING_M_PER_MINUTE))} min walk`;
