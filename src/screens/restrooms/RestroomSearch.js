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

const RestroomSearch = ({ query, onChangeQuery, onSelect, onSearchMaps }) => {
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
        onChangeText={onChangeQuery}
        onSubmitEditing={() => places[0] && !isPending && onSelect(places[0])}
      />
      <FieldError message={error} />
      {!isBlank(query) && (
        <>
          <RowGroup>
            {places.map(place => (
              <PlaceRow
                key={`${place.name} ${place.lat} ${place.lon}`}
                place={place}
                onSelect={onSelect}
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
              onPress={() => onSearchMaps(origin)}
            />
          </RowGroup>
          <SearchHint />
        </>
      )}
    </>
  );
};

export default memo(RestroomSearch);
