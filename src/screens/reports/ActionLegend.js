import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import AppText from '../../components/typography/AppText';
import { formatNumber } from '../../domain/formatCount';
import { ACTIONS } from '../../domain/reports/reports';
import createThemedStyles from '../../hooks/createThemedStyles';

// If width / fontScale is lower, the items form a column.
const MIN_ROW_WIDTH = 300;

/** `counts` has one count per action. */
const ActionLegend = ({ counts, testIDPrefix }) => {
  const styles = useStyles();
  const { fontScale, width } = useWindowDimensions();
  return (
    <View style={width / fontScale >= MIN_ROW_WIDTH && styles.row}>
      {ACTIONS.map(action => (
        <View key={action} style={styles.item}>
          <View style={[styles.dot, styles[action]]} />
          <AppText variant="caption" color="secondary" style={styles.text}>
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
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  // On overflow all items shrink, so every label wraps below its count.
  item: { flexShrink: 1, flexDirection: 'row', alignItems: 'baseline', gap: 5 },
  text: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  collected: { backgroundColor: colors.collected },
  hidden: { backgroundColor: colors.hidden },
  allowed: { backgroundColor: colors.allowed },
}));

export default memo(ActionLegend);
