import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Pill from '../../components/feedback/Pill';
import Card from '../../components/layout/Card';
import AppText from '../../components/typography/AppText';
import Icon from '../../components/typography/Icon';
import { formatList } from '../../domain/formatList';
import { formatShortStart } from '../../domain/meetUp/formatMeetUp';
import { getMeetUpStatus } from '../../domain/meetUp/groupMeetUps';
import useIs24Hour from '../../hooks/useIs24Hour';
import DateBadge from './DateBadge';

const MAX_SHOWN_FRIEND_COUNT = 2;

const MeetUpRow = ({ meetUp, now, onOpen }) => {
  const { id, title, startsAt, placeName, friends } = meetUp;
  const status = getMeetUpStatus(meetUp, now);
  const startText = formatShortStart(startsAt, now, useIs24Hour());
  return (
    <Card testID="meet-up-row" onPress={() => onOpen(id)} style={styles.row}>
      <DateBadge time={startsAt} isMuted={status === 'past'} />
      <View style={styles.body}>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText color="secondary" numberOfLines={2}>
          {startText} · {placeName}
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
              {formatList(friends, MAX_SHOWN_FRIEND_COUNT)}
            </AppText>
          </View>
        )}
      </View>
      {status === 'now' ? (
        <Pill tone="primary" label="Now" />
      ) : (
        <Icon icon={ChevronRight} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1 },
  friends: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
});

export default memo(MeetUpRow);
