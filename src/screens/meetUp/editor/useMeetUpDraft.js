import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { findNameSource } from '../../../application/places/findPlaces';
import {
  createDraft,
  isDraftChanged,
} from '../../../domain/meetUp/meetUpDraft';
import { hasCoordinates } from '../../../domain/places/coordinates';
import usePlacePicker from './usePlacePicker';

export default function useMeetUpDraft(meetUp, now) {
  const dispatch = useDispatch();
  const [initialDraft] = useState(() => createDraft(meetUp, now));
  const [draft, setDraft] = useState(initialDraft);
  const [isNameSourceStored] = useState(meetUp?.isPlaceNameTyped !== undefined);

  useEffect(() => {
    if (hasCoordinates(initialDraft) && !isNameSourceStored) {
      dispatch(findNameSource(initialDraft)).then(nameSource =>
        setDraft(current =>
          current.placeName === initialDraft.placeName
            ? { ...current, ...nameSource }
            : current,
        ),
      );
    }
  }, [dispatch, initialDraft, isNameSourceStored]);

  return {
    draft,
    hasChanges: isDraftChanged(draft, initialDraft),
    picker: usePlacePicker(draft, setDraft),
    changeDraft: changes => setDraft(current => ({ ...current, ...changes })),
  };
}
