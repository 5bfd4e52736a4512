import {
  findNearest,
  getBounds,
  getBoundsOfDistance,
  getDistance,
} from 'geolib';
import { isStandaloneRestroom } from './extractRestrooms.mjs';

// The outermost objects of an export lie somewhat inside its edge.
const BOUNDS_PADDING_M = 100;
const MAX_CENTER_DISTANCE_M = 500;
const MIN_CENTER_PROMINENCE = 3;

const LOCALITY = /^(city|town|village|suburb|quarter|neighbourhood)$/;

/** Returns the names in `addr:city` tags, the most frequent first. */
function findCityNames(features) {
  const counts = new Map();
  for (const { tags } of features) {
    const name = tags['addr:city'];
    if (name?.match(/\p{L}/u)) {
      counts.set(name, (counts.get(name) ?? 0) + 1);
    }
  }
  return [...counts.keys()].sort(
    (first, second) => counts.get(second) - counts.get(first),
  );
}

/**
 * Returns the bounding box of one file, or null. It covers nodes and restrooms
 * only, because another way or relation can extend far beyond the export.
 */
function computeBounds(features) {
  const corners = features
    .filter(
      feature =>
        isStandaloneRestroom(feature) ||
        (feature.positions.length === 1 && !/^(way|relation)/.test(feature.id)),
    )
    .flatMap(feature => feature.positions)
    .flatMap(position => getBoundsOfDistance(position, BOUNDS_PADDING_M));
  if (corners.length === 0) {
    return null;
  }
  const { minLat, minLng, maxLat, maxLng } = getBounds(corners);
  const [south, west, north, east] = [minLat, minLng, maxLat, maxLng].map(
    degrees => Number(degrees.toFixed(4)),
  );
  return { south, west, north, east };
}

/** Returns the most prominent landmark near a restroom, or the median restroom. */
function findCenter(restrooms, landmarks) {
  const landmark = landmarks.find(
    place =>
      place.prominence >= MIN_CENTER_PROMINENCE &&
      restrooms.some(
        restroom => getDistance(place, restroom) <= MAX_CENTER_DISTANCE_M,
      ),
  );
  const getMedian = axis =>
    restrooms
      .map(restroom => restroom[axis])
      .sort((first, second) => first - second)[
      Math.floor(restrooms.length / 2)
    ];
  return (
    landmark ?? {
      ...findNearest(
        { lat: getMedian('lat'), lon: getMedian('lon') },
        restrooms,
      ),
      name: null,
    }
  );
}

/** Joins the main city of each file. Returns null if a file has none. */
function getRegionName(featureLists) {
  const names = featureLists.map(features => findCityNames(features)[0]);
  return names.every(Boolean)
    ? new Intl.ListFormat('en-GB').format(new Set(names))
    : null;
}

/** Builds area.json. `featureLists` holds the features of each input file. */
export function describeArea({ areaName, featureLists, restrooms, landmarks }) {
  const features = featureLists.flat();
  const cityNames = findCityNames(features);
  const localityNames = features
    .filter(({ tags }) => LOCALITY.test(tags.place))
    .flatMap(({ tags }) => [tags.name, tags['name:en']].filter(Boolean));
  const regionName = getRegionName(featureLists);
  const name =
    areaName ?? (regionName ? `part of ${regionName}` : 'the mapped area');
  const center = findCenter(restrooms, landmarks);
  return {
    name,
    center: {
      name: center.name ?? `the middle of ${areaName ?? 'the mapped area'}`,
      lat: center.lat,
      lon: center.lon,
    },
    bounds: featureLists.map(computeBounds).filter(Boolean),
    localities: [...new Set([...cityNames, ...localityNames])],
  };
}
