import { getDistance } from 'geolib';
import { MINUTE_MS } from '../durations';
import { findNearbyRestrooms } from './findNearby';

const MAX_CACHE_AGE_MS = 10 * MINUTE_MS;

const getCenter = cache => ({ lat: cache.centerLat, lon: cache.centerLon });

const coversPoint = (cache, point) =>
  getDistance(getCenter(cache), point) <= (cache.reuseRadiusM ?? 0);

/** A `fetchedAt` in the future means that the clock moved, so it is not reused. */
export const isCacheReusable = (cache, point, now) =>
  cache !== null &&
  now >= cache.fetchedAt &&
  now - cache.fetchedAt < MAX_CACHE_AGE_MS &&
  coversPoint(cache, point);

/**
 * Returns the cached results that the screen can show for a lookup, or null.
 * `isStale` results are measured from an earlier position; they are never shown
 * for a chosen `place`, whose heading they would contradict.
 */
export function readCache(cache, { place, point, failure, isLoading }) {
  if (cache === null || failure === 'denied' || failure === 'blocked') {
    return null;
  }
  const origin = place ?? point;
  const isCovered = Boolean(origin) && coversPoint(cache, origin);
  const isStale = !isCovered || (!place && isLoading);
  if (isStale && place) {
    return null;
  }
  const center = isCovered ? origin : getCenter(cache);
  const items = findNearbyRestrooms(cache.items, center);
  const { landmarkName, fetchedAt } = cache;
  return { center, items, landmarkName, fetchedAt, isStale };
}
