import { memo } from 'react';
import { View } from 'react-native';
import { formatCount, formatNumber } from '../../domain/formatCount';
import createThemedStyles from '../../hooks/createThemedStyles';
import Touchable from '../controls/Touchable';
import AppText from '../typography/AppText';
import AppIcon from './AppIcon';

/** An app with a bar of `count` relative to `maxCount`; a button with `onPress`. */
const AppCountRow = ({
  packageName,
  appLabel,
  count,
  maxCount,
  onPress,
  testID,
}) => {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${appLabel}, ${formatCount(count, 'notification')}`}
      onPress={onPress}
      testID={testID}
      style={styles.row}
    >
      <AppIcon packageName={packageName} appLabel={appLabel} size={26} />
      <View style={styles.label}>
        <AppText numberOfLines={2} style={styles.labelText}>
          {appLabel}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * count) / maxCount}%` }]} />
      </View>
      <AppText variant="strong" style={styles.count}>
        {formatNumber(count)}
      </AppText>
    </Container>
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 2, flexDirection: 'row', marginStart: spacing.xs },
  labelText: { flexShrink: 1 },
  track: { flex: 3 },
  bar: {
    minWidth: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.collected,
  },
  count: { minWidth: 28, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));

export default memo(AppCountRow);
