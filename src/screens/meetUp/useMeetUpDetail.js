import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { deleteMeetUp } from '../../application/meetUp/changeMeetUps';
import {
  copyMeetUp,
  shareLocation,
  shareMeetUp,
} from '../../application/meetUp/shareMeetUp';
import { openInMaps } from '../../application/places/openMaps';
import { getPlace } from '../../domain/meetUp/meetUpPlace';
import { hasCoordinates } from '../../domain/places/coordinates';
import useServices from '../../hooks/useServices';
import { selectMeetUp } from '../../store/meetUpsSlice';
import useCurrentLocation from './useCurrentLocation';
import useScrollToView from './useScrollToView';

export default function useMeetUpDetail(meetUpId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { appInfo } = useServices();
  const meetUp = useSelector(state => selectMeetUp(state, meetUpId));

  return {
    ...useScrollToView(),
    meetUp,
    hasMap: appInfo.hasMaps && meetUp && hasCoordinates(meetUp),
    location: useCurrentLocation(point => {
      dispatch(shareLocation(point));
    }),
    shareMeetUp: () => dispatch(shareMeetUp(meetUp)),
    copyMeetUp: () => dispatch(copyMeetUp(meetUp)),
    openMaps: () => dispatch(openInMaps(getPlace(meetUp))),
    editMeetUp: () => navigation.navigate('MeetUpEditor', { meetUpId }),
    deleteMeetUp() {
      navigation.goBack();
      dispatch(deleteMeetUp(meetUp));
    },
  };
}
