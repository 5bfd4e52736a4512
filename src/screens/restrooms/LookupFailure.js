import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { memo } from 'react';
import Banner from '../../components/feedback/Banner';
import EmptyState from '../../components/feedback/EmptyState';

const LOCATION_OFF = {
  icon: LocateOff,
  title: 'Location is off',
  message:
    'Allow location to see the restrooms around you, or search for a place above.',
};

const FAILURES = {
  denied: { ...LOCATION_OFF, permissionLabel: 'Allow location' },
  blocked: { ...LOCATION_OFF, permissionLabel: 'Open settings' },
  no_fix: {
    icon: LocateOff,
    title: 'Couldn’t find your location',
    message: 'Check that location is on, or search for a place above.',
  },
  timeout: {
    icon: Hourglass,
    title: 'The search took too long',
    message: 'The restroom list didn’t load in time. Try again.',
  },
  source_failed: {
    icon: CloudOff,
    title: 'No connection',
    message: 'The restroom list didn’t load. Try again.',
  },
};

/** A banner above `savedResults`, or the whole screen without them. */
const LookupFailure = ({ failure, savedResults, onAllowLocation, onRetry }) => {
  const { permissionLabel, ...content } = FAILURES[failure];
  const actions = [
    permissionLabel
      ? { label: permissionLabel, onPress: onAllowLocation }
      : { label: 'Retry', onPress: onRetry },
  ];
  if (!savedResults) {
    return <EmptyState {...content} actions={actions} />;
  }
  const { landmarkName } = savedResults;
  return (
    <Banner
      {...content}
      tone="warning"
      message={`Showing your last results${
        landmarkName ? `, from near ${landmarkName}` : ''
      }.`}
      actions={actions}
    />
  );
};

export default memo(LookupFailure);
