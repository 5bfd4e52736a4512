import Toilet from 'lucide-react-native/icons/toilet';
import { memo } from 'react';
import PlaceMap from '../../components/places/PlaceMap';
import { formatDistance } from '../../domain/places/formatDistance';
import { formatRestroomName } from '../../domain/places/formatRestroom';

// The map opens on the nearest few, so that their pins do not overlap.
const FRAMED_COUNT = 6;
const FRAME_MARGIN = 1.25;
const MIN_RADIUS_M = 150;

const RestroomMap = ({ results: { center, items }, openedId, onOpen }) => {
  const { distanceM } = items.slice(0, FRAMED_COUNT).at(-1);
  // A later pin lies on top, so the nearest comes last.
  const pins = [...items].reverse().map(item => ({
    id: item.placeId,
    lat: item.lat,
    lon: item.lon,
    icon: Toilet,
    label: `${formatRestroomName(item)}, ${formatDistance(item.distanceM)}`,
    isSelected: item.placeId === openedId,
  }));
  return (
    <PlaceMap
      label="Map of restrooms"
      height={280}
      center={center}
      radiusM={Math.max(MIN_RADIUS_M, FRAME_MARGIN * distanceM)}
      pins={[{ id: 'origin', lat: center.lat, lon: center.lon }, ...pins]}
      onPinPress={id => onOpen(items.find(item => item.placeId === id))}
    />
  );
};

export default memo(RestroomMap);
