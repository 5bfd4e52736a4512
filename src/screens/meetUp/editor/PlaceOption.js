import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { memo } from 'react';
import Divider from '../../../components/layout/Divider';
import ListRow from '../../../components/layout/ListRow';
import PlaceRow from '../../../components/places/PlaceRow';

const PlaceOption = ({ place, isTypedName, picker }) => (
  <>
    {isTypedName ? (
      <ListRow
        testID="meet-up-use-name"
        icon={MapPinPlus}
        title={`Use “${place.name}”`}
        subtitle="Friends get a link that searches for it"
        trailing={null}
        onPress={() => picker.selectResult(place)}
      />
    ) : (
      <PlaceRow
        place={place}
        origin={picker.position}
        onSelect={picker.selectResult}
      />
    )}
    <Divider />
  </>
);

export default memo(PlaceOption);
