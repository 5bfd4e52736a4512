import ExternalLink from 'lucide-react-native/icons/external-link';
import MapIcon from 'lucide-react-native/icons/map';
import Toilet from 'lucide-react-native/icons/toilet';
import { memo } from 'react';
import EmptyState from '../../components/EmptyState';
import { RESTROOM_RADIUS_M } from '../../domain/places/findNearby';
import { formatDistance } from '../../domain/places/formatDistance';

export const SEARCH_MAPS_ACTION = {
  icon: ExternalLink,
  label: 'Search in your maps app',
};

const NONE_IN_RANGE = {
  icon: Toilet,
  title: `None listed within ${formatDistance(RESTROOM_RADIUS_M)}`,
  message:
    'Our map data has no public restroom this close. Your maps app may know of one.',
};

const NO_DATA = {
  icon: MapIcon,
  title: 'We have no data for this area',
  message:
    'There may well be restrooms nearby, but Afterbell’s map data doesn’t reach here.',
};

const NoRestrooms = ({ isInBundledArea, onSearchMaps }) => (
  <EmptyState
    {...(isInBundledArea ? NONE_IN_RANGE : NO_DATA)}
    actions={[{ ...SEARCH_MAPS_ACTION, onPress: onSearchMaps }]}
  />
);

export default memo(NoRestrooms);
