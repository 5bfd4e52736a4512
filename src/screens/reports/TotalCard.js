import { memo } from 'react';
import { View } from 'react-native';
import Pill from '../../components/feedback/Pill';
import Card from '../../components/layout/Card';
import AppText from '../../components/typography/AppText';
import { formatNumber } from '../../domain/formatCount';
import { getChangePercent } from '../../domain/reports';
import createThemedStyles from '../../hooks/createThemedStyles';
import ActionBreakdown from './ActionBreakdown';

function describeChange(percent) {
  const amount = formatNumber(Math.abs(percent));
  if (percent === 0) {
    return { label: 'NO CHANGE', tone: 'neutral' };
  }
  return percent < 0
    ? { label: `${amount}% FEWER`, tone: 'success' }
    : { label: `${amount}% MORE`, tone: 'warning' };
}

const TotalCard = ({ report, previousText }) => {
  const styles = useStyles();
  const changePercent = getChangePercent(report);
  return (
    <Card>
      <View style={styles.header}>
        <View accessible style={styles.total}>
          <AppText variant="display" testID="report-total">
            {formatNumber(report.total)}
          </AppText>
          <AppText color="secondary">
            {report.total === 1 ? 'notification' : 'notifications'}
          </AppText>
        </View>
        {changePercent !== null && (
          <Pill testID="report-change" {...describeChange(changePercent)} />
        )}
      </View>
      <ActionBreakdown countsByAction={report.countsByAction} />
      {report.previousTotal !== null && (
        <AppText variant="caption" color="muted">
          Compared with {formatNumber(report.previousTotal)} {previousText}
        </AppText>
      )}
    </Card>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  total: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
}));

export default memo(TotalCard);
