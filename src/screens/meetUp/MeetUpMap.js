import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { logFailure } from '../../application/logFailure';
import PlaceMap from '../../components/places/PlaceMap';
import useServices from '../../hooks/useServices';

/** Shows the pin, or the bundled area while `lat` and `lon` are null. */
const MeetUpMap = ({ lat, lon, height, ...mapProps }) => {
  const { restroomSource } = useServices();
  const [defaultCenter, setDefaultCenter] = useState(null);
  const hasPin = lat !== null;

  useEffect(() => {
    if (!hasPin) {
      restroomSource
        .getDefaultCenter()
        .then(setDefaultCenter, error => logFailure('getDefaultCenter', error));
    }
  }, [hasPin, restroomSource]);

  const pin = { id: 'place', lat, lon, icon: MapPin, isSelected: true };
  return hasPin || defaultCenter ? (
    <PlaceMap
      center={hasPin ? pin : defaultCenter}
      pins={hasPin ? [pin] : []}
      height={height}
      {...mapProps}
    />
  ) : (
    <View style={{ height }} />
  );
};

export default memo(MeetUpMap);
