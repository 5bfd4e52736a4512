import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import {
  formatPlaceName,
  summarizePlace,
} from '../../domain/places/formatPlace';
import useServices from '../../hooks/useServices';
import ListRow from '../layout/ListRow';

/** A search result. It shows its distance if it is far from the point `origin`. */
const PlaceRow = ({ place, origin, onSelect }) => {
  const { area } = useServices().restroomSource;
  return (
    <ListRow
      testID="place-result"
      icon={place.isEarlier ? History : MapPin}
      title={formatPlaceName(place)}
      subtitle={summarizePlace(place, origin, area.name)}
      trailing={null}
      onPress={() => onSelect(place)}
    />
  );
};

export default memo(PlaceRow);
