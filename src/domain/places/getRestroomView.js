import { readCache } from './restroomCache';

const isInArea = (area, { lat, lon }) =>
  area.bounds.some(
    ({ south, west, north, east }) =>
      lat >= south && lat <= north && lon >= west && lon <= east,
  );

function getStatus({ failure, isLoading }, results, area) {
  if (isLoading || (!failure && results === null)) {
    return 'loading';
  }
  if (failure) {
    return failure;
  }
  if (!isInArea(area, results.center)) {
    return 'outside_area';
  }
  return results.items.length > 0 ? 'ready' : 'none_in_range';
}

/**
 * Derives what Restrooms shows from `lookup`: `{place, point, failure, isLoading}`.
 *
 * - `status` is `loading`, `ready`, `outside_area`, `none_in_range` or the failure.
 * - `results` is null unless there are rows.
 * - `searchOrigin` is the point for a search in the maps app. It is null while the
 *   position is unknown, so that the maps app uses its own.
 */
export function getRestroomView(cache, area, lookup) {
  const { place, point, isLoading } = lookup;
  const results = readCache(cache, lookup);
  return {
    status: getStatus(lookup, results, area),
    results: results?.items.length > 0 ? results : null,
    searchOrigin: place ?? (isLoading ? null : point ?? null),
  };
}
