import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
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
import { getRestroomView } from '../../domain/places/getRestroomView';
import { isBlank } from '../../domain/places/inputText';
import useIs24Hour from '../../hooks/useIs24Hour';
import useNow from '../../hooks/useNow';
import useServices from '../../hooks/useServices';
import useRestroomLookup from './useRestroomLookup';

export default function useRestrooms() {
  const dispatch = useDispatch();
  const { area } = useServices().restroomSource;
  const cache = useSelector(state => state.restroomCache);
  const [query, setQuery] = useState('');
  const [place, setPlace] = useState(null);
  const [openedRestroom, setOpenedRestroom] = useState(null);
  const { startLookup, ...lookup } = useRestroomLookup(place);
  const { status, searchOrigin, ...view } = getRestroomView(
    cache,
    area,
    lookup,
  );
  const isSearching = !isBlank(query);
  const results = isSearching ? null : view.results;
  const hasRows = results !== null;
  const scrollRef = useRef(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [hasRows, place]);

  return {
    scrollRef,
    area,
    query,
    isSearching,
    place,
    status,
    results,
    openedRestroom,
    searchOrigin,
    distanceOrigin: results ?? (searchOrigin && { center: searchOrigin }),
    subtitle: formatResultSummary({ status, results }, useNow(), useIs24Hour()),
    setQuery,
    selectPlace(selectedPlace) {
      Keyboard.dismiss();
      setQuery('');
      setPlace(selectedPlace);
    },
    clearPlace: () => setPlace(null),
    browseArea: () => setPlace(area.center),
    refreshResults: () => startLookup({ ignoresCache: true }),
    async allowLocation() {
      await dispatch(requestPermissionOrOpenSettings('location'));
      await startLookup();
    },
    searchMapsNear: origin => dispatch(searchMapsForRestrooms(origin)),
    openSheet: setOpenedRestroom,
    closeSheet: () => setOpenedRestroom(null),
    openMaps() {
      const name = formatRestroomName(openedRestroom);
      dispatch(openInMaps({ ...openedRestroom, name }));
      setOpenedRestroom(null);
    },
  };
}
