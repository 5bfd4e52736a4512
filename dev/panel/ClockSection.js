import { format } from 'date-fns/format';
import { DAY_MS, MINUTE_MS } from '../../src/domain/durations';
import { formatClockTime } from '../../src/domain/formatTime';
import usePhone from '../browser/usePhone';
import Button from '../components/Button';
import Section from '../components/Section';
import Switch from '../components/Switch';
import JumpButton from './JumpButton';

const STEP_DURATIONS_MS = {
  '+30 min': 30 * MINUTE_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};

export default function ClockSection() {
  const { simulator, time, is24Hour, alarmAt, scheduledNotifications } =
    usePhone();
  const digest = scheduledNotifications.find(({ id }) => id === 'digest');
  const date = format(time, 'EEE d MMM');

  return (
    <Section
      title="Clock"
      detail={`${date}, ${formatClockTime(time, is24Hour)}`}
    >
      <div className="button-row">
        {Object.entries(STEP_DURATIONS_MS).map(([label, durationMs]) => (
          <Button key={label} onClick={() => simulator.advanceTime(durationMs)}>
            {label}
          </Button>
        ))}
      </div>
      {alarmAt !== null && (
        <JumpButton eventName="focus alarm" time={alarmAt} />
      )}
      {digest && <JumpButton eventName="digest" time={digest.firesAt} />}
      <Switch
        label="24-hour clock"
        isOn={is24Hour}
        onChange={simulator.set24Hour}
      />
    </Section>
  );
}
