import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatAppLabel } from '../../domain/apps';
import { formatCount, formatNumber } from '../../domain/formatCount';
import { formatActionCounts } from '../../domain/formatReport';
import createThemedStyles from '../../hooks/createThemedStyles';
import Touchable from '../controls/Touchable';
import AppText from '../typography/AppText';
import Subtitle from '../typography/Subtitle';
import ActionBar from './ActionBar';
import AppIcon from './AppIcon';

const DIGIT_WIDTH = 9;

/** Takes the fields of an app of a report. With `onPress(appId)` it is a button. */
const AppCountRow = ({ maxCount, subtitle, onPress, testID, ...app }) => {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const Container = onPress ? Touchable : View;
  const label = formatAppLabel(app);
  const counts = `${formatCount(
    app.count,
    'notification',
  )}: ${formatActionCounts(app)}`;
  // The width depends on maxCount only, so that every row's bar has one scale.
  const countWidth = formatNumber(maxCount).length * DIGIT_WIDTH * fontScale;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={[label, counts, subtitle].filter(Boolean).join(', ')}
      onPress={onPress && (() => onPress(app.appId))}
      testID={testID}
      style={styles.row}
    >
      <AppIcon packageName={app.packageName} appLabel={label} size={28} />
      <View style={styles.label}>
        <AppText numberOfLines={2}>{label}</AppText>
        <Subtitle text={subtitle} />
      </View>
      <View style={styles.track}>
        <ActionBar app={app} maxCount={maxCount} />
      </View>
      <AppText
        variant="strong"
        style={[styles.count, { minWidth: countWidth }]}
      >
        {formatNumber(app.count)}
      </AppText>
    </Container>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 3, minWidth: 84, marginStart: spacing.xs },
  track: { flex: 4, marginEnd: spacing.xs },
  count: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));

export default memo(AppCountRow);
