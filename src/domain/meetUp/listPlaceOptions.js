import { hasCoordinates } from '../places/coordinates';
import { isRemote } from '../places/findNearby';

/**
 * Orders the editor's choices: results near `origin`, the typed name, and then
 * results in another city, which usually share only their name with the place.
 */
export function listPlaceOptions({ places, namedPlace }, origin) {
  const results = places.filter(
    place => hasCoordinates(place) || place.name !== namedPlace?.name,
  );
  return [
    ...results.filter(place => !isRemote(place, origin)),
    ...(namedPlace ? [namedPlace] : []),
    ...results.filter(place => isRemote(place, origin)),
  ];
}
