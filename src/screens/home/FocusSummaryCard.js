import { memo } from 'react';
import { View } from 'react-native';
import Button from '../../components/controls/Button';
import Pill from '../../components/feedback/Pill';
import Card from '../../components/layout/Card';
import AppText from '../../components/typography/AppText';
import { MINUTE_MS } from '../../domain/durations';
import { formatNumber } from '../../domain/formatCount';
import { formatMinutes } from '../../domain/formatTime';
import createThemedStyles from '../../hooks/createThemedStyles';

const FocusSummaryCard = ({
  startedAt,
  endedAt,
  endTime,
  collectedCount,
  hiddenCount,
  onOpenInbox,
  onDismiss,
}) => {
  const styles = useStyles();
  const minuteCount = Math.floor((endedAt - startedAt) / MINUTE_MS);
  const duration =
    minuteCount === 0 ? 'under a minute' : formatMinutes(minuteCount);
  return (
    <Card testID="focus-summary" title={`Focus ended · ${endTime}`}>
      <AppText variant="heading">{`You focused for ${duration}`}</AppText>
      <View style={styles.row}>
        <Pill label={`${formatNumber(collectedCount)} collected`} />
        <Pill tone="warning" label={`${formatNumber(hiddenCount)} hidden`} />
      </View>
      <View style={styles.row}>
        <Button
          label="Open Inbox"
          onPress={onOpenInbox}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label="Dismiss"
          onPress={onDismiss}
          style={styles.button}
        />
      </View>
    </Card>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));

export default memo(FocusSummaryCard);
