import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { memo, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Banner from '../../components/feedback/Banner';
import ListRow from '../../components/layout/ListRow';
import RowSpinner from '../../components/places/RowSpinner';
import createThemedStyles from '../../hooks/createThemedStyles';
import useServices from '../../hooks/useServices';

const FAILURE_MESSAGES = {
  denied: 'This needs your location. Try again and allow it when asked.',
  blocked: 'Location is off for Afterbell. Allow it in your phone’s settings.',
  no_fix: 'Couldn’t find your location. Check that it is on, then try again.',
};

/** `location` is the result of `useCurrentLocation`. */
const LocationRow = ({ location, title, scrollToView, testID }) => {
  const { permissions } = useServices();
  const styles = useStyles();
  const containerRef = useRef(null);
  const { isLocating, failure, requestLocation, cancelRequest } = location;
  const settingsAction = {
    label: 'Open settings',
    onPress: () => permissions.openSettings(),
  };

  useEffect(() => {
    if (failure) {
      scrollToView(containerRef.current);
    }
  }, [failure, scrollToView]);

  return (
    <View ref={containerRef} collapsable={false}>
      <ListRow
        testID={testID}
        icon={isLocating ? null : LocateFixed}
        leading={<RowSpinner />}
        title={isLocating ? 'Finding your location…' : title}
        value={isLocating && 'Cancel'}
        trailing={null}
        onPress={isLocating ? cancelRequest : requestLocation}
      />
      {failure && (
        <Banner
          tone="warning"
          message={FAILURE_MESSAGES[failure]}
          actions={failure === 'blocked' ? [settingsAction] : []}
          style={styles.banner}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  banner: { marginBottom: spacing.sm },
}));

export default memo(LocationRow);
