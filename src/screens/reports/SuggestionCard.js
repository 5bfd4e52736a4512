import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';
import AppIcon from '../../components/apps/AppIcon';
import Button from '../../components/controls/Button';
import AppText from '../../components/typography/AppText';
import Icon from '../../components/typography/Icon';
import { formatAppLabel } from '../../domain/apps';
import { formatNumber } from '../../domain/formatCount';
import { formatPeriod } from '../../domain/reports/formatReport';
import createThemedStyles from '../../hooks/createThemedStyles';

/** Suggests collecting `app`, or confirms it once its rule is Collect. */
const SuggestionCard = ({ app, dayCount, onAccept }) => {
  const styles = useStyles();
  const isAccepted = app.mode === 'collect';
  return (
    <View testID="report-suggestion" style={styles.card}>
      <AppIcon {...app} size={32} />
      <AppText style={styles.text}>
        <AppText style={styles.appLabel}>{formatAppLabel(app)}</AppText>{' '}
        {isAccepted
          ? 'is set to Collect'
          : `interrupted you ${formatNumber(
              app.interruptionCount,
            )} times ${formatPeriod(dayCount)}`}
      </AppText>
      {isAccepted ? (
        <Icon icon={Check} color="link" size={24} style={styles.check} />
      ) : (
        <Button label="Collect" onPress={onAccept} style={styles.button} />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingStart: spacing.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.tint,
  },
  text: { flex: 1 },
  appLabel: { fontWeight: '700' },
  button: { minHeight: 44 },
  check: { padding: 10 },
}));

export default memo(SuggestionCard);
