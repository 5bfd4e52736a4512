import { format } from 'date-fns/format';
import { DAY_MS, MINUTE_MS } from '../../src/domain/durations';
import { formatClockTime } from '../../src/domain/formatTime';
import usePhone from '../browser/usePhone';
import Button from '../components/Button';
import Section from '../components/Section';

const STEP_DURATIONS_MS = {
  '+30 min': 30 * MINUTE_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};

export default function ClockSection() {
  const { simulator, platform, time, scheduledNotifications } = usePhone();
  const digest = scheduledNotifications.find(({ id }) => id === 'digest');
  const advanceToDigest = () =>
    simulator.advanceTime(digest.firesAt - simulator.getTime());

  return (
    <Section title="Clock" detail={format(time, 'EEE d MMM, HH:mm')}>
      <div className="button-row">
        {Object.entries(STEP_DURATIONS_MS).map(([label, durationMs]) => (
          <Button key={label} onClick={() => simulator.advanceTime(durationMs)}>
            {label}
          </Button>
        ))}
      </div>
      {platform === 'android' &&
        (digest ? (
          <Button variant="tonal" onClick={advanceToDigest}>
            Jump to the digest at {formatClockTime(digest.firesAt)}
          </Button>
        ) : (
          <p className="hint">Turn the app’s digest on to jump to its time.</p>
        ))}
    </Section>
  );
}
