import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import PlaceMap from '../../components/places/PlaceMap';

const createPin = ({ lat, lon }) => ({
  id: 'place',
  lat,
  lon,
  icon: MapPin,
  isSelected: true,
});

/** Centres on `pin`, or on `center` without one. `position` is the user's. */
const MeetUpMap = ({ pin, center, position, radiusM = 180, ...mapProps }) => (
  <PlaceMap
    center={pin ?? center}
    pins={[
      position && { id: 'origin', ...position },
      pin && createPin(pin),
    ].filter(Boolean)}
    radiusM={radiusM}
    height={184}
    {...mapProps}
  />
);

export default memo(MeetUpMap);
