import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import Button from '../../components/controls/Button';
import IconButton from '../../components/controls/IconButton';
import Screen from '../../components/layout/Screen';
import MeetUpActions from './MeetUpActions';
import MeetUpCard from './MeetUpCard';
import MeetUpMap from './MeetUpMap';
import useMeetUpDetail from './useMeetUpDetail';

const MeetUpDetailScreen = ({ route }) => {
  const { meetUp, ...detail } = useMeetUpDetail(route.params.meetUpId);
  // `meetUp` is undefined during the closing transition after a deletion.
  if (!meetUp) {
    return <Screen hasBackButton title="Meet Up" />;
  }
  return (
    <Screen
      testID="meet-up-detail"
      hasBackButton
      isScrollable
      scrollRef={detail.scrollRef}
      title="Meet Up"
      actions={
        <>
          <IconButton
            icon={Pencil}
            color="text"
            label="Edit"
            onPress={detail.editMeetUp}
          />
          <IconButton
            icon={Trash}
            color="text"
            label="Delete"
            onPress={detail.deleteMeetUp}
          />
        </>
      }
    >
      <MeetUpCard meetUp={meetUp} />
      <Button
        testID="meet-up-share"
        icon={Share2}
        label="Share"
        onPress={detail.shareMeetUp}
      />
      {detail.hasMap && (
        <MeetUpMap
          label={`Map of ${meetUp.placeName}`}
          pin={meetUp}
          radiusM={80}
        />
      )}
      <MeetUpActions detail={detail} />
    </Screen>
  );
};

export default memo(MeetUpDetailScreen);
