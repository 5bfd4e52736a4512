import Copy from 'lucide-react-native/icons/copy';
import Navigation from 'lucide-react-native/icons/navigation';
import Share2 from 'lucide-react-native/icons/share-2';
import { memo } from 'react';
import Button from '../../components/controls/Button';
import ListRow from '../../components/layout/ListRow';
import RowGroup from '../../components/layout/RowGroup';
import LocationRow from './LocationRow';

const MeetUpActions = ({ detail }) => (
  <>
    <Button
      testID="meet-up-share"
      icon={Share2}
      label="Share"
      onPress={detail.shareMeetUp}
    />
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
  </>
);

export default memo(MeetUpActions);
