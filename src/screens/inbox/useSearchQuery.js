import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { createRecordIndex } from '../../domain/search/createRecordIndex';
import { parseQuery } from '../../domain/textSearch';
import { selectInboxGroups } from '../../store/selectors/inbox';

const NO_WORDS = [];

/**
 * Returns the `Search` for the search field's `text`. The first search has to
 * index the whole history, so that work runs in short tasks, and `words` is
 * empty until it ends. `startWarmUp()` begins it before anything is typed.
 */
export default function useSearchQuery(text) {
  const store = useStore();
  // The screen owns the index, so the process does not keep it with no UI.
  const [recordIndex] = useState(createRecordIndex);
  const [isRequested, setIsRequested] = useState(false);
  const [isWarm, setIsWarm] = useState(false);
  const typedWords = useMemo(() => parseQuery(text), [text]);
  const isWarmingUp = !isWarm && (isRequested || typedWords.length > 0);

  useEffect(() => {
    if (!isWarmingUp) {
      return undefined;
    }
    const groups = selectInboxGroups(store.getState());
    const steps = recordIndex.indexGroupsInSteps(groups, Date.now);
    let timeoutId = setTimeout(function runStep() {
      if (steps.next().done) {
        setIsWarm(true);
      } else {
        timeoutId = setTimeout(runStep);
      }
    });
    return () => clearTimeout(timeoutId);
  }, [isWarmingUp, recordIndex, store]);

  const words = isWarm && typedWords.length > 0 ? typedWords : NO_WORDS;
  return {
    search: useMemo(() => ({ recordIndex, words }), [recordIndex, words]),
    startWarmUp: useCallback(() => setIsRequested(true), []),
  };
}
