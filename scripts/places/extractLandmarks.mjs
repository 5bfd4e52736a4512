import { getDistance } from 'geolib';
import { classifyLandmark } from './classifyLandmark.mjs';
import { getSkipReason, isStandaloneRestroom } from './extractRestrooms.mjs';
import { getFeatureCenter } from './getFeatureCenter.mjs';

const ALIAS_TAGS = ['name:en', 'alt_name', 'short_name', 'loc_name'];

// OpenStreetMap splits one street into many ways, and maps one stop or venue as
// several objects of the same name.
const STREET_MERGE_DISTANCE_M = 2000;
const MERGE_DISTANCE_M = 150;

// Below that of a street, so that a street ranks before its addresses.
const ADDRESS_PROMINENCE = 0.05;

// The building's number, without a staircase or a floor.
const HOUSE_NUMBER = /^\d+(?:[-/]\d+)?\p{L}?(?![\p{L}\d])/u;

const isNamedPlace = feature =>
  feature.tags.name &&
  !(isStandaloneRestroom(feature) && getSkipReason(feature));

function convertLandmark(feature) {
  const { tags } = feature;
  const aliases = new Set(
    ALIAS_TAGS.flatMap(tag => tags[tag]?.split(/\s*;\s*/) ?? []).filter(
      alias => alias !== '' && alias !== tags.name,
    ),
  );
  return {
    name: tags.name,
    ...getFeatureCenter(feature),
    ...classifyLandmark(tags),
    address:
      tags['addr:street'] &&
      `${tags['addr:street']} ${tags['addr:housenumber'] ?? ''}`.trim(),
    aliases: aliases.size > 0 ? [...aliases] : undefined,
  };
}

/** An unnamed object marks the address itself, so it precedes the tenants. */
const extractAddresses = features =>
  features
    .filter(
      ({ tags }) =>
        tags['addr:street'] && HOUSE_NUMBER.test(tags['addr:housenumber']),
    )
    .sort((first, second) => ('name' in first.tags) - ('name' in second.tags))
    .map(feature => {
      const [houseNumber] = HOUSE_NUMBER.exec(feature.tags['addr:housenumber']);
      // Some mappers put a building's name before the street.
      const street = feature.tags['addr:street'].split(', ').at(-1);
      return {
        name: `${street} ${houseNumber}`,
        ...getFeatureCenter(feature),
        kind: 'Address',
        prominence: ADDRESS_PROMINENCE,
      };
    });

function isSamePlace(first, second) {
  const areStreets = first.kind === 'Street' && second.kind === 'Street';
  return (
    getDistance(first, second) <=
    (areStreets ? STREET_MERGE_DISTANCE_M : MERGE_DISTANCE_M)
  );
}

/** Returns the named places and the addresses, the most prominent first. */
export function extractLandmarks(features) {
  const landmarksByName = new Map();
  const located = features.filter(({ positions }) => positions.length > 0);
  return located
    .filter(isNamedPlace)
    .map(convertLandmark)
    .filter(landmark => landmark.kind)
    .concat(extractAddresses(located))
    .sort((first, second) => second.prominence - first.prominence)
    .filter(landmark => {
      const name = landmark.name.normalize('NFKC').toLowerCase();
      const sameNameLandmarks = landmarksByName.get(name) ?? [];
      if (sameNameLandmarks.some(other => isSamePlace(landmark, other))) {
        return false;
      }
      landmarksByName.set(name, [...sameNameLandmarks, landmark]);
      return true;
    });
}
