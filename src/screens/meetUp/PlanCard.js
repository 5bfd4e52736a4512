import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import Card from '../../components/layout/Card';
import DetailLine from '../../components/places/DetailLine';
import AppText from '../../components/typography/AppText';
import { formatStart } from '../../domain/meetUp/formatMeetUp';
import useNow from '../../hooks/useNow';

const PlanCard = ({ meetUp }) => (
  <Card>
    <AppText role="heading" aria-level={2} variant="heading">
      {meetUp.title}
    </AppText>
    <DetailLine icon={Calendar} text={formatStart(meetUp.startsAt, useNow())} />
    <DetailLine icon={MapPin} text={meetUp.placeName} />
    <DetailLine icon={Users} text={meetUp.friends.join(', ')} />
    <DetailLine icon={StickyNote} text={meetUp.note} />
  </Card>
);

export default memo(PlanCard);
