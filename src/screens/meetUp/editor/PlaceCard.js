import { memo } from 'react';
import FieldError from '../../../components/forms/FieldError';
import SearchField from '../../../components/forms/SearchField';
import Card from '../../../components/layout/Card';
import SearchHint from '../../../components/places/SearchHint';
import { hasPlace } from '../../../domain/meetUp/meetUpDraft';
import { isBlank } from '../../../domain/places/inputText';
import createThemedStyles from '../../../hooks/createThemedStyles';
import MeetUpMap from '../MeetUpMap';
import PinStatus from './PinStatus';
import PlaceNameField from './PlaceNameField';
import PlaceOptions from './PlaceOptions';
import usePlaceOptions from './usePlaceOptions';

const PlaceCard = ({ form }) => {
  const styles = useStyles();
  const search = usePlaceOptions(form);
  const { draft, picker } = form;
  const { error, ...inputProps } = form.getInputProps('place', 'placeQuery');
  const isSearching = !isBlank(draft.placeQuery);
  const isNameShown = !isSearching && hasPlace(draft);
  const isMapShown = !isSearching && Boolean(picker.mapProps);
  const searchError = isNameShown ? null : search.error ?? error;
  return (
    <Card title="Place">
      <SearchField
        testID="meet-up-place-search"
        placeholder={
          hasPlace(draft) ? 'Search for another place' : 'Search for a place'
        }
        autoCapitalize="words"
        isInvalid={Boolean(searchError)}
        onSubmitEditing={search.submitSearch}
        style={styles.search}
        {...inputProps}
      />
      <FieldError message={searchError} />
      {isNameShown && <PlaceNameField form={form} error={error} />}
      <PlaceOptions form={form} search={search} isMapShown={isMapShown} />
      {isMapShown && (
        <MeetUpMap label="Map for choosing the place" {...picker.mapProps} />
      )}
      {isSearching ? (
        <SearchHint />
      ) : (
        <PinStatus
          draft={draft}
          isMapShown={isMapShown}
          onRemovePin={picker.removePin}
        />
      )}
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  search: { backgroundColor: colors.background },
}));

export default memo(PlaceCard);
