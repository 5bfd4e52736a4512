import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import IconButton from '../../components/controls/IconButton';
import Screen from '../../components/layout/Screen';
import MeetUpMap from './MeetUpMap';
import PlanActions from './PlanActions';
import PlanCard from './PlanCard';
import useMeetUpDetail from './useMeetUpDetail';

const MeetUpDetailScreen = ({ route }) => {
  const { meetUp, editPlan, deletePlan, ...actions } = useMeetUpDetail(
    route.params.meetUpId,
  );
  // The plan is gone while the screen closes after a deletion.
  if (!meetUp) {
    return <Screen hasBackButton title="Meet Up" />;
  }
  return (
    <Screen
      testID="meet-up-detail"
      hasBackButton
      isScrollable
      title="Meet Up"
      actions={
        <>
          <IconButton icon={Pencil} label="Edit" onPress={editPlan} />
          <IconButton icon={Trash} label="Delete" onPress={deletePlan} />
        </>
      }
    >
      <MeetUpMap
        label={`Map of ${meetUp.placeName}`}
        height={256}
        radiusM={110}
        lat={meetUp.lat}
        lon={meetUp.lon}
      />
      <PlanCard meetUp={meetUp} />
      <PlanActions {...actions} />
    </Screen>
  );
};

export default memo(MeetUpDetailScreen);
