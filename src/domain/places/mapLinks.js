import { formatCoordinates, hasCoordinates } from './coordinates';

const RESTROOM_QUERY = 'public restroom';

// encodeURIComponent throws on a lone surrogate. It also keeps parentheses,
// which delimit a geo: label, and punctuation that messaging apps exclude from
// the end of a link.
const encodeText = text =>
  encodeURIComponent(text.replace(/\p{Cs}/gu, '\ufffd')).replace(
    /[()'!*]|[.~_-]$/g,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );

/** A link that opens on any recipient's device: the pin, or a search for the name. */
export const buildSharedMapUrl = place =>
  `https://www.google.com/maps/search/?api=1&query=${
    hasCoordinates(place)
      ? formatCoordinates(place, '%2C')
      : encodeText(place.name)
  }`;

/** Without `point`, the maps app searches around the user. */
function buildSearchUrl(platform, query, point) {
  const coordinates = point && formatCoordinates(point, ',');
  const parameter = `q=${encodeText(query)}`;
  // iOS does not open geo: URLs.
  return platform === 'ios'
    ? `https://maps.apple.com/?${
        point ? `sll=${coordinates}&` : ''
      }${parameter}`
    : `geo:${coordinates ?? '0,0'}?${parameter}`;
}

/** Shows a labelled pin in the user's maps app, or searches for the name. */
export function buildPlaceUrl(platform, place) {
  if (!hasCoordinates(place)) {
    return buildSearchUrl(platform, place.name);
  }
  const coordinates = formatCoordinates(place, ',');
  const label = encodeText(place.name);
  return platform === 'ios'
    ? `https://maps.apple.com/?ll=${coordinates}&q=${label}`
    : `geo:${coordinates}?q=${coordinates}(${label})`;
}

/** Searches for restrooms near `place`, or near the user if that is null. */
export const buildRestroomSearchUrl = (platform, place) =>
  place && !hasCoordinates(place)
    ? buildSearchUrl(platform, `${RESTROOM_QUERY} near ${place.name}`)
    : buildSearchUrl(platform, RESTROOM_QUERY, place);
