import { memo } from 'react';
import FormField from '../../components/forms/FormField';
import TextField from '../../components/forms/TextField';
import Card from '../../components/layout/Card';
import PlaceSearch from '../../components/places/PlaceSearch';
import AppText from '../../components/typography/AppText';
import createThemedStyles from '../../hooks/createThemedStyles';
import LocationButton from './LocationButton';
import MeetUpMap from './MeetUpMap';

const PlaceCard = ({ form }) => {
  const styles = useStyles();
  const { lat, lon } = form.draft;
  const hasPin = lat !== null;
  return (
    <Card>
      <FormField label="Place">
        <PlaceSearch
          onSelect={form.selectPlace}
          style={styles.search}
          {...form.getInputProps('place', 'placeQuery')}
        />
        <MeetUpMap
          label="Map for choosing the place"
          height={168}
          radiusM={180}
          lat={lat}
          lon={lon}
          onPress={form.pickPoint}
        />
        <AppText variant="caption" color="muted">
          Tap the map to {hasPin ? 'move the' : 'drop a'} pin.
        </AppText>
      </FormField>
      <LocationButton
        testID="meet-up-current-location"
        variant="link"
        label="Use my current location"
        location={form.location}
        style={styles.locationButton}
      />
      {hasPin && (
        <TextField
          label="Place name"
          placeholder="What your friends call it"
          enterKeyHint="done"
          {...form.getInputProps('placeName')}
          onChangeText={placeName =>
            form.changeDraft({ placeName, isPlaceNameTyped: true })
          }
        />
      )}
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  search: { backgroundColor: colors.background },
  locationButton: {
    alignSelf: 'flex-start',
    marginVertical: -spacing.sm,
    paddingHorizontal: 0,
  },
}));

export default memo(PlaceCard);
