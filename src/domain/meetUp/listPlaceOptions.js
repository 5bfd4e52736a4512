import { hasCoordinates } from '../places/coordinates';
import { isRemote } from '../places/findNearby';

/**
 * Orders the editor's choices: results known to be near `origin`, the typed name,
 * and then the other results, which may share only their name with the place.
 */
export function listPlaceOptions({ places, namedPlace }, origin) {
  const results = places.filter(
    place => hasCoordinates(place) || place.name !== namedPlace?.name,
  );
  const isNearby = place => origin !== null && !isRemote(place, origin);
  return [
    ...results.filter(isNearby),
    ...(namedPlace ? [namedPlace] : []),
    ...results.filter(place => !isNearby(place)),
  ];
}
