import { memo } from 'react';
import { View } from 'react-native';
import { ACTIONS } from '../../domain/reports/reports';
import createThemedStyles from '../../hooks/createThemedStyles';

/** A bar of `app.count` on a scale up to `maxCount`, split by action. */
const ActionBar = ({ app, maxCount }) => {
  const styles = useStyles();
  return (
    <View
      testID="app-bar"
      style={[styles.bar, { width: `${(100 * app.count) / maxCount}%` }]}
    >
      {ACTIONS.filter(action => app[action] > 0).map(action => (
        <View
          key={action}
          style={[styles.segment, styles[action], { flex: app[action] }]}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: 1, minWidth: 3, overflow: 'hidden' },
  segment: { minWidth: 1, height: 10, borderRadius: 3 },
  collected: { backgroundColor: colors.collected },
  hidden: { backgroundColor: colors.hidden },
  allowed: { backgroundColor: colors.allowed },
}));

export default memo(ActionBar);
