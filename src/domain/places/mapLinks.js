import { formatCoordinates } from './coordinates';

// A geo: URL delimits its label with parentheses, which encodeURIComponent keeps.
const encodeText = text =>
  encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');

/** A link that opens on any recipient's device. */
export const buildSharedMapUrl = point =>
  `https://www.google.com/maps/search/?api=1&query=${formatCoordinates(
    point,
    '%2C',
  )}`;

/** Shows a labelled pin in the user's maps app. iOS does not open geo: URLs. */
export function buildPlaceUrl(platform, point, label) {
  const coordinates = formatCoordinates(point, ',');
  return platform === 'ios'
    ? `https://maps.apple.com/?ll=${coordinates}&q=${encodeText(label)}`
    : `geo:${coordinates}?q=${coordinates}(${encodeText(label)})`;
}

/** Searches for `query` around `point` in the user's maps app. */
export function buildSearchUrl(platform, point, query) {
  const coordinates = formatCoordinates(point, ',');
  return platform === 'ios'
    ? `https://maps.apple.com/?sll=${coordinates}&q=${encodeText(query)}`
    : `geo:${coordinates}?q=${encodeText(query)}`;
}
