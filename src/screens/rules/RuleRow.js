import { memo } from 'react';
import { View } from 'react-native';
import AppIcon from '../../components/apps/AppIcon';
import RuleModeControl from '../../components/apps/RuleModeControl';
import CardSlice from '../../components/layout/CardSlice';
import AppText from '../../components/typography/AppText';
import { formatNumber } from '../../domain/formatCount';
import createThemedStyles from '../../hooks/createThemedStyles';

const RuleRow = ({ packageName, appLabel, mode, weekCount, isLast }) => {
  const styles = useStyles();
  return (
    <CardSlice isLast={isLast}>
      <View testID="rule-row" style={styles.row}>
        <View style={styles.app}>
          <AppIcon packageName={packageName} appLabel={appLabel} size={30} />
          <AppText variant="strong" numberOfLines={2} style={styles.label}>
            {appLabel}
          </AppText>
          <AppText variant="caption" color="muted" style={styles.count}>
            {formatNumber(weekCount)} this week
          </AppText>
        </View>
        <RuleModeControl
          packageName={packageName}
          appLabel={appLabel}
          mode={mode}
        />
      </View>
    </CardSlice>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  app: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flexShrink: 1 },
  count: { flexShrink: 0, marginStart: 'auto' },
}));

export default memo(RuleRow);
