import { memoizeByReference } from '../../domain/memoizeByReference';
import { addLandmarkNames } from '../../domain/places/addLandmarkNames';
import {
  LANDMARK_RADIUS_M,
  filterByBounds,
  findNearbyLandmark,
  findRestroomCandidates,
} from '../../domain/places/findNearby';
import { buildPlaceIndex, searchPlaces } from '../../domain/places/placeSearch';

/** Builds the `restroomSource` service. Each loader resolves to a list. */
export function createRestroomSource({ area, loadRestrooms, loadLandmarks }) {
  const getPlaceIndex = memoizeByReference(landmarks =>
    buildPlaceIndex(landmarks, area.localities),
  );
  return {
    area,

    async find(lat, lon) {
      const center = { lat, lon };
      const restrooms = findRestroomCandidates(await loadRestrooms(), center);
      const landmarks = filterByBounds(
        await loadLandmarks(),
        center,
        (restrooms.at(-1)?.distanceM ?? 0) + LANDMARK_RADIUS_M,
      );
      return addLandmarkNames(restrooms, landmarks);
    },

    findLandmark: async (lat, lon) =>
      findNearbyLandmark(await loadLandmarks(), { lat, lon }),

    searchPlaces: async query =>
      searchPlaces(getPlaceIndex(await loadLandmarks()), query),
  };
}
