import { isListOf, isNumber, isString } from './validators';

const isPoint = ({ lat, lon }) => isNumber(lat) && isNumber(lon);

const isNamedPoint = place => isString(place.name) && isPoint(place);

const isRestroom = place =>
  isString(place?.placeId) && isPoint(place) && isNumber(place.distanceM);

export const meetUpSchema = {
  isValid: meetUp =>
    isString(meetUp?.id) &&
    [meetUp.title, meetUp.placeName, meetUp.note].every(isString) &&
    isNumber(meetUp.startsAt) &&
    (isPoint(meetUp) || (meetUp.lat === null && meetUp.lon === null)) &&
    (!meetUp.chosenPlace || isNamedPoint(meetUp.chosenPlace)) &&
    isListOf(meetUp.friends, isString),
};

export const restroomCacheSchema = {
  isValid: cache =>
    cache === null ||
    (isListOf(cache?.items, isRestroom) &&
      [cache.centerLat, cache.centerLon, cache.fetchedAt].every(isNumber)),
};
