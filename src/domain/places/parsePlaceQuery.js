import {
  getCoordinateError,
  hasCoordinates,
  parseCoordinates,
} from './coordinates';
import { isBlank, normalizeLine } from './inputText';
import { parseMapUrl } from './parseMapUrl';

// Other hosts can order their coordinates differently: Yandex puts longitude first.
const MAP_HOSTS = [
  'google\\.[a-z.]+/maps',
  'maps\\.(?:google\\.[a-z.]+|apple(?:\\.com)?)[/?]',
  '(?:maps\\.app\\.)?goo\\.gl/',
  '(?:osm|openstreetmap)\\.org[/?#]',
  'waze\\.com/',
  'osmand\\.net/',
].join('|');
const MAP_SCHEMES = 'geo:(?=[-+\\d?])|(?:comgoogle)?maps://';
// A label in parentheses can contain unencoded spaces.
const MAP_URL = new RegExp(
  `(?:https?://|\\b)(?:${MAP_SCHEMES}|(?:www\\.)?(?:${MAP_HOSTS}))(?:\\([^()]*\\)|[^\\s<>)])*`,
  'gi',
);
const ANY_URL = /https?:\/\/\S*/gi;
const SHORT_URL =
  /\b(?:goo\.gl|g\.co|g\.page|share\.google|maps\.apple(?:\.com\/p)?|bit\.ly|tinyurl\.com)\//i;
// A typed geo: URL, whose query can have unencoded spaces.
const UNENCODED_GEO_URL = /^geo:\S+[?&]q=[^\s&,]+( [^\s&]+)+$/;
// In Europe, a browser opens a short Google link at a consent page.
const CONSENT_URL = /https:\/\/consent\.google\.\S+?[?&]continue=([^\s&]+)\S*/;
const ENCODED_ASCII = /%[2-7][\da-f]/gi;
const TRAILING_PUNCTUATION = /[.,;!?"”]+$/;

// The place in the text of `formatMeetUpText`. A single-line input replaces the
// line breaks of pasted text with spaces.
const SHARED_PLACE_NAME = /Where: (.+?)\s*(?:\n|Who: |Note: |https?:\/\/)/;

const LINK_ERRORS = {
  short:
    'This short link has no coordinates. Open it in a browser and copy the full link, or type the name of the place.',
  other:
    'Couldn’t find coordinates in this link. Type the name of the place instead.',
};

const unwrapConsentUrl = text =>
  text.replace(CONSENT_URL, (_, url) =>
    url.replace(ENCODED_ASCII, decodeURIComponent).replaceAll(' ', '+'),
  );

function findMapUrls(text) {
  const isUnencoded =
    UNENCODED_GEO_URL.test(text) && !/%[\dA-F]{2}/i.test(text);
  return (isUnencoded ? text.replaceAll(' ', '+') : text).match(MAP_URL) ?? [];
}

function createResult(place, kind) {
  const error = getCoordinateError(place);
  return error ? { error } : { place: { ...place, kind } };
}

function parseLinkedText(text, mapUrls) {
  const place = mapUrls
    .map(url => parseMapUrl(url.replace(TRAILING_PUNCTUATION, '')))
    .findLast(parsed => parsed.name || hasCoordinates(parsed));
  if (!place) {
    // A maps app shares the name of the place beside its short link.
    const name = normalizeLine(text.replace(MAP_URL, '').replace(ANY_URL, ''));
    const error = LINK_ERRORS[SHORT_URL.test(text) ? 'short' : 'other'];
    return /[\p{L}\d]/u.test(name) ? { name, error } : { error };
  }
  if (!hasCoordinates(place)) {
    return { name: normalizeLine(place.name) };
  }
  const name = place.name ?? SHARED_PLACE_NAME.exec(text)?.[1] ?? null;
  return createResult({ ...place, name }, 'From the link');
}

/**
 * Classifies the text of a search field. Returns `{place}` for coordinates or a
 * link that holds them, `{name}` for text to search for, `{}` for blank text and
 * otherwise `{error}`. Text beside an unreadable link gives `error` and `name`.
 */
export function parsePlaceQuery(text) {
  const mapUrls = findMapUrls(unwrapConsentUrl(text.trim()));
  if (mapUrls.length > 0 || text.search(ANY_URL) !== -1) {
    return parseLinkedText(text, mapUrls);
  }
  const point = parseCoordinates(text);
  if (point) {
    return createResult({ name: null, ...point }, 'Coordinates');
  }
  return isBlank(text) ? {} : { name: normalizeLine(text) };
}
