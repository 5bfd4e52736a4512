import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { requestPermissionOrOpenSettings } from '../../application/permissions';
import {
  openInMaps,
  searchMapsForRestrooms,
} from '../../application/places/openMaps';
import {
  formatRestroomName,
  formatResultSummary,
} from '../../domain/places/formatRestroom';
import { readCache } from '../../domain/places/restroomCache';
import useNow from '../../hooks/useNow';
import useRestroomLookup from './useRestroomLookup';

export default function useRestrooms() {
  const dispatch = useDispatch();
  const now = useNow();
  const cache = useSelector(state => state.restroomCache);
  const [query, setQuery] = useState('');
  const [place, setPlace] = useState(null);
  const [openedRestroom, setOpenedRestroom] = useState(null);
  const { point, failure, isLoading, startLookup } = useRestroomLookup(place);
  const isDenied = failure === 'denied' || failure === 'blocked';

  const results = useMemo(
    () => (cache && !isDenied ? readCache(cache, point) : null),
    [cache, isDenied, point],
  );

  return {
    query,
    place,
    results,
    failure,
    isLoading,
    openedRestroom,
    subtitle: results
      ? formatResultSummary(results.items.length, results.fetchedAt, now)
      : 'Public restrooms nearby',
    setQuery,
    selectPlace(selectedPlace) {
      setQuery('');
      setPlace(selectedPlace);
    },
    clearPlace: () => setPlace(null),
    refreshResults: () => startLookup({ ignoresCache: true }),
    async allowLocation() {
      await dispatch(requestPermissionOrOpenSettings('location'));
      await startLookup();
    },
    searchMaps: () => dispatch(searchMapsForRestrooms(results.center)),
    openSheet: setOpenedRestroom,
    closeSheet: () => setOpenedRestroom(null),
    openMaps: () =>
      dispatch(openInMaps(openedRestroom, formatRestroomName(openedRestroom))),
  };
}
