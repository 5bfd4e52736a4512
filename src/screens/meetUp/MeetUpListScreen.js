import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { SectionList } from 'react-native';
import Button from '../../components/controls/Button';
import EmptyState from '../../components/feedback/EmptyState';
import Screen from '../../components/layout/Screen';
import AppText from '../../components/typography/AppText';
import createThemedStyles from '../../hooks/createThemedStyles';
import MeetUpRow from './MeetUpRow';
import useMeetUpList from './useMeetUpList';

const renderSectionHeader = ({ section }) => (
  <AppText role="heading" aria-level={2} variant="overline" color="muted">
    {section.key}
  </AppText>
);

const MeetUpListScreen = () => {
  const styles = useStyles();
  const list = useMeetUpList();
  return (
    <Screen
      title="Meet Up"
      subtitle={list.subtitle}
      floatingAction={
        <Button
          testID="meet-up-create"
          icon={Plus}
          label="New Meet Up"
          onPress={list.createMeetUp}
          style={styles.floatingButton}
        />
      }
    >
      <SectionList
        sections={list.sections}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={renderSectionHeader}
        renderItem={({ item }) => (
          <MeetUpRow meetUp={item} now={list.now} onOpen={list.openMeetUp} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={CalendarHeart}
            title="No plans yet"
            message="Pick a time and a place, then send the plan to your friends through any messaging app."
          />
        }
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </Screen>
  );
};

const useStyles = createThemedStyles(
  ({ radius, shadow, spacing, touchTarget }) => ({
    list: { marginHorizontal: -spacing.lg },
    listContent: {
      flexGrow: 1,
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom: 2 * touchTarget,
    },
    floatingButton: {
      minHeight: 56,
      paddingHorizontal: 20,
      borderRadius: radius.lg,
      boxShadow: shadow,
    },
  }),
);

export default memo(MeetUpListScreen);
