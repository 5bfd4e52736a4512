import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { deleteMeetUp } from '../../application/meetUp/changeMeetUps';
import {
  copyPlan,
  shareLocation,
  sharePlan,
} from '../../application/meetUp/shareMeetUp';
import { openInMaps } from '../../application/places/openMaps';
import { selectMeetUp } from '../../store/meetUpsSlice';
import useCurrentLocation from './useCurrentLocation';

export default function useMeetUpDetail(meetUpId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const meetUp = useSelector(state => selectMeetUp(state, meetUpId));

  return {
    meetUp,
    location: useCurrentLocation(point => {
      dispatch(shareLocation(point));
    }),
    sharePlan: () => dispatch(sharePlan(meetUp)),
    copyPlan: () => dispatch(copyPlan(meetUp)),
    openMaps: () => dispatch(openInMaps(meetUp, meetUp.placeName)),
    editPlan: () => navigation.navigate('MeetUpEditor', { meetUpId }),
    deletePlan() {
      navigation.goBack();
      dispatch(deleteMeetUp(meetUp));
    },
  };
}
