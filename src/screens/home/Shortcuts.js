import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatNumber } from '../../domain/formatCount';
import createThemedStyles from '../../hooks/createThemedStyles';
import { selectEnabledScheduleCount } from '../../store/selectors/focus';
import { selectCustomRuleCount } from '../../store/selectors/rules';
import ShortcutCard from './ShortcutCard';

const Shortcuts = ({ todayCount }) => {
  const navigation = useNavigation();
  const ruleCount = useSelector(selectCustomRuleCount);
  const scheduleCount = useSelector(selectEnabledScheduleCount);
  return (
    <View style={useStyles().row}>
      <ShortcutCard
        icon={SlidersHorizontal}
        title="Rules"
        subtitle={`${ruleCount || 'None'} set`}
        testID="open-rules"
        onPress={() => navigation.navigate('Rules')}
      />
      <ShortcutCard
        icon={CalendarClock}
        title="Schedules"
        subtitle={`${scheduleCount || 'None'} on`}
        testID="open-schedules"
        onPress={() => navigation.navigate('Schedules')}
      />
      <ShortcutCard
        icon={ChartColumn}
        title="Reports"
        subtitle={`${formatNumber(todayCount)} today`}
        testID="open-reports"
        onPress={() => navigation.navigate('Reports')}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));

export default memo(Shortcuts);
