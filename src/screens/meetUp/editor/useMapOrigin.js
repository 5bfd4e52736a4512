import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { locateUser } from '../../../application/places/locateUser';
import { findLastPin } from '../../../domain/meetUp/earlierPlaces';
import { selectMeetUps } from '../../../store/meetUpsSlice';

/**
 * Returns `{position, origin}`. `position` is the user's, if the permission is
 * already granted. `origin` is that, or else the last saved pin, or else null.
 */
export default function useMapOrigin() {
  const dispatch = useDispatch();
  const lastPin = useSelector(state => findLastPin(selectMeetUps(state)));
  const [position, setPosition] = useState();

  useEffect(() => {
    dispatch(locateUser({ shouldPrompt: false })).then(({ point }) =>
      setPosition(point),
    );
  }, [dispatch]);

  return { position, origin: position ?? lastPin };
}
