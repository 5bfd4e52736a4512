import CloudOff from 'lucide-react-native/icons/cloud-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapIcon from 'lucide-react-native/icons/map';
import Toilet from 'lucide-react-native/icons/toilet';
import { RESTROOM_RADIUS_M } from '../../domain/places/findNearby';
import { formatDistance } from '../../domain/places/formatDistance';

/** The props of the `Button` that searches the maps app. */
export const getMapsSearchAction = viewModel => ({
  testID: 'restroom-maps-search',
  icon: ExternalLink,
  label: 'Search in your maps app',
  onPress: () => viewModel.searchMapsNear(viewModel.searchOrigin),
});

/**
 * Returns `{icon, title, message, recoveryAction, canBrowse}` for the result of
 * `useRestrooms`, or undefined while its `status` is `loading` or `ready`.
 */
export function getStatusContent(viewModel) {
  const coverage = `Afterbell lists restrooms in ${viewModel.area.name}.`;
  const retryAction = { label: 'Retry', onPress: viewModel.refreshResults };
  const createPermissionContent = label => ({
    icon: LocateOff,
    title: 'Location is off',
    message: `Allow it to see what is near you, or search for a place. ${coverage}`,
    recoveryAction: { label, onPress: viewModel.allowLocation },
    canBrowse: true,
  });
  return {
    denied: createPermissionContent('Allow location'),
    blocked: createPermissionContent('Open settings'),
    no_fix: {
      icon: LocateOff,
      title: 'Couldn’t find your location',
      message: `Check that location is on, or search for a place. ${coverage}`,
      recoveryAction: retryAction,
      canBrowse: true,
    },
    timeout: {
      icon: Hourglass,
      title: 'The search took too long',
      message: 'The restroom list didn’t load in time.',
      recoveryAction: retryAction,
    },
    source_failed: {
      icon: CloudOff,
      title: 'No connection',
      message: 'The restroom list didn’t load.',
      recoveryAction: retryAction,
    },
    outside_area: {
      icon: MapIcon,
      title: 'We have no data for this area',
      message: `${coverage} Elsewhere, use your maps app.`,
      canBrowse: true,
    },
    none_in_range: {
      icon: Toilet,
      title: `None listed within ${formatDistance(RESTROOM_RADIUS_M)}`,
      message: 'Your maps app may know of one.',
    },
  }[viewModel.status];
}
