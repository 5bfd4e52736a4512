import { isSameDay } from 'date-fns/isSameDay';
import { memo, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { formatTimeOfDay } from '../../domain/formatTime';
import useIs24Hour from '../../hooks/useIs24Hour';
import useNow from '../../hooks/useNow';
import { digestTimeChanged } from '../../store/settingsSlice';
import PickerRow from './PickerRow';

const createTimeOptions = is24Hour =>
  Array.from({ length: 24 }, (_, hours) =>
    [0, 15, 30, 45].map(minutes => ({
      value: formatTimeOfDay(hours, minutes, true),
      label: formatTimeOfDay(hours, minutes, is24Hour),
    })),
  ).flat();

const DigestTimeRow = () => {
  const dispatch = useDispatch();
  const is24Hour = useIs24Hour();
  const now = useNow();
  const digestTime = useSelector(state => state.settings.digestTime);
  const dueAt = useSelector(state => state.settings.digestStatus.dueAt);
  const isDueTomorrow = dueAt > now && !isSameDay(dueAt, now);
  return (
    <PickerRow
      title="Digest time"
      subtitle={isDueTomorrow ? 'Next one tomorrow' : null}
      options={useMemo(() => createTimeOptions(is24Hour), [is24Hour])}
      value={digestTime}
      onChange={time => dispatch(digestTimeChanged(time))}
      testID="settings-digest-time"
    />
  );
};

export default memo(DigestTimeRow);
