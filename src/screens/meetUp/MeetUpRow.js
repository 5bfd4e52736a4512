import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/layout/Card';
import AppText from '../../components/typography/AppText';
import Icon from '../../components/typography/Icon';
import {
  formatShortStart,
  summarizeFriends,
} from '../../domain/meetUp/formatMeetUp';
import { isPast } from '../../domain/meetUp/groupMeetUps';
import DateBadge from './DateBadge';

const MeetUpRow = ({ meetUp, now, onOpen }) => {
  const { id, title, startsAt, placeName, friends } = meetUp;
  return (
    <Card testID="meet-up-row" onPress={() => onOpen(id)} style={styles.row}>
      <DateBadge time={startsAt} isMuted={isPast(startsAt, now)} />
      <View style={styles.body}>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText color="secondary" numberOfLines={2}>
          {formatShortStart(startsAt, now)} · {placeName}
        </AppText>
        {friends.length > 0 && (
          <View style={styles.friends}>
            <Icon icon={Users} size={14} />
            <AppText
              variant="caption"
              color="muted"
              numberOfLines={1}
              style={styles.body}
            >
              {summarizeFriends(friends)}
            </AppText>
          </View>
        )}
      </View>
      <Icon icon={ChevronRight} />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1 },
  friends: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
});

export default memo(MeetUpRow);
