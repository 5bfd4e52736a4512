import { getDistance } from 'geolib';
import { joinParts } from '../formatList';
import { formatCoordinates, hasCoordinates } from './coordinates';
import { isRemote } from './findNearby';
import { formatDistance } from './formatDistance';

/** The name of a pin that has no landmark nearby. */
export const UNNAMED_PIN = 'Dropped pin';

export const formatPlaceName = place => place.name ?? formatCoordinates(place);

/** With no `origin` the user can be anywhere, so a bundled place names its area. */
export const summarizePlace = (place, origin, areaName) =>
  joinParts([
    place.isEarlier ? 'Earlier plan' : place.kind,
    hasCoordinates(place) ? place.address : 'No pin',
    !origin && place.prominence && areaName,
    isRemote(place, origin) &&
      `${formatDistance(getDistance(origin, place))} away`,
  ]);

export const formatVicinity = name => (name ? `Near ${name}` : null);

/** The inverse of `formatVicinity`. Other text is returned unchanged. */
export const stripVicinity = text => text.replace(/^Near /, '');
