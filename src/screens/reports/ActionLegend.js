import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/typography/AppText';
import { formatNumber } from '../../domain/formatCount';
import { ACTIONS } from '../../domain/reports/reports';
import createThemedStyles from '../../hooks/createThemedStyles';

/** `counts` has one count per action. */
const ActionLegend = ({ counts, testIDPrefix }) => {
  const styles = useStyles();
  return (
    <View style={styles.legend}>
      {ACTIONS.map(action => (
        <View key={action} style={styles.item}>
          <View style={[styles.dot, styles[action]]} />
          <AppText variant="caption" color="secondary">
            <AppText
              variant="captionStrong"
              testID={`${testIDPrefix}-${action}`}
            >
              {formatNumber(counts[action])}
            </AppText>{' '}
            {action}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  collected: { backgroundColor: colors.collected },
  hidden: { backgroundColor: colors.hidden },
  allowed: { backgroundColor: colors.allowed },
}));

export default memo(ActionLegend);
