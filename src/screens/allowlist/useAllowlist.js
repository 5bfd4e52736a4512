import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { requestPermissionOrOpenSettings } from '../../application/permissions';
import {
  filterNewWords,
  parsePerson,
  parseWords,
  SIGN_IN_WORDS,
} from '../../domain/allowlistInput';
import {
  personAdded,
  personRemoved,
  wordRemoved,
  wordsAdded,
} from '../../store/allowlistSlice';
import { snackbarShown } from '../../store/snackbarSlice';

export default function useAllowlist() {
  const dispatch = useDispatch();
  const { people, words } = useSelector(state => state.allowlist);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const suggestedWords = filterNewWords(SIGN_IN_WORDS, words);

  const offerUndo = (label, undoAction) =>
    dispatch(snackbarShown({ message: `Removed “${label}”`, undoAction }));

  return {
    people,
    words,
    suggestedWords,
    isPickerOpen,
    addTypedPerson(input) {
      const { person, error } = parsePerson(input, people);
      if (person) {
        dispatch(personAdded(person));
      }
      return error;
    },
    addTypedWords(input) {
      const result = parseWords(input, words);
      if (result.words) {
        dispatch(wordsAdded(result.words));
      }
      return result.error;
    },
    addSuggestedWords: () => dispatch(wordsAdded(suggestedWords)),
    removePerson(index) {
      dispatch(personRemoved(people[index].displayName));
      offerUndo(people[index].displayName, personAdded(people[index]));
    },
    removeWord(index) {
      dispatch(wordRemoved(words[index]));
      offerUndo(words[index], wordsAdded([words[index]]));
    },
    async openPicker() {
      const status = await dispatch(
        requestPermissionOrOpenSettings('contacts'),
      );
      setIsPickerOpen(status === 'granted');
      if (status !== 'granted') {
        const message =
          'Contacts access is off. Type a name or number instead.';
        dispatch(snackbarShown({ message }));
      }
    },
    closePicker: () => setIsPickerOpen(false),
    addContact(contact) {
      dispatch(personAdded(contact));
      setIsPickerOpen(false);
    },
  };
}
