import Settings from 'lucide-react-native/icons/settings';
import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import IconButton from '../../components/controls/IconButton';
import Screen from '../../components/layout/Screen';
import { formatLongDate } from '../../domain/formatTime';
import useNow from '../../hooks/useNow';
import useOpenInbox from '../../hooks/useOpenInbox';
import useOpenTab from '../../hooks/useOpenTab';
import useReport from '../../hooks/useReport';
import AccessCard from './AccessCard';
import FocusCard from './FocusCard';
import InboxFullBanner from './InboxFullBanner';
import PermissionNotice from './PermissionNotice';
import Shortcuts from './Shortcuts';
import TopSendersCard from './TopSendersCard';
import UnreadCard from './UnreadCard';

const HomeScreen = ({ navigation }) => {
  const now = useNow();
  const report = useReport(1, now);
  const openInbox = useOpenInbox();
  const openTab = useOpenTab(navigation);
  const openTexts = useCallback(() => openTab('Texts'), [openTab]);
  return (
    <Screen
      isScrollable
      title="Afterbell"
      subtitle={formatLongDate(now)}
      contentStyle={styles.content}
      actions={
        <IconButton
          icon={Settings}
          size={24}
          label="Settings"
          testID="open-settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <AccessCard />
      <InboxFullBanner onOpenInbox={openInbox} />
      <FocusCard />
      <PermissionNotice />
      <UnreadCard onOpenInbox={openInbox} onOpenTexts={openTexts} />
      <Shortcuts todayCount={report.total} />
      <TopSendersCard apps={report.apps} />
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { gap: 10, paddingBottom: 10 } });

export default memo(HomeScreen);
