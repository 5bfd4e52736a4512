import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { getDistance } from 'geolib';
import { isBlank, validateMeetUp } from './validateMeetUp';

// A pin that moves this little still marks the same place.
const PIN_ADJUSTMENT_M = 50;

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
    friends = [],
    note = '',
  } = meetUp ?? {};
  const inputs = { placeQuery: '', friendInput: '', isPlaceNameTyped: false };
  return { title, startsAt, placeName, lat, lon, friends, note, ...inputs };
}

const normalizeLine = text => text.normalize().replace(/\s+/g, ' ').trim();

/** Returns the draft's friends, with the names still in the input. */
export const getFriends = ({ friends, friendInput }) => [
  ...friends,
  ...friendInput
    .split(/[,;\n،，、]/)
    .map(normalizeLine)
    .filter(name => !isBlank(name)),
];

export const getMeetUpFields = draft => ({
  title: normalizeLine(draft.title),
  startsAt: draft.startsAt,
  placeName: normalizeLine(draft.placeName),
  lat: draft.lat,
  lon: draft.lon,
  friends: getFriends(draft),
  note: draft.note.normalize().trim(),
});

/** An unfinished search is an error, since saving would keep the old place. */
export function validateDraft(draft) {
  const errors = validateMeetUp(getMeetUpFields(draft));
  return isBlank(draft.placeQuery)
    ? errors
    : { ...errors, place: 'Choose a place from the results or on the map' };
}

export const applyPlace = (draft, { name, lat, lon }) => ({
  ...draft,
  lat,
  lon,
  placeName: name,
  placeQuery: '',
  isPlaceNameTyped: false,
});

/** Moves the pin. `point.name` never replaces a name that the user typed. */
export function applyPoint(draft, point) {
  const { placeName, isPlaceNameTyped } = draft;
  const keepsName =
    !isBlank(placeName) &&
    (isPlaceNameTyped || getDistance(draft, point) <= PIN_ADJUSTMENT_M);
  return {
    ...applyPlace(draft, point),
    ...(keepsName && { placeName, isPlaceNameTyped }),
  };
}

export const isDraftChanged = (draft, initialDraft) =>
  !isBlank(draft.placeQuery) ||
  JSON.stringify(getMeetUpFields(draft)) !==
    JSON.stringify(getMeetUpFields(initialDraft));
