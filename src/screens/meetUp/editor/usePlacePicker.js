import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { findLandmarkName } from '../../../application/places/findPlaces';
import { applyQueryAsName } from '../../../domain/meetUp/meetUpDraft';
import {
  applyPin,
  applyPlace,
  removePin,
} from '../../../domain/meetUp/meetUpPlace';
import { hasCoordinates } from '../../../domain/places/coordinates';
import useServices from '../../../hooks/useServices';
import useCurrentLocation from '../useCurrentLocation';
import useMapOrigin from './useMapOrigin';

// With no origin the user can be anywhere, so the map opens zoomed out.
const OVERVIEW_RADIUS_M = 1000000;

/** Owns the ways to set the place of `draft`, and the viewport of its map. */
export default function usePlacePicker(draft, setDraft) {
  const dispatch = useDispatch();
  const { appInfo, restroomSource } = useServices();
  const { position, origin } = useMapOrigin();
  const [isOverview, setIsOverview] = useState(false);
  // Set by a touch, so that a late fix does not move a map that is being panned.
  const [touchedViewport, setTouchedViewport] = useState(null);
  const location = useCurrentLocation(selectPlace);
  const pin = hasCoordinates(draft) ? draft : null;
  const overview = {
    center: restroomSource.area.center,
    radiusM: OVERVIEW_RADIUS_M,
  };
  const viewport =
    touchedViewport ?? (isOverview && !origin ? overview : { center: origin });

  async function movePin(point) {
    const landmarkName = await dispatch(findLandmarkName(point));
    location.cancelRequest();
    setDraft(current => applyPin(current, point, landmarkName));
  }

  /** A place with no name only moves the pin. */
  async function selectPlace(place) {
    setIsOverview(false);
    setTouchedViewport(null);
    if (place.name) {
      location.cancelRequest();
      setDraft(current => applyPlace(current, place));
    } else {
      await movePin(place);
    }
  }

  function endSearch() {
    Keyboard.dismiss();
    setDraft(applyQueryAsName);
  }

  return {
    origin,
    position,
    hasMaps: appInfo.hasMaps,
    mapProps: appInfo.hasMaps &&
      (pin ?? viewport.center) && {
        ...viewport,
        pin,
        position,
        onPress: movePin,
        onTouchStart: () =>
          setTouchedViewport({ ...viewport, center: pin ?? viewport.center }),
      },
    location: {
      ...location,
      requestLocation() {
        endSearch();
        location.requestLocation();
      },
    },
    selectResult(place) {
      endSearch();
      selectPlace(place);
    },
    showMap() {
      endSearch();
      setIsOverview(!pin);
    },
    removePin: () => setDraft(removePin),
  };
}
