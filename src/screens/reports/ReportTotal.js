import { memo } from 'react';
import { View } from 'react-native';
import Pill from '../../components/feedback/Pill';
import AppText from '../../components/typography/AppText';
import { formatNumber } from '../../domain/formatCount';
import { formatChange } from '../../domain/reports/formatReport';
import { getChangePercent } from '../../domain/reports/reports';
import createThemedStyles from '../../hooks/createThemedStyles';

const TONES_BY_SIGN = { [-1]: 'success', 0: 'neutral', 1: 'warning' };

/** The total, and its change from the period that `previousText` names. */
const ReportTotal = ({ report, previousText }) => {
  const styles = useStyles();
  const changePercent = getChangePercent(report);
  return (
    <View style={styles.row}>
      <View accessible style={styles.total}>
        <AppText variant="display" testID="report-total">
          {formatNumber(report.total)}
        </AppText>
        <AppText color="secondary">
          {report.total === 1 ? 'notification' : 'notifications'}
        </AppText>
      </View>
      {changePercent !== null && (
        <View accessible style={styles.change}>
          <Pill
            testID="report-change"
            label={formatChange(changePercent)}
            tone={TONES_BY_SIGN[Math.sign(changePercent)]}
          />
          <AppText variant="small" color="muted" style={styles.previous}>
            {previousText}
          </AppText>
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  total: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  change: { maxWidth: '50%', alignItems: 'flex-end', gap: 2 },
  previous: { textAlign: 'right' },
}));

export default memo(ReportTotal);
