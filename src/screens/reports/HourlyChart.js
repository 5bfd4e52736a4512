import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/typography/AppText';
import SectionTitle from '../../components/typography/SectionTitle';
import { formatNumber } from '../../domain/formatCount';
import {
  formatHourCounts,
  formatHourRange,
} from '../../domain/reports/formatReport';
import createThemedStyles from '../../hooks/createThemedStyles';
import useIs24Hour from '../../hooks/useIs24Hour';
import HourAxis from './HourAxis';
import HourlyBars, { CHART_HEIGHT } from './HourlyBars';
import useHourSelection from './useHourSelection';

const HourlyChart = ({ report }) => {
  const styles = useStyles();
  const is24Hour = useIs24Hour();
  const { countsByHour } = report;
  const { width, selectedHour, chartProps } = useHourSelection(report);
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <SectionTitle title="By hour" />
        <AppText variant="caption" color="secondary" testID="report-hour">
          {formatHourRange(selectedHour, is24Hour)} ·{' '}
          <AppText variant="captionStrong">
            {formatNumber(countsByHour[selectedHour])}
          </AppText>
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={`Notifications by hour: ${formatHourCounts(
          countsByHour,
          is24Hour,
        )}`}
        {...chartProps}
      >
        <View aria-hidden inert style={styles.chart}>
          <View style={styles.bars}>
            {width > 0 && (
              <HourlyBars
                countsByHour={countsByHour}
                selectedHour={selectedHour}
                width={width}
              />
            )}
          </View>
          <HourAxis is24Hour={is24Hour} />
        </View>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  section: { gap: spacing.md, marginTop: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  // Makes `locationX` relative to the parent, not to a bar.
  chart: { pointerEvents: 'none' },
  bars: { height: CHART_HEIGHT + spacing.xs },
}));

export default memo(HourlyChart);
