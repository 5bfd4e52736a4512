import {
  formatCoordinates,
  getCoordinateError,
  parseCoordinates,
} from '../../domain/places/coordinates';
import { formatVicinity } from '../../domain/places/formatRestroom';
import { logFailure } from '../logFailure';

/** Resolves to `{places, error}` for a place name or typed coordinates. */
export const findPlaces =
  query =>
  async (dispatch, getState, { restroomSource }) => {
    const point = parseCoordinates(query);
    if (point) {
      const error = getCoordinateError(point);
      const name = formatCoordinates(point);
      const places = error ? [] : [{ ...point, name, kind: 'Coordinates' }];
      return { places, error };
    }
    try {
      return { places: await restroomSource.searchPlaces(query), error: null };
    } catch (error) {
      logFailure('searchPlaces', error);
      return { places: [], error: 'Couldn’t load the place names. Try again.' };
    }
  };

/** Resolves to `point`, named after a nearby landmark or its coordinates. */
export const namePoint =
  ({ lat, lon }) =>
  async (dispatch, getState, { restroomSource }) => {
    const landmark = await restroomSource
      .findLandmark(lat, lon)
      .catch(error => logFailure('findLandmark', error));
    const name =
      formatVicinity(landmark?.name) ?? formatCoordinates({ lat, lon });
    return { name, lat, lon };
  };
