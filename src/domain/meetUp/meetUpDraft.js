import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { MINUTE_MS } from '../durations';
import { hasCoordinates } from '../places/coordinates';
import { isBlank, normalizeLine } from '../places/inputText';
import { parsePlaceQuery } from '../places/parsePlaceQuery';
import { applyName, applyPin, applyPlace } from './meetUpPlace';
import { validateMeetUp } from './validateMeetUp';

/**
 * A draft is the editor's state: a Meet Up's editable fields, and the text in
 * the search and friend inputs.
 */
export function createDraft(meetUp, now) {
  const {
    title = '',
    startsAt = addHours(startOfHour(now), 2).getTime(),
    placeName = '',
    lat = null,
    lon = null,
    isPlaceNameTyped = placeName !== '',
    chosenPlace = null,
    friends = [],
    note = '',
  } = meetUp ?? {};
  const place = { placeName, lat, lon, isPlaceNameTyped, chosenPlace };
  const inputs = { placeQuery: '', friendInput: '' };
  return { title, startsAt, ...place, friends, note, ...inputs };
}

export const hasPlace = draft =>
  hasCoordinates(draft) || draft.isPlaceNameTyped;

/** `startsAt` has minute precision, so it is past once its minute is over. */
export const startsInPast = ({ startsAt }, now) => startsAt + MINUTE_MS <= now;

/** Returns the draft's friends, with the names still in the input. */
export const getFriends = ({ friends, friendInput }) => [
  ...friends,
  ...friendInput
    .split(/[,;\n،，、]/)
    .map(normalizeLine)
    .filter(name => !isBlank(name)),
];

/** Ends the search. A typed name becomes the place, so that a pin can be added. */
export function applyQueryAsName(draft) {
  const { name } = parsePlaceQuery(draft.placeQuery);
  return name ? applyName(draft, name) : { ...draft, placeQuery: '' };
}

/** In a draft with no other place, the text still in the search is the place. */
function resolveQuery(draft) {
  if (hasPlace(draft)) {
    return draft;
  }
  const { place, error } = parsePlaceQuery(draft.placeQuery);
  if (place) {
    return place.name
      ? applyPlace(draft, place)
      : applyPin({ ...draft, placeQuery: '' }, place);
  }
  return error ? draft : applyQueryAsName(draft);
}

export function getMeetUpFields(draft) {
  const { placeName, lat, lon, isPlaceNameTyped, chosenPlace } =
    resolveQuery(draft);
  return {
    title: normalizeLine(draft.title),
    startsAt: draft.startsAt,
    placeName: normalizeLine(placeName),
    lat,
    lon,
    isPlaceNameTyped,
    chosenPlace,
    friends: getFriends(draft),
    note: draft.note.normalize().trim(),
  };
}

/** Unresolved search text is an error, because saving would discard it. */
export function validateDraft(draft) {
  const errors = validateMeetUp(getMeetUpFields(draft));
  return isBlank(resolveQuery(draft).placeQuery)
    ? errors
    : { ...errors, place: 'Choose a place below, or clear the search' };
}

function serializeVisibleFields(draft) {
  const { title, startsAt, placeName, lat, lon, friends, note } =
    getMeetUpFields(draft);
  return JSON.stringify([title, startsAt, placeName, lat, lon, friends, note]);
}

export const isDraftChanged = (draft, initialDraft) =>
  !isBlank(draft.placeQuery) ||
  serializeVisibleFields(draft) !== serializeVisibleFields(initialDraft);
