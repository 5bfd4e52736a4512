import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { saveMeetUp } from '../../application/meetUp/changeMeetUps';
import { isPast } from '../../domain/meetUp/groupMeetUps';
import {
  getMeetUpFields,
  validateDraft,
} from '../../domain/meetUp/meetUpDraft';
import useNow from '../../hooks/useNow';
import { selectMeetUp } from '../../store/meetUpsSlice';
import useFormScroll from './useFormScroll';
import useMeetUpDraft from './useMeetUpDraft';

/** Edits the Meet Up with `meetUpId`, or a new one if that is undefined. */
export default function useMeetUpEditor(meetUpId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const now = useNow();
  const meetUp = useSelector(state => selectMeetUp(state, meetUpId));
  const form = useMeetUpDraft(meetUp, now);
  const { scrollRef, scrollToView } = useFormScroll();
  const inputsRef = useRef({});
  // `editing`, `invalid`, `saving` or `failed`
  const [status, setStatus] = useState('editing');
  const [savedId, setSavedId] = useState(null);
  const [leaveAction, setLeaveAction] = useState(null);
  const errors = validateDraft(form.draft);

  usePreventRemove(form.hasChanges && !savedId, ({ data }) =>
    setLeaveAction(data.action),
  );

  // An effect, so that the guard above is lifted first.
  useEffect(() => {
    if (savedId) {
      navigation.popTo('MeetUpDetail', { meetUpId: savedId });
    }
  }, [navigation, savedId]);

  async function saveDraft() {
    Keyboard.dismiss();
    const [invalidName] = Object.keys(errors);
    if (invalidName) {
      setStatus('invalid');
      scrollToView(inputsRef.current[invalidName]);
      return;
    }
    setStatus('saving');
    const id = await dispatch(
      saveMeetUp(getMeetUpFields(form.draft), meetUpId),
    );
    if (id) {
      setSavedId(id);
    } else {
      setStatus('failed');
    }
  }

  const getInputProps = (name, draftKey = name) => ({
    ref: input => {
      inputsRef.current[name] = input;
    },
    value: form.draft[draftKey],
    error: status === 'editing' ? undefined : errors[name],
    onChangeText: text => form.changeDraft({ [draftKey]: text }),
  });

  return {
    form: { ...form, getInputProps },
    isInPast: isPast(form.draft.startsAt, now),
    status,
    scrollRef,
    saveDraft,
    isConfirmingLeave: leaveAction !== null,
    confirmLeave: () => navigation.dispatch(leaveAction),
    cancelLeave: () => setLeaveAction(null),
  };
}
