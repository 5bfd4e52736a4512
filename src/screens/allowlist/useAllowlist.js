import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  addPeople,
  addWords,
  removePerson,
  removeWord,
} from '../../application/rules';
import { parsePeople, parseWords } from '../../domain/rules/allowlistInput';
import { getPersonLabel } from '../../domain/rules/allowlistPeople';
import { deletionAnnounced } from '../../store/snackbarSlice';

export default function useAllowlist() {
  const dispatch = useDispatch();
  const { people, words } = useSelector(state => state.allowlist);
  const [peopleInput, setPeopleInput] = useState('');
  const [wordsInput, setWordsInput] = useState('');
  const offerUndo = (noun, label, undoAction) =>
    dispatch(
      deletionAnnounced({ noun, message: `Removed “${label}”`, undoAction }),
    );

  return {
    hasPendingInput: `${peopleInput}${wordsInput}`.trim() !== '',
    people: {
      input: peopleInput,
      setInput: setPeopleInput,
      labels: people.map(getPersonLabel),
      parseInput: input => parsePeople(input, people),
      onAdd: items => dispatch(addPeople(items)),
      onRemove(index) {
        const person = people[index];
        dispatch(removePerson(person));
        offerUndo('name', getPersonLabel(person), addPeople([person]));
      },
    },
    words: {
      input: wordsInput,
      setInput: setWordsInput,
      labels: words,
      parseInput: input => parseWords(input, words),
      onAdd: items => dispatch(addWords(items)),
      onRemove(index) {
        dispatch(removeWord(words[index]));
        offerUndo('word', words[index], addWords([words[index]]));
      },
    },
  };
}
