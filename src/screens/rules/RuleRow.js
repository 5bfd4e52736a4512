import { memo } from 'react';
import { View } from 'react-native';
import AppIcon from '../../components/apps/AppIcon';
import RuleModeControl from '../../components/apps/RuleModeControl';
import CardSlice from '../../components/layout/CardSlice';
import AppText from '../../components/typography/AppText';
import { formatAppLabel } from '../../domain/apps';
import { formatNumber } from '../../domain/formatCount';
import createThemedStyles from '../../hooks/createThemedStyles';

const RuleRow = ({ app, weekCount, isFirst, isLast }) => {
  const styles = useStyles();
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <View testID="rule-row" style={styles.row}>
        <View style={styles.app}>
          <AppIcon {...app} size={30} />
          <AppText variant="strong" style={styles.label}>
            {formatAppLabel(app)}
          </AppText>
          <AppText variant="caption" color="muted" style={styles.count}>
            {weekCount > 0 ? formatNumber(weekCount) : 'None'} this week
          </AppText>
        </View>
        <RuleModeControl app={app} />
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
