import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { memo } from 'react';
import Button from '../../components/controls/Button';
import Banner from '../../components/feedback/Banner';
import useServices from '../../hooks/useServices';

const MESSAGES = {
  denied: 'This needs your location. Try again and allow it when asked.',
  blocked: 'Location is off for Afterbell. Allow it in your phone’s settings.',
  no_fix: 'Couldn’t find your location. Check that it is on, then try again.',
};

/** `location` is the result of `useCurrentLocation`. */
const LocationButton = ({ location, label, ...buttonProps }) => {
  const { permissions } = useServices();
  const { isLocating, failure, requestLocation } = location;
  const settingsAction = {
    label: 'Open settings',
    onPress: () => permissions.openSettings(),
  };
  return (
    <>
      <Button
        icon={LocateFixed}
        label={isLocating ? 'Finding your location…' : label}
        disabled={isLocating}
        onPress={requestLocation}
        {...buttonProps}
      />
      {failure && (
        <Banner
          tone="warning"
          message={MESSAGES[failure]}
          actions={failure === 'blocked' ? [settingsAction] : []}
        />
      )}
    </>
  );
};

export default memo(LocationButton);
