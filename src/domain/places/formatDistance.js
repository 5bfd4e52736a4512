const WALKING_M_PER_MINUTE = 80;

/** Rounds to 10 m, which is about the accuracy of a location fix. */
export function formatDistance(distanceM) {
  const roundedM = Math.max(10, Math.round(distanceM / 10) * 10);
  return roundedM < 1000
    ? `${roundedM} m`
    : `${Math.round(roundedM / 100) / 10} km`;
}

export const formatWalkingTime = distanceM =>
  `${Math.max(1, Math.ceil(distanceM / WALKING_M_PER_MINUTE))} min walk`;
