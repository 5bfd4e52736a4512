import ExternalLink from 'lucide-react-native/icons/external-link';
import MapIcon from 'lucide-react-native/icons/map';
import Toilet from 'lucide-react-native/icons/toilet';
import { memo } from 'react';
import Banner from '../../components/feedback/Banner';
import EmptyState from '../../components/feedback/EmptyState';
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

/** Explains `results` that are empty or lie beyond the bundled area. */
const CoverageNotice = ({
  results: { items, isInBundledArea },
  onSearchMaps,
}) => {
  const actions = [{ ...SEARCH_MAPS_ACTION, onPress: onSearchMaps }];
  if (items.length === 0) {
    const content = isInBundledArea ? NONE_IN_RANGE : NO_DATA;
    return <EmptyState {...content} actions={actions} />;
  }
  return isInBundledArea ? null : (
    <Banner
      {...NO_DATA}
      message="These are the nearest we know of. There may be closer ones."
      actions={actions}
    />
  );
};

export default memo(CoverageNotice);
