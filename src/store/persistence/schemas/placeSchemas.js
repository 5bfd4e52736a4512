import { isListOf, isNumber, isString } from './validators';

const isRestroom = place =>
  isString(place?.placeId) &&
  [place.lat, place.lon, place.distanceM].every(isNumber);

export const meetUpSchema = {
  isValid: meetUp =>
    isString(meetUp?.id) &&
    [meetUp.title, meetUp.placeName, meetUp.note].every(isString) &&
    [meetUp.startsAt, meetUp.lat, meetUp.lon].every(isNumber) &&
    isListOf(meetUp.friends, isString),
};

export const restroomCacheSchema = {
  isValid: cache =>
    cache === null ||
    (isListOf(cache?.items, isRestroom) &&
      [cache.centerLat, cache.centerLon, cache.fetchedAt].every(isNumber)),
};
