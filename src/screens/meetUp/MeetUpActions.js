import Copy from 'lucide-react-native/icons/copy';
import Navigation from 'lucide-react-native/icons/navigation';
import { memo } from 'react';
import ListRow from '../../components/layout/ListRow';
import RowGroup from '../../components/layout/RowGroup';
import LocationRow from './LocationRow';

const MeetUpActions = ({ detail }) => (
  <RowGroup>
    <ListRow
      icon={Navigation}
      title="Open in maps"
      trailing={null}
      onPress={detail.openMaps}
    />
    <LocationRow
      title="Share my current location"
      location={detail.location}
      scrollToView={detail.scrollToView}
    />
    <ListRow
      icon={Copy}
      title="Copy plan"
      trailing={null}
      onPress={detail.copyMeetUp}
    />
  </RowGroup>
);

export default memo(MeetUpActions);
