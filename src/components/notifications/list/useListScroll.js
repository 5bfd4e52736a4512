import { useScrollToTop } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import useDeferral from './useDeferral';

/**
 * Owns the scroll position of a list of `items`. It returns to the top when
 * `resetKey` changes, and when "All caught up" becomes the first item.
 */
export default function useListScroll({ listRef, resetKey }, items) {
  const deferral = useDeferral(listRef);
  const { scrollToTop } = deferral;
  const isFinished = items.length === 0 || items[0].type === 'caughtUp';

  useScrollToTop(listRef);
  useLayoutEffect(scrollToTop, [resetKey, scrollToTop]);
  useLayoutEffect(() => {
    if (isFinished) {
      scrollToTop();
    }
  }, [isFinished, scrollToTop]);

  return deferral;
}
