import { memoizeByReference } from '../memoizeByReference';
import { hasCoordinates } from '../places/coordinates';
import { UNNAMED_PIN } from '../places/formatPlace';
import { buildPlaceIndex, searchPlaces } from '../places/placeSearch';
import { foldQuery } from '../textSearch';
import { getPlace } from './meetUpPlace';

// Two decimals are about 1 km: branches of one chain stay separate.
const getPlaceKey = ({ name, lat, lon }) =>
  [foldQuery(name), lat?.toFixed(2), lon?.toFixed(2)].join();

/** Keeps the first of the places that have the same key. */
function deduplicatePlaces(places) {
  const placesByKey = new Map();
  for (const place of places) {
    const key = getPlaceKey(place);
    placesByKey.set(key, placesByKey.get(key) ?? place);
  }
  return [...placesByKey.values()];
}

/** Returns the places of `meetUps`, the most recently saved first. */
const listPlaces = memoizeByReference(meetUps =>
  deduplicatePlaces(
    [...meetUps]
      .sort((first, second) => first.updatedAt - second.updatedAt)
      .reverse()
      .map(getPlace),
  ),
);

export const findLastPin = meetUps =>
  listPlaces(meetUps).find(hasCoordinates) ?? null;

/** Ranks the places of `meetUps` together with `landmarks`, which match `query`. */
export function mergeEarlierPlaces({ meetUps, landmarks, localities }, query) {
  const earlierPlaces = listPlaces(meetUps).filter(
    ({ name }) => name !== UNNAMED_PIN,
  );
  const placeIndex = buildPlaceIndex(
    deduplicatePlaces([...earlierPlaces, ...landmarks]),
    localities,
  );
  return searchPlaces(placeIndex, query).map(place =>
    earlierPlaces.includes(place) ? { ...place, isEarlier: true } : place,
  );
}
