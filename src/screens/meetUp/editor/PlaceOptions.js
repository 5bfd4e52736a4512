import MapIcon from 'lucide-react-native/icons/map';
import { memo } from 'react';
import { View } from 'react-native';
import Divider from '../../../components/layout/Divider';
import ListRow from '../../../components/layout/ListRow';
import createThemedStyles from '../../../hooks/createThemedStyles';
import LocationRow from '../LocationRow';
import PlaceOption from './PlaceOption';

/** The search results, followed by the other ways to choose a place. */
const PlaceOptions = ({
  form: { picker, scrollToView },
  search,
  isMapShown,
}) => (
  <View style={useStyles().options}>
    {search.options.map(place => (
      <PlaceOption
        key={`${place.name} ${place.lat} ${place.lon}`}
        place={place}
        isTypedName={place === search.namedPlace}
        picker={picker}
      />
    ))}
    <LocationRow
      testID="meet-up-current-location"
      title="Use my current location"
      location={picker.location}
      scrollToView={scrollToView}
    />
    {picker.hasMaps && !isMapShown && (
      <>
        <Divider />
        <ListRow
          icon={MapIcon}
          title="Pick on the map"
          trailing={null}
          onPress={picker.showMap}
        />
      </>
    )}
  </View>
);

const useStyles = createThemedStyles(({ spacing }) => ({
  options: { gap: spacing.xs, marginVertical: -spacing.xs },
}));

export default memo(PlaceOptions);
