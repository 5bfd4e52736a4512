import { mergeEarlierPlaces } from '../../domain/meetUp/earlierPlaces';
import { inferNameSource } from '../../domain/meetUp/meetUpPlace';
import { stripVicinity } from '../../domain/places/formatPlace';
import { selectMeetUps } from '../../store/meetUpsSlice';
import { logFailure } from '../logFailure';

/** Resolves to the matching landmarks, or to null if they failed to load. */
async function searchLandmarks(restroomSource, name) {
  try {
    return await restroomSource.searchPlaces(name);
  } catch (error) {
    logFailure('searchPlaces', error);
    return null;
  }
}

/** Resolves to `{places, error}`: the landmarks and earlier places that match. */
export const findPlaces =
  name =>
  async (dispatch, getState, { restroomSource }) => {
    const landmarks = await searchLandmarks(restroomSource, name);
    const sources = {
      meetUps: selectMeetUps(getState()),
      landmarks: landmarks ?? [],
      localities: restroomSource.area.localities,
    };
    return {
      places: mergeEarlierPlaces(sources, name),
      error: landmarks ? null : 'Couldn’t load the list of places.',
    };
  };

/** Resolves to the name of the landmark that best describes the point, or null. */
export const findLandmarkName =
  ({ lat, lon }) =>
  async (dispatch, getState, { restroomSource }) => {
    const landmark = await restroomSource
      .findLandmark(lat, lon)
      .catch(error => logFailure('findLandmark', error));
    return landmark?.name ?? null;
  };

/** Resolves to the result of `inferNameSource` for `meetUp`. */
export const findNameSource =
  meetUp =>
  async (dispatch, getState, { restroomSource }) => {
    const name = stripVicinity(meetUp.placeName);
    const landmarks = await searchLandmarks(restroomSource, name);
    return inferNameSource(meetUp, landmarks ?? []);
  };
