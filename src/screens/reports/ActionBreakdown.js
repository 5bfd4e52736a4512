import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/typography/AppText';
import { formatNumber } from '../../domain/formatCount';
import createThemedStyles from '../../hooks/createThemedStyles';

const ACTIONS = ['collected', 'hidden', 'allowed'];

const ActionBreakdown = ({ countsByAction }) => {
  const styles = useStyles();
  return (
    <>
      <View aria-hidden style={styles.bar}>
        {ACTIONS.filter(action => countsByAction[action] > 0).map(action => (
          <View
            key={action}
            style={[
              styles.part,
              styles[action],
              { flex: countsByAction[action] },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {ACTIONS.map(action => (
          <View key={action} style={styles.legendItem}>
            <View style={[styles.dot, styles[action]]} />
            <AppText variant="caption" color="secondary">
              <AppText variant="captionStrong" testID={`report-${action}`}>
                {formatNumber(countsByAction[action])}
              </AppText>{' '}
              {action}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  bar: {
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  part: { minWidth: 4, height: 10 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  collected: { backgroundColor: colors.collected },
  hidden: { backgroundColor: colors.hidden },
  allowed: { backgroundColor: colors.allowed },
}));

export default memo(ActionBreakdown);
