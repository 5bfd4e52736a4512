import { SECOND_MS } from '../../domain/durations';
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
 * to the `{point}` that the cache now serves, or to a `{failure}`: one of
 * `locateUser`'s, timeout, source_failed or aborted. A failure keeps the cache.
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

    let reply;
    try {
      reply = await querySource(restroomSource, point);
    } catch (error) {
      logFailure('findRestrooms', error);
      return { failure: 'source_failed' };
    }
    if (reply === null) {
      return { failure: 'timeout' };
    }
    if (signal?.aborted) {
      return { failure: 'aborted' };
    }

    const [items, landmark] = reply;
    dispatch(
      restroomsCached({
        id: 'latest',
        centerLat: point.lat,
        centerLon: point.lon,
        landmarkName: landmark?.name ?? null,
        fetchedAt: clock.getTime(),
        items,
      }),
    );
    return { point };
  };
