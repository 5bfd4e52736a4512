import { getCoordinateError } from '../places/coordinates';
import { isBlank } from '../places/inputText';

const MAX_TITLE_LENGTH = 60;
const MAX_PLACE_NAME_LENGTH = 200;
const MAX_FRIEND_COUNT = 20;
const MAX_FRIEND_NAME_LENGTH = 40;
const MAX_NOTE_LENGTH = 300;

function getLengthError(subject, text, maxLength) {
  const excess = [...text].length - maxLength;
  return excess > 0
    ? `Keep ${subject} to ${maxLength} characters (${excess} too many)`
    : null;
}

export function getFriendsError(friends) {
  if (friends.length > MAX_FRIEND_COUNT) {
    return `A plan can have up to ${MAX_FRIEND_COUNT} friends`;
  }
  const errors = friends.map(name =>
    getLengthError('a name', name, MAX_FRIEND_NAME_LENGTH),
  );
  return errors.find(Boolean) ?? null;
}

function getPlaceError(placeName, point) {
  const hasPin = point.lat !== null || point.lon !== null;
  if (isBlank(placeName)) {
    return hasPin ? 'Add a name for the place' : 'Choose a place';
  }
  return (
    (hasPin && getCoordinateError(point)) ||
    getLengthError('the place name', placeName, MAX_PLACE_NAME_LENGTH)
  );
}

/** Returns a message for each invalid field, in the order of the form. */
export function validateMeetUp({ title, placeName, lat, lon, friends, note }) {
  const errors = {
    title: isBlank(title)
      ? 'Add a title'
      : getLengthError('the title', title, MAX_TITLE_LENGTH),
    place: getPlaceError(placeName, { lat, lon }),
    friends: getFriendsError(friends),
    note: getLengthError('the note', note, MAX_NOTE_LENGTH),
  };
  return Object.fromEntries(
    Object.entries(errors).filter(([, message]) => message),
  );
}
