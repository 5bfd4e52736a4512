import { useEffect, useRef } from 'react';
import { useStore } from 'react-redux';
import { selectInboxGroups } from '../../store/selectors/inbox';
import { filterGroups } from '../../store/selectors/inboxSearch';

/**
 * Returns a function that fills the search cache, one app per task, so that the
 * first keystroke does not have to fold the whole history.
 */
export default function useSearchWarmUp() {
  const store = useStore();
  const timeoutId = useRef(null);
  useEffect(() => () => clearTimeout(timeoutId.current), []);

  function scheduleGroup(index) {
    clearTimeout(timeoutId.current);
    timeoutId.current = setTimeout(() => {
      const group = selectInboxGroups(store.getState())[index];
      if (group) {
        filterGroups([group], { foldedQuery: ' ' });
        scheduleGroup(index + 1);
      }
    });
  }

  return () => scheduleGroup(0);
}
