import ChartColumn from 'lucide-react-native/icons/chart-column';
import { memo } from 'react';
import SegmentedControl from '../../components/controls/SegmentedControl';
import EmptyState from '../../components/feedback/EmptyState';
import Card from '../../components/layout/Card';
import Screen from '../../components/layout/Screen';
import AccessNotice from './AccessNotice';
import ActionLegend from './ActionLegend';
import AppRuleSheet from './AppRuleSheet';
import HourlyChart from './HourlyChart';
import { PERIODS } from './periods';
import ReportTotal from './ReportTotal';
import SuggestionCard from './SuggestionCard';
import TopAppsCard from './TopAppsCard';
import useReports from './useReports';

const ReportsScreen = () => {
  const { period, report, selectedApp, suggestion, ...handlers } = useReports();
  return (
    <Screen hasBackButton isScrollable title="Reports">
      <SegmentedControl
        label="Period"
        options={PERIODS}
        value={period.value}
        onChange={handlers.selectPeriod}
      />
      <AccessNotice />
      {report.total === 0 ? (
        <EmptyState
          icon={ChartColumn}
          title={`No notifications ${period.periodText}`}
          message="This is where you see which apps send the most, and at what time."
        />
      ) : (
        <>
          <Card>
            <ReportTotal report={report} previousText={period.previousText} />
            <ActionLegend
              counts={report.countsByAction}
              testIDPrefix="report"
            />
            <HourlyChart key={period.value} report={report} />
          </Card>
          {suggestion && (
            <SuggestionCard
              {...suggestion}
              onAccept={handlers.collectSuggestedApp}
            />
          )}
          <TopAppsCard apps={report.apps} onSelect={handlers.selectApp} />
        </>
      )}
      {selectedApp && (
        <AppRuleSheet
          app={selectedApp}
          periodText={period.periodText}
          onClose={() => handlers.selectApp(null)}
        />
      )}
    </Screen>
  );
};

export default memo(ReportsScreen);
