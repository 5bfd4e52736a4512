import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { findPlaces } from '../application/places/findPlaces';
import { foldQuery } from '../domain/textSearch';

const NO_SEARCH = { places: null, error: null };

/** Returns `{places, error}`. `places` is null until a query has an answer. */
export default function usePlaceSearch(query) {
  const dispatch = useDispatch();
  const [result, setResult] = useState(NO_SEARCH);

  useEffect(() => {
    let isCurrent = true;
    if (foldQuery(query) === '') {
      setResult(NO_SEARCH);
    } else {
      dispatch(findPlaces(query)).then(reply => isCurrent && setResult(reply));
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, query]);

  return result;
}
