import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { namePoint } from '../../application/places/findPlaces';
import {
  applyPlace,
  applyPoint,
  createDraft,
  isDraftChanged,
} from '../../domain/meetUp/meetUpDraft';
import useCurrentLocation from './useCurrentLocation';

export default function useMeetUpDraft(meetUp, now) {
  const dispatch = useDispatch();
  const [initialDraft] = useState(() => createDraft(meetUp, now));
  const [draft, setDraft] = useState(initialDraft);
  const location = useCurrentLocation(pickPoint);

  async function pickPoint(point) {
    const namedPoint = await dispatch(namePoint(point));
    location.cancelRequest();
    setDraft(current => applyPoint(current, namedPoint));
  }

  function selectPlace(place) {
    location.cancelRequest();
    setDraft(current => applyPlace(current, place));
  }

  return {
    draft,
    hasChanges: isDraftChanged(draft, initialDraft),
    location,
    changeDraft: changes => setDraft(current => ({ ...current, ...changes })),
    pickPoint,
    selectPlace,
  };
}
