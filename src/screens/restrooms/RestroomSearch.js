import ExternalLink from 'lucide-react-native/icons/external-link';
import { memo } from 'react';
import FieldError from '../../components/forms/FieldError';
import SearchField from '../../components/forms/SearchField';
import ListRow from '../../components/layout/ListRow';
import RowGroup from '../../components/layout/RowGroup';
import PlaceRow from '../../components/places/PlaceRow';
import SearchHint from '../../components/places/SearchHint';
import { hasCoordinates } from '../../domain/places/coordinates';
import { formatPlaceName } from '../../domain/places/formatPlace';
import { isBlank } from '../../domain/places/inputText';
import usePlaceSearch from '../../hooks/usePlaceSearch';

const RestroomSearch = ({ viewModel }) => {
  const { query, setQuery, searchOrigin, selectPlace, searchMapsNear } =
    viewModel;
  const { namedPlace, error, isPending, ...search } = usePlaceSearch(query);
  const places = search.places.filter(hasCoordinates);
  const origin = namedPlace ?? places[0] ?? null;
  return (
    <>
      <SearchField
        testID="restroom-search"
        placeholder="Search for a place"
        value={query}
        isInvalid={Boolean(error)}
        onChangeText={setQuery}
        onSubmitEditing={() =>
          places[0] && !isPending && selectPlace(places[0])
        }
      />
      <FieldError message={error} />
      {!isBlank(query) && (
        <>
          <RowGroup>
            {places.map(place => (
              <PlaceRow
                key={`${place.name} ${place.lat} ${place.lon}`}
                place={place}
                origin={searchOrigin}
                onSelect={selectPlace}
              />
            ))}
            <ListRow
              testID="restroom-maps-search"
              icon={ExternalLink}
              title="Search in your maps app"
              subtitle={`Restrooms near ${
                origin ? `“${formatPlaceName(origin)}”` : 'you'
              }`}
              trailing={null}
              onPress={() => searchMapsNear(origin)}
            />
          </RowGroup>
          <SearchHint />
        </>
      )}
    </>
  );
};

export default memo(RestroomSearch);
