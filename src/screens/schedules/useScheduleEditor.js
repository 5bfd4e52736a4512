import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  addSchedule,
  deleteSchedule,
  editSchedule,
} from '../../application/schedules';
import { validateSchedule } from '../../domain/focus/validateSchedule';
import { selectSchedules } from '../../store/selectors/focus';

const NEW_DRAFT = {
  name: '',
  days: [1, 2, 3, 4, 5],
  startMinute: 14 * 60,
  endMinute: 17 * 60,
};

/** Edits the schedule with `scheduleId`, or a new one if that is undefined. */
export default function useScheduleEditor(scheduleId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const schedules = useSelector(selectSchedules);
  const [initialDraft] = useState(
    schedules.find(({ id }) => id === scheduleId) ?? NEW_DRAFT,
  );
  const [draft, setDraft] = useState(initialDraft);
  // `editing`, `invalid` or `finished`
  const [status, setStatus] = useState('editing');
  const errors = validateSchedule(draft);

  // In an effect, so that `DiscardGuard` first receives `hasChanges` as false.
  useEffect(() => {
    if (status === 'finished') {
      navigation.goBack();
    }
  }, [navigation, status]);

  function finishEditing(thunk) {
    if (status !== 'finished') {
      setStatus('finished');
      dispatch(thunk);
    }
  }

  function saveDraft() {
    Keyboard.dismiss();
    if (Object.keys(errors).length > 0) {
      setStatus('invalid');
    } else {
      finishEditing(
        scheduleId ? editSchedule(scheduleId, draft) : addSchedule(draft),
      );
    }
  }

  return {
    draft,
    // A new draft's name is empty, so that error is shown only after Save.
    errors:
      status === 'invalid' || draft.name
        ? errors
        : { ...errors, name: undefined },
    hasChanges:
      status !== 'finished' &&
      JSON.stringify(draft) !== JSON.stringify(initialDraft),
    changeDraft: changes => setDraft(current => ({ ...current, ...changes })),
    saveDraft,
    removeSchedule: () => finishEditing(deleteSchedule(scheduleId)),
  };
}
