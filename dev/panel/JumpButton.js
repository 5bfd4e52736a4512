import { formatClockTime } from '../../src/domain/formatTime';
import usePhone from '../browser/usePhone';
import Button from '../components/Button';

/** Advances the clock to `time`. An overdue time does not set it back. */
export default function JumpButton({ eventName, time }) {
  const { simulator, is24Hour } = usePhone();
  const advanceClock = () =>
    simulator.advanceTime(Math.max(time - simulator.getTime(), 0));
  return (
    <Button variant="tonal" onClick={advanceClock}>
      Jump to the {eventName} at {formatClockTime(time, is24Hour)}
    </Button>
  );
}
