import {
  LANDMARK_RADIUS_M,
  filterByBounds,
  findNearbyLandmark,
  findNearbyRestrooms,
} from '../../domain/places/findNearby';
import { buildPlaceIndex, searchPlaces } from '../../domain/places/placeSearch';

/** Builds the `restroomSource` service. Each loader resolves to a list. */
export function createRestroomSource({ loadRestrooms, loadLandmarks }) {
  let placeIndex;
  return {
    async find(lat, lon) {
      const center = { lat, lon };
      const restrooms = findNearbyRestrooms(await loadRestrooms(), center);
      const landmarks = filterByBounds(
        await loadLandmarks(),
        center,
        (restrooms.at(-1)?.distanceM ?? 0) + LANDMARK_RADIUS_M,
      );
      return restrooms.map(restroom => {
        const name = findNearbyLandmark(landmarks, restroom)?.name ?? null;
        return {
          ...restroom,
          landmarkName: name === restroom.name ? null : name,
        };
      });
    },

    findLandmark: async (lat, lon) =>
      findNearbyLandmark(await loadLandmarks(), { lat, lon }),

    async searchPlaces(query) {
      const landmarks = await loadLandmarks();
      placeIndex ??= buildPlaceIndex(landmarks);
      return searchPlaces(placeIndex, query);
    },

    async getDefaultCenter() {
      const { lat, lon } =
        (await loadLandmarks())[0] ?? (await loadRestrooms())[0];
      return { lat, lon };
    },
  };
}
