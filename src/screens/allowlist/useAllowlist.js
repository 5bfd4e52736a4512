import { useDispatch, useSelector } from 'react-redux';
import {
  addPeople,
  addWords,
  removePerson,
  removeWord,
} from '../../application/rules';
import { parsePeople, parseWords } from '../../domain/allowlistInput';
import { getPersonLabel } from '../../domain/allowlistPeople';
import { deletionAnnounced } from '../../store/snackbarSlice';

/** Returns `{labels, parseInput, onAdd, onRemove}` for `people` and for `words`. */
export default function useAllowlist() {
  const dispatch = useDispatch();
  const { people, words } = useSelector(state => state.allowlist);
  const offerUndo = (noun, label, undoAction) =>
    dispatch(
      deletionAnnounced({ noun, message: `Removed “${label}”`, undoAction }),
    );

  return {
    people: {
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
