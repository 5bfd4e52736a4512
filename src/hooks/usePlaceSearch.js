import { useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { findPlaces } from '../application/places/findPlaces';
import { parsePlaceQuery } from '../domain/places/parsePlaceQuery';

const NO_MATCHES = { places: [], error: null };

/**
 * Returns `{namedPlace, places, error, isPending}` for the text of a search
 * field. `namedPlace` is the typed name as a place with no coordinates, or null.
 * While `isPending`, `places` are the matches of the previous name.
 */
export default function usePlaceSearch(query) {
  const dispatch = useDispatch();
  const { place, name, error } = useMemo(() => parsePlaceQuery(query), [query]);
  const [matches, setMatches] = useState(NO_MATCHES);

  useEffect(() => {
    let isCurrent = true;
    if (name) {
      dispatch(findPlaces(name)).then(
        result => isCurrent && setMatches({ ...result, name }),
      );
    } else {
      setMatches(NO_MATCHES);
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, name]);

  return {
    namedPlace: name ? { name, lat: null, lon: null } : null,
    places: place ? [place] : matches.places,
    error: error ?? matches.error,
    isPending: matches.name !== name,
  };
}
