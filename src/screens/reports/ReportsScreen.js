import ChartColumn from 'lucide-react-native/icons/chart-column';
import SegmentedControl from '../../components/controls/SegmentedControl';
import EmptyState from '../../components/feedback/EmptyState';
import Screen from '../../components/layout/Screen';
import AppRuleSheet from './AppRuleSheet';
import HourlyCard from './HourlyCard';
import { PERIODS } from './periods';
import TopAppsCard from './TopAppsCard';
import TotalCard from './TotalCard';
import useReports from './useReports';

export default function ReportsScreen() {
  const { dayCount, setDayCount, report, selectedApp, setSelectedPackage } =
    useReports();
  const period = PERIODS.find(({ value }) => value === dayCount);
  return (
    <Screen hasBackButton isScrollable title="Reports">
      <SegmentedControl
        label="Period"
        options={PERIODS}
        value={dayCount}
        onChange={setDayCount}
      />
      {report.total === 0 ? (
        <EmptyState
          icon={ChartColumn}
          title={`No notifications ${period.spanText}`}
          message="When some arrive, you will see which apps send the most, and at what time."
        />
      ) : (
        <>
          <TotalCard report={report} previousText={period.previousText} />
          <TopAppsCard apps={report.apps} onSelect={setSelectedPackage} />
          <HourlyCard
            countsByHour={report.countsByHour}
            busiestHour={report.busiestHour}
          />
        </>
      )}
      {selectedApp && (
        <AppRuleSheet
          app={selectedApp}
          spanText={period.spanText}
          onClose={() => setSelectedPackage(null)}
        />
      )}
    </Screen>
  );
}
