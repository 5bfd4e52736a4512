import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { parseQuery } from '../../domain/textSearch';
import { selectInboxGroups } from '../../store/selectors/inbox';
import { warmUpSearch } from '../../store/selectors/inboxSearch';

const NO_WORDS = [];

/**
 * Returns the `words` of the search field's `text`. The first search has to
 * fold the whole history, so that work runs in short tasks, and `words` is
 * empty until it ends. `startWarmUp()` begins it before anything is typed.
 */
export default function useSearchQuery(text) {
  const store = useStore();
  const [isRequested, setIsRequested] = useState(false);
  const [isWarm, setIsWarm] = useState(false);
  const words = useMemo(() => parseQuery(text), [text]);
  const isWarmingUp = !isWarm && (isRequested || words.length > 0);

  useEffect(() => {
    if (!isWarmingUp) {
      return undefined;
    }
    const steps = warmUpSearch(selectInboxGroups(store.getState()));
    let timeoutId = setTimeout(function runStep() {
      if (steps.next().done) {
        setIsWarm(true);
      } else {
        timeoutId = setTimeout(runStep);
      }
    });
    return () => clearTimeout(timeoutId);
  }, [isWarmingUp, store]);

  return {
    words: isWarm && words.length > 0 ? words : NO_WORDS,
    startWarmUp: useCallback(() => setIsRequested(true), []),
  };
}
