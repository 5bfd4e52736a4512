import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import Card from '../../components/layout/Card';
import DetailLine from '../../components/places/DetailLine';
import AppText from '../../components/typography/AppText';
import { formatClockTime } from '../../domain/formatTime';
import {
  formatRelativeDay,
  formatStartDate,
} from '../../domain/meetUp/formatMeetUp';
import { getMeetUpStatus } from '../../domain/meetUp/groupMeetUps';
import createThemedStyles from '../../hooks/createThemedStyles';
import useIs24Hour from '../../hooks/useIs24Hour';
import useNow from '../../hooks/useNow';

const MeetUpCard = ({ meetUp }) => {
  const styles = useStyles();
  const now = useNow();
  const { title, startsAt, placeName, friends, note } = meetUp;
  const time = formatClockTime(startsAt, useIs24Hour());
  const isPast = getMeetUpStatus(meetUp, now) === 'past';
  const color = isPast ? undefined : 'onCollected';
  return (
    <Card style={[styles.card, !isPast && styles.upcomingCard]}>
      <AppText variant="overline" color={isPast ? 'muted' : 'onCollectedMuted'}>
        {formatRelativeDay(meetUp, now)} · {time}
      </AppText>
      <AppText role="heading" aria-level={2} variant="title" color={color}>
        {title}
      </AppText>
      <DetailLine icon={MapPin} color={color} text={placeName} />
      <DetailLine
        icon={Calendar}
        color={color}
        text={formatStartDate(startsAt, now)}
      />
      <DetailLine icon={Users} color={color} text={friends.join(', ')} />
      <DetailLine icon={StickyNote} color={color} text={note} />
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors, radius }) => ({
  card: { padding: 20, borderRadius: radius.xl },
  upcomingCard: {
    borderColor: colors.collectedFill,
    backgroundColor: colors.collectedFill,
  },
}));

export default memo(MeetUpCard);
