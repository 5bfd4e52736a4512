import { getDistance } from 'geolib';
import { classifyLandmark } from './classifyLandmark.mjs';
import { getSkipReason, isRestroom } from './extractRestrooms.mjs';
import { getFeatureCenter } from './getFeatureCenter.mjs';

const ALIAS_TAGS = ['name:en', 'alt_name', 'short_name', 'loc_name'];

// OpenStreetMap splits one street into many ways, and maps one stop or venue as
// several objects of the same name.
const STREET_MERGE_DISTANCE_M = 2000;
const MERGE_DISTANCE_M = 150;

const isCandidate = feature =>
  feature.tags.name &&
  feature.positions.length > 0 &&
  !(isRestroom(feature) && getSkipReason(feature));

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

function isSamePlace(first, second) {
  const areStreets = first.kind === 'Street' && second.kind === 'Street';
  return (
    getDistance(first, second) <=
    (areStreets ? STREET_MERGE_DISTANCE_M : MERGE_DISTANCE_M)
  );
}

/** Returns the named places that search needs, the most prominent first. */
export function extractLandmarks(features) {
  const landmarksByName = new Map();
  return features
    .filter(isCandidate)
    .map(convertLandmark)
    .filter(landmark => landmark.kind)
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
