import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import AppText from '../../components/typography/AppText';
import useTheme from '../../hooks/useTheme';

const CHART_HEIGHT = 104;
const BAR_GAP = 3;
const DIMMED_ALPHA = '99';
const AXIS_LABELS = ['00', '06', '12', '18'];

const HourlyChart = ({ countsByHour, busiestHour, width }) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden inert>
      <BarChart
        data={countsByHour.map((value, hour) => ({
          value,
          frontColor:
            colors.collected + (hour === busiestHour ? '' : DIMMED_ALPHA),
        }))}
        width={width}
        height={CHART_HEIGHT}
        maxValue={countsByHour[busiestHour]}
        noOfSections={1}
        barWidth={(width + BAR_GAP) / countsByHour.length - BAR_GAP}
        barBorderTopLeftRadius={3}
        barBorderTopRightRadius={3}
        spacing={BAR_GAP}
        initialSpacing={0}
        endSpacing={0}
        xAxisColor={colors.border}
        xAxisLabelsHeight={0}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        yAxisExtraHeight={0}
        hideYAxisText
        hideRules
        disablePress
        disableScroll
      />
      <View style={styles.axis}>
        {AXIS_LABELS.map(label => (
          <AppText
            key={label}
            variant="small"
            color="muted"
            style={styles.label}
          >
            {label}
          </AppText>
        ))}
        <AppText variant="small" color="muted" style={styles.lastLabel}>
          23
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  axis: { flexDirection: 'row' },
  label: { flex: 1 },
  lastLabel: { position: 'absolute', end: 0 },
});

export default memo(HourlyChart);
