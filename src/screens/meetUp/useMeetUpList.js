import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { groupMeetUps } from '../../domain/meetUp/groupMeetUps';
import useNow from '../../hooks/useNow';
import { selectMeetUps } from '../../store/meetUpsSlice';

export default function useMeetUpList() {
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
    createMeetUp: () => navigation.navigate('MeetUpEditor'),
    openMeetUp: useCallback(
      meetUpId => navigation.navigate('MeetUpDetail', { meetUpId }),
      [navigation],
    ),
  };
}
