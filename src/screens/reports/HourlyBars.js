import { memo } from 'react';
import { BarChart } from 'react-native-gifted-charts';
import useTheme from '../../hooks/useTheme';

export const CHART_HEIGHT = 84;
const BAR_GAP = 3;
const MIN_BAR_HEIGHT = 2;

/** An hour with any count, and the selected hour, always has a visible bar. */
const HourlyBars = ({ countsByHour, selectedHour, width }) => {
  const { colors } = useTheme();
  const maxCount = Math.max(...countsByHour);
  const minValue = (maxCount * MIN_BAR_HEIGHT) / CHART_HEIGHT;
  return (
    <BarChart
      data={countsByHour.map((count, hour) => ({
        value:
          count > 0 || hour === selectedHour ? Math.max(count, minValue) : 0,
        frontColor: hour === selectedHour ? colors.text : colors.inactive,
      }))}
      width={width}
      height={CHART_HEIGHT}
      maxValue={maxCount}
      noOfSections={1}
      barWidth={width / countsByHour.length - BAR_GAP}
      barBorderTopLeftRadius={3}
      barBorderTopRightRadius={3}
      spacing={BAR_GAP}
      initialSpacing={BAR_GAP / 2}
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
  );
};

export default memo(HourlyBars);
