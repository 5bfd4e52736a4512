import { roundToNearestHours } from 'date-fns/roundToNearestHours';
import { memo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { setFocusEndTime } from '../../application/focus';
import Button from '../../components/controls/Button';
import Banner from '../../components/feedback/Banner';
import TimeOfDayField from '../../components/forms/TimeOfDayField';
import Sheet from '../../components/overlays/Sheet';
import AppText from '../../components/typography/AppText';
import { HOUR_MS, SECOND_MS } from '../../domain/durations';
import { FOCUS_MODE_LABELS } from '../../domain/focus/focusText';
import { formatEndPreview, formatTimeLeft } from '../../domain/focus/homeText';
import { getMinuteOfDay, getNextLocalTime } from '../../domain/localTime';
import useIs24Hour from '../../hooks/useIs24Hour';
import useNow from '../../hooks/useNow';

const DEFAULT_DURATION_MS = 2 * HOUR_MS;
const LONG_HIDE_ALL_MS = 3 * HOUR_MS;

const getInitialEnd = ({ endsAt, durationMinutes }, now) =>
  endsAt !== null && durationMinutes === null
    ? endsAt
    : roundToNearestHours(now + DEFAULT_DURATION_MS);

const EndTimeSheet = ({ focus, onClose }) => {
  const dispatch = useDispatch();
  const now = useNow(SECOND_MS);
  const is24Hour = useIs24Hour();
  const [minuteOfDay, setMinuteOfDay] = useState(() =>
    getMinuteOfDay(getInitialEnd(focus, now)),
  );
  const endsAt = getNextLocalTime(minuteOfDay, now);

  function confirmEndTime() {
    dispatch(setFocusEndTime(minuteOfDay));
    onClose();
  }

  return (
    <Sheet
      title={`${FOCUS_MODE_LABELS[focus.mode]} until…`}
      testID="focus-until-sheet"
      onClose={onClose}
    >
      <TimeOfDayField
        label="End time"
        minuteOfDay={minuteOfDay}
        onChange={setMinuteOfDay}
      />
      <AppText color="secondary">
        {formatEndPreview(endsAt, now, is24Hour)}
      </AppText>
      {focus.mode === 'hide_all' && endsAt - now > LONG_HIDE_ALL_MS && (
        <Banner
          tone="warning"
          message={`For the next ${formatTimeLeft(
            endsAt,
            now,
          )}, notifications are hidden and not saved.`}
        />
      )}
      <Button label="Set end time" onPress={confirmEndTime} />
    </Sheet>
  );
};

export default memo(EndTimeSheet);
