import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { saveMeetUp } from '../../../application/meetUp/changeMeetUps';
import {
  getMeetUpFields,
  startsInPast,
  validateDraft,
} from '../../../domain/meetUp/meetUpDraft';
import useNow from '../../../hooks/useNow';
import { selectMeetUp } from '../../../store/meetUpsSlice';
import { useFormScroll } from '../useScrollToView';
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
  const errors = validateDraft(form.draft);

  // Navigates in an effect, so that `DiscardGuard` is already disabled.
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
    form: { ...form, getInputProps, scrollToView },
    isInPast: startsInPast(form.draft, now),
    status,
    scrollRef,
    saveDraft,
    hasUnsavedChanges: form.hasChanges && !savedId,
  };
}
