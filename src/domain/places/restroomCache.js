import { getDistance } from 'geolib';
import { MINUTE_MS } from '../durations';
import { LANDMARK_RADIUS_M, findNearbyRestrooms } from './findNearby';

const MAX_CACHE_AGE_MS = 10 * MINUTE_MS;
const MAX_CACHE_DISTANCE_M = 200;

const getCenter = cache => ({ lat: cache.centerLat, lon: cache.centerLon });

const isNearCenter = (cache, point) =>
  getDistance(getCenter(cache), point) <= MAX_CACHE_DISTANCE_M;

/** A `fetchedAt` in the future means that the clock moved, so it is not reused. */
export const isCacheReusable = (cache, point, now) =>
  cache !== null &&
  now >= cache.fetchedAt &&
  now - cache.fetchedAt < MAX_CACHE_AGE_MS &&
  isNearCenter(cache, point);

/** Measures from `point` if the cache serves it, else from the cache's centre. */
export function readCache(cache, point) {
  const center = point && isNearCenter(cache, point) ? point : getCenter(cache);
  const items = findNearbyRestrooms(cache.items, center);
  const isInBundledArea =
    Boolean(cache.landmarkName) || items[0]?.distanceM <= LANDMARK_RADIUS_M;
  return { ...cache, center, items, isInBundledArea };
}
