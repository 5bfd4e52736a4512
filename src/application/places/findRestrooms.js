import { SECOND_MS } from '../../domain/durations';
import { REUSE_RADIUS_M } from '../../domain/places/findNearby';
import { isCacheReusable } from '../../domain/places/restroomCache';
import { restroomsCached } from '../../store/restroomCacheSlice';
import { logFailure } from '../logFailure';
import { locateUser } from './locateUser';

const SOURCE_TIMEOUT_MS = 8 * SECOND_MS;

/** Resolves to `[restrooms, landmark]`, or to null on a timeout. */
function querySource(restroomSource, { lat, lon }) {
  let timeoutId;
  return Promise.race([
    Promise.all([
      restroomSource.find(lat, lon),
      restroomSource.findLandmark(lat, lon),
    ]),
    new Promise(resolve => {
      timeoutId = setTimeout(resolve, SOURCE_TIMEOUT_MS, null);
    }),
  ]).finally(() => clearTimeout(timeoutId));
}

/**
 * Fills the cache for `place`, or for the user's location without one. Resolves
 * to `{point, failure}`. `failure` is absent, one of `locateUser`'s, `timeout`,
 * `source_failed` or `aborted`. A failure keeps the cache.
 */
export const findRestrooms =
  ({ place, shouldPrompt = false, ignoresCache = false, signal } = {}) =>
  async (dispatch, getState, { clock, restroomSource }) => {
    const { point, failure } = place
      ? { point: place }
      : await dispatch(locateUser({ shouldPrompt }));
    if (failure) {
      return { failure };
    }
    const { restroomCache } = getState();
    if (
      !ignoresCache &&
      isCacheReusable(restroomCache, point, clock.getTime())
    ) {
      return { point };
    }

    let response;
    try {
      response = await querySource(restroomSource, point);
    } catch (error) {
      logFailure('findRestrooms', error);
      return { point, failure: 'source_failed' };
    }
    if (response === null) {
      return { point, failure: 'timeout' };
    }
    if (signal?.aborted) {
      return { failure: 'aborted' };
    }

    const [items, landmark] = response;
    dispatch(
      restroomsCached({
        id: 'latest',
        centerLat: point.lat,
        centerLon: point.lon,
        landmarkName: landmark?.name ?? null,
        fetchedAt: clock.getTime(),
        items,
        reuseRadiusM: REUSE_RADIUS_M,
      }),
    );
    return { point };
  };
