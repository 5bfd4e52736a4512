import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { commitState } from '../../application/commitState';
import { groupMeetUps } from '../../domain/meetUp/groupMeetUps';
import useNow from '../../hooks/useNow';
import { selectMeetUps } from '../../store/meetUpsSlice';

export default function useMeetUpList() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const now = useNow();
  const { upcoming, past } = groupMeetUps(useSelector(selectMeetUps), now);

  return {
    now,
    subtitle: `${upcoming.length || 'Nothing'} upcoming`,
    sections: [
      { key: 'Upcoming', data: upcoming },
      { key: 'Past', data: past },
    ].filter(section => section.data.length > 0),
    hasSaveFailed: useSelector(state => state.storageStatus.hasSaveFailed),
    retrySave: () => dispatch(commitState()),
    createMeetUp: () => navigation.navigate('MeetUpEditor'),
    openMeetUp: useCallback(
      meetUpId => navigation.navigate('MeetUpDetail', { meetUpId }),
      [navigation],
    ),
  };
}
