import { getDistance } from 'geolib';
import { hasCoordinates, parseCoordinates } from '../places/coordinates';
import { LANDMARK_RADIUS_M } from '../places/findNearby';
import {
  UNNAMED_PIN,
  formatVicinity,
  stripVicinity,
} from '../places/formatPlace';
import { isBlank } from '../places/inputText';

// A pin within this distance of `chosenPlace` still marks that place.
const SAME_PLACE_RADIUS_M = 50;

export const getPlace = ({ placeName, lat, lon }) => ({
  name: placeName,
  lat,
  lon,
});

/** Replaces the place with `name`, and no pin. */
export const applyName = (draft, name) => ({
  ...draft,
  placeName: name,
  lat: null,
  lon: null,
  isPlaceNameTyped: name !== '',
  chosenPlace: null,
  placeQuery: '',
});

/** Replaces the place with a search result that has a name. */
export const applyPlace = (draft, { name, lat, lon }) => ({
  ...applyName(draft, name),
  ...(hasCoordinates({ lat }) && {
    lat,
    lon,
    isPlaceNameTyped: false,
    chosenPlace: name === UNNAMED_PIN ? null : { name, lat, lon },
  }),
});

function getPinName({ chosenPlace }, point, landmarkName) {
  const distanceM = chosenPlace ? getDistance(chosenPlace, point) : Infinity;
  if (distanceM <= SAME_PLACE_RADIUS_M) {
    return chosenPlace.name;
  }
  const nearbyName =
    landmarkName ??
    (distanceM <= LANDMARK_RADIUS_M && stripVicinity(chosenPlace.name));
  return formatVicinity(nearbyName) ?? UNNAMED_PIN;
}

/** Adds or moves the pin, and renames the place unless the user typed its name. */
export function applyPin(draft, { lat, lon }, landmarkName) {
  const keepsName = draft.isPlaceNameTyped && !isBlank(draft.placeName);
  return {
    ...draft,
    placeName: keepsName
      ? draft.placeName
      : getPinName(draft, { lat, lon }, landmarkName),
    lat,
    lon,
    isPlaceNameTyped: keepsName,
  };
}

/** Also removes a generated name, which a maps app could not search for. */
export function removePin(draft) {
  const { placeName, isPlaceNameTyped, chosenPlace } = draft;
  const keepsName = isPlaceNameTyped || placeName === chosenPlace?.name;
  return applyName(draft, keepsName ? placeName : '');
}

/**
 * Derives `{isPlaceNameTyped, chosenPlace}` for a Meet Up stored without them.
 * `landmarks` are the search results for its name.
 */
export function inferNameSource(meetUp, landmarks) {
  const { placeName } = meetUp;
  const landmark = landmarks.find(
    place =>
      place.name === stripVicinity(placeName) &&
      getDistance(place, meetUp) <= 2 * LANDMARK_RADIUS_M,
  );
  return {
    isPlaceNameTyped: !landmark && !parseCoordinates(placeName),
    chosenPlace:
      landmark?.name === placeName
        ? { name: placeName, lat: landmark.lat, lon: landmark.lon }
        : null,
  };
}
