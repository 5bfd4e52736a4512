import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Pill from '../../components/feedback/Pill';
import Card from '../../components/layout/Card';
import AppText from '../../components/typography/AppText';
import { formatMinutes, formatPastTime } from '../../domain/formatTime';
import useTheme from '../../hooks/useTheme';
import DurationChips from './DurationChips';
import { FOCUS_MODE_DETAILS } from './focusModes';
import FocusToggle from './FocusToggle';
import useFocus from './useFocus';

function describeFocus({ mode, since }, now, minutesLeft, hasAccess) {
  const { activity, tone } = FOCUS_MODE_DETAILS[mode];
  if (mode === 'off') {
    return { tone, status: 'Off', headline: 'Focus is off' };
  }
  const status =
    minutesLeft === null ? 'On' : `On · ${formatMinutes(minutesLeft)} left`;
  return hasAccess
    ? {
        tone,
        status,
        headline: `${activity} since ${formatPastTime(since, now)}`,
      }
    : { tone: 'neutral', status, headline: 'Waiting for access' };
}

const FocusCard = ({ onOpenInbox }) => {
  const { colors } = useTheme();
  const { focus, now, minutesLeft, hasAccess, selectMode, selectDuration } =
    useFocus();
  const { description, outline } = FOCUS_MODE_DETAILS[focus.mode];
  const { tone, status, headline } = describeFocus(
    focus,
    now,
    minutesLeft,
    hasAccess,
  );
  return (
    <>
      <Card
        title="Focus"
        accessory={
          <Pill
            testID="focus-status"
            tone={tone}
            label={status.toUpperCase()}
          />
        }
        style={{ borderColor: colors[outline] }}
      >
        <View style={styles.text}>
          <AppText variant="heading">{headline}</AppText>
          <AppText color="secondary">{description}</AppText>
        </View>
        <FocusToggle mode={focus.mode} onChange={selectMode} />
        <DurationChips
          durationMinutes={focus.durationMinutes}
          onChange={selectDuration}
        />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({ text: { gap: 2 } });

export default memo(FocusCard);
