import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatAppLabel } from '../../domain/apps';
import { formatNumber } from '../../domain/formatCount';
import { formatAppCounts } from '../../domain/reports/formatReport';
import createThemedStyles from '../../hooks/createThemedStyles';
import Touchable from '../controls/Touchable';
import AppText from '../typography/AppText';
import Subtitle from '../typography/Subtitle';
import ActionBar from './ActionBar';
import AppIcon from './AppIcon';

const DIGIT_WIDTH = 9;
const MIN_LABEL_WIDTH = 84;
// If width / fontScale is lower, the bar is below the label instead of beside it.
const MIN_INLINE_WIDTH = 340;

/** Takes the fields of an app of a report. With `onPress(appId)` it is a button. */
const AppCountRow = ({ maxCount, subtitle, onPress, testID, ...app }) => {
  const styles = useStyles();
  const { fontScale, width } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_WIDTH;
  const Container = onPress ? Touchable : View;
  const label = formatAppLabel(app);
  // The width depends on maxCount only, so that every row's bar has one scale.
  const countWidth = formatNumber(maxCount).length * DIGIT_WIDTH * fontScale;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={[label, formatAppCounts(app), subtitle]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress && (() => onPress(app.appId))}
      testID={testID}
      style={styles.row}
    >
      <AppIcon {...app} size={28} />
      <View style={isInline ? styles.inlineBody : styles.stackedBody}>
        <View
          style={
            isInline
              ? [styles.label, { minWidth: MIN_LABEL_WIDTH * fontScale }]
              : styles.stackedLabel
          }
        >
          <AppText numberOfLines={2} style={styles.name}>
            {label}
          </AppText>
          <Subtitle text={subtitle} />
        </View>
        <View style={isInline && styles.track}>
          <ActionBar app={app} maxCount={maxCount} />
        </View>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inlineBody: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  stackedBody: { flex: 1, gap: spacing.xs, paddingVertical: spacing.xs },
  // Not flex: Yoga adds minWidth to the flex basis, which narrows the bar.
  label: { width: '41%' },
  stackedLabel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  track: { flex: 1 },
  count: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));

export default memo(AppCountRow);
