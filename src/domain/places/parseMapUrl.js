import { joinParts } from '../formatList';
import { parseCoordinates } from './coordinates';

const NUMBER = '[-+]?\\d+(?:\\.\\d+)?';

const GEO_POINT = new RegExp(`^geo: ?(${NUMBER}), ?(${NUMBER})`, 'i');
const GOOGLE_HOST = /^(?:https?:\/\/)?[\w.]*google\./i;
// A Google link can hold several places. The last is the selected one.
const GOOGLE_PLACE = new RegExp(`^.*!3d(${NUMBER})!4d(${NUMBER})`);
// "!1m" starts another waypoint, which need not have coordinates.
const GOOGLE_DESTINATION = new RegExp(
  `!2m2!1d(${NUMBER})!2d(${NUMBER})(?![\\d.]|.*!1m)`,
);
const GOOGLE_VIEWPORT = new RegExp(`/@(${NUMBER}),(${NUMBER})`);
const GOOGLE_PATH =
  /\/maps\/(place|search|dir)\/(.*?)(?:\/?@[-\d.]+,|\/?\b(?:am|data)=|[?#]|$)/;
const OSM_VIEWPORT = new RegExp(`[#&]map=[\\d.]+/(${NUMBER})/(${NUMBER})`);
const OSM_SHORT_CODE = /(?:osm|openstreetmap)\.org\/go\/([\w~@]+)/i;
const OSM_CODE_DIGITS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_~';

// "51.5,-0.1 (Label)", or "Label@51.5,-0.1".
const LABELLED_POINT = /^(?:loc:|(.*)@(?=[-\d.]+,))?([^(]+?) ?(?:\((.*)\))?$/;

// Apple Maps gives these names to a point that is not a place.
const PLACEHOLDER_NAME =
  /^(?:place_id:.*|dropped pin|(?:marked|my|current) location)$/i;

const UNENCODED_PERCENT = /%(?![\da-f]{2})/gi;

const NAME_PARAMETERS = [
  'name',
  'q',
  'query',
  'destination',
  'daddr',
  'to',
  'address',
];
const POINT_PARAMETERS = ['coordinate', 'pin', 'marker'];
const VIEWPORT_PARAMETERS = ['ll', 'center', 'viewpoint', 'sll'];

/** Returns '' for an incomplete UTF-8 sequence, as in a truncated link. */
function decodeText(text = '') {
  try {
    return decodeURIComponent(
      text.replaceAll('+', ' ').replace(UNENCODED_PERCENT, '%25'),
    ).trim();
  } catch {
    return '';
  }
}

// React Native's URL class does not parse fragments or geo: URLs as Node's does.
const readParameter = (url, name) =>
  decodeText(new RegExp(`[?&](?:amp;)?${name}=([^&#]*)`).exec(url)?.[1]);

// A URL has no decimal commas, so "60,25" is a point. A Google route can quote it.
const parsePoint = text =>
  parseCoordinates(text.replace(/^'(.*)'$/, '$1').replace(',', ', '));

function matchPoint(pattern, text) {
  const match = pattern.exec(text);
  return match && { lat: Number(match[1]), lon: Number(match[2]) };
}

const readPoint = (url, parameterNames) =>
  parameterNames
    .map(name => parsePoint(readParameter(url, name)))
    .find(Boolean);

const readSplitPoint = (url, latName, lonName) =>
  parseCoordinates(
    `${readParameter(url, latName)}, ${readParameter(url, lonName)}`,
  );

/** Returns `{name, point}` for each text that can name or locate the place. */
function readTerms(url) {
  const pathText = GOOGLE_PATH.exec(url)?.[2].split('/').filter(Boolean).at(-1);
  return [
    decodeText(pathText),
    ...NAME_PARAMETERS.map(name => readParameter(url, name)),
    readParameter(url, 'route').split(';').at(-1),
  ].map(text => {
    const [, prefix, coordinates = '', label] = LABELLED_POINT.exec(text) ?? [];
    const point = parsePoint(coordinates);
    return { name: point ? label ?? prefix : text, point };
  });
}

/** "geo:0,0" means that the URL has only a query. */
function readGeoPoint(url) {
  const point = matchPoint(GEO_POINT, decodeText(url.split('?')[0]));
  return point?.lat === 0 && point.lon === 0 ? null : point;
}

function readGoogleDestination(url) {
  const point = matchPoint(GOOGLE_DESTINATION, url);
  return point && { lat: point.lon, lon: point.lat };
}

/** The code is base 64, and its bits alternate between longitude and latitude. */
function readOsmShortCode(url) {
  const code = OSM_SHORT_CODE.exec(url)?.[1].replaceAll('@', '~');
  if (!code) {
    return null;
  }
  const bits = [...code].flatMap(digit => [
    ...OSM_CODE_DIGITS.indexOf(digit).toString(2).padStart(6, '0'),
  ]);
  const readFraction = axis =>
    parseInt(bits.filter((_, index) => index % 2 === axis).join(''), 2) /
    2 ** (bits.length / 2);
  return { lat: 180 * readFraction(1) - 90, lon: 360 * readFraction(0) - 180 };
}

/** Without coordinates, only the address distinguishes the branches of a chain. */
function appendAddress(name, url) {
  const address = readParameter(url, 'address');
  return address.includes(name)
    ? address
    : name && joinParts([name, address], ', ');
}

/**
 * Reads the `Place` of a geo:, Google, Apple or OpenStreetMap URL, with no range
 * check. Its `name`, its coordinates or both can be null.
 */
export function parseMapUrl(url) {
  const terms = readTerms(url);
  const name =
    terms.find(term => term.name && !PLACEHOLDER_NAME.test(term.name))?.name ??
    null;
  const marker =
    matchPoint(GOOGLE_PLACE, url) ??
    terms.find(term => term.point)?.point ??
    readGoogleDestination(url) ??
    readPoint(url, POINT_PARAMETERS) ??
    // In a Google link `ll` is the viewport, and elsewhere it is the pin.
    (GOOGLE_HOST.test(url) ? null : readPoint(url, ['ll'])) ??
    readSplitPoint(url, 'mlat', 'mlon') ??
    readSplitPoint(url, 'lat', 'lon') ??
    readGeoPoint(url);
  // The viewport of a Google or Apple search or route is not centred on the
  // place that it names. OpenStreetMap centres on its first result.
  const isViewportOnPlace = !name || GOOGLE_PATH.exec(url)?.[1] === 'place';
  const point =
    marker ??
    matchPoint(OSM_VIEWPORT, url) ??
    readOsmShortCode(url) ??
    (isViewportOnPlace
      ? matchPoint(GOOGLE_VIEWPORT, url) ?? readPoint(url, VIEWPORT_PARAMETERS)
      : null);
  return point
    ? { name, ...point }
    : { name: appendAddress(name, url), lat: null, lon: null };
}
