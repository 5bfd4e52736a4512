import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, useCallback } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import IconButton from '../../components/controls/IconButton';
import StorageBanners from '../../components/feedback/StorageBanners';
import Screen from '../../components/layout/Screen';
import { formatNumber } from '../../domain/formatCount';
import { formatLongDate } from '../../domain/formatTime';
import createThemedStyles from '../../hooks/createThemedStyles';
import useNow from '../../hooks/useNow';
import useReport from '../../hooks/useReport';
import { selectCustomRuleCount } from '../../store/selectors/rules';
import AccessCard from './AccessCard';
import FocusCard from './FocusCard';
import InboxFullBanner from './InboxFullBanner';
import ShortcutCard from './ShortcutCard';
import TopSendersCard from './TopSendersCard';
import UnreadCard from './UnreadCard';

const HomeScreen = ({ navigation }) => {
  const styles = useStyles();
  const now = useNow();
  const report = useReport(1, now);
  const ruleCount = useSelector(selectCustomRuleCount);
  const openInbox = useCallback(
    () => navigation.navigate('Inbox'),
    [navigation],
  );
  return (
    <Screen
      isScrollable
      title="Afterbell"
      subtitle={formatLongDate(now)}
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
      <StorageBanners />
      <InboxFullBanner onOpenInbox={openInbox} />
      <FocusCard onOpenInbox={openInbox} />
      <UnreadCard onPress={openInbox} />
      <TopSendersCard apps={report.apps} />
      <View style={styles.shortcuts}>
        <ShortcutCard
          icon={SlidersHorizontal}
          title="Rules"
          subtitle={ruleCount === 0 ? 'None set' : `${ruleCount} set`}
          testID="open-rules"
          onPress={() => navigation.navigate('Rules')}
        />
        <ShortcutCard
          icon={ChartColumn}
          title="Reports"
          subtitle={`${formatNumber(report.total)} today`}
          testID="open-reports"
          onPress={() => navigation.navigate('Reports')}
        />
      </View>
    </Screen>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
}));

export default memo(HomeScreen);
