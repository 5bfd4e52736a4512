import Toilet from 'lucide-react-native/icons/toilet';
import { memo } from 'react';
import PlaceMap from '../../components/places/PlaceMap';
import { joinParts } from '../../domain/formatList';
import { formatDistance } from '../../domain/places/formatDistance';
import { formatVicinity } from '../../domain/places/formatPlace';
import { formatRestroomName } from '../../domain/places/formatRestroom';

// The viewport fits only the nearest restrooms, so that their pins do not overlap.
const FITTED_RESTROOM_COUNT = 4;
const RADIUS_SCALE = 1.25;
const MIN_RADIUS_M = 150;

const formatPinLabel = restroom =>
  joinParts(
    [
      formatRestroomName(restroom),
      formatDistance(restroom.distanceM),
      formatVicinity(restroom.landmarkName),
    ],
    ', ',
  );

const RestroomMap = ({ results: { center, items }, openedId, onOpen }) => {
  const { distanceM } = items.slice(0, FITTED_RESTROOM_COUNT).at(-1);
  // Pins are drawn in order, so the nearest is last and has the highest z-order.
  const pins = [...items].reverse().map(item => ({
    id: item.placeId,
    lat: item.lat,
    lon: item.lon,
    icon: Toilet,
    label: formatPinLabel(item),
    isSelected: item.placeId === openedId,
  }));
  return (
    <PlaceMap
      label="Map of restrooms"
      height={240}
      center={center}
      radiusM={Math.max(MIN_RADIUS_M, RADIUS_SCALE * distanceM)}
      pins={[{ id: 'origin', lat: center.lat, lon: center.lon }, ...pins]}
      onPinPress={id => onOpen(items.find(item => item.placeId === id))}
    />
  );
};

export default memo(RestroomMap);
