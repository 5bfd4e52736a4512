import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { Keyboard, View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import usePlaceSearch from '../../hooks/usePlaceSearch';
import FieldError from '../forms/FieldError';
import SearchField from '../forms/SearchField';
import ListRow from '../layout/ListRow';
import AppText from '../typography/AppText';

/** A search field with its results. Other props go to the field. */
const PlaceSearch = ({ value, error, onSelect, ...fieldProps }) => {
  const styles = useStyles();
  const { places, error: searchError } = usePlaceSearch(value);
  const message = searchError ?? error;

  function selectPlace(place) {
    Keyboard.dismiss();
    onSelect(place);
  }

  return (
    <View style={styles.search}>
      <SearchField
        placeholder="Search for a place"
        value={value}
        isInvalid={Boolean(message)}
        onSubmitEditing={() => places?.length > 0 && selectPlace(places[0])}
        {...fieldProps}
      />
      <FieldError message={message} />
      {places?.length === 0 && !searchError && (
        <AppText
          role="status"
          aria-live="polite"
          variant="caption"
          color="muted"
        >
          No place by that name in our map data. Try another name, or enter
          coordinates such as 60.17, 24.94.
        </AppText>
      )}
      {places?.map(place => (
        <ListRow
          key={`${place.name} ${place.lat} ${place.lon}`}
          testID="place-result"
          icon={MapPin}
          title={place.name}
          subtitle={[place.kind, place.address].filter(Boolean).join(' · ')}
          trailing={null}
          onPress={() => selectPlace(place)}
          style={styles.result}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  search: { gap: spacing.sm },
  result: { paddingHorizontal: spacing.sm },
}));

export default memo(PlaceSearch);
