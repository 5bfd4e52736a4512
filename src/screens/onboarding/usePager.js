import { useMemo, useState } from 'react';
import { PanResponder } from 'react-native';

const MIN_SWIPE_DISTANCE = 32;

/** Returns the current page, and the `panHandlers` that change it on a swipe. */
export default function usePager(pageCount) {
  const [pageIndex, setPageIndex] = useState(0);
  const controls = useMemo(() => {
    const movePageIndex = offset =>
      setPageIndex(index =>
        Math.min(Math.max(index + offset, 0), pageCount - 1),
      );
    // PanResponder resets `dx` when it grants, so the release has no direction.
    let swipeOffset = 0;
    const { panHandlers } = PanResponder.create({
      onMoveShouldSetPanResponder(_, { dx, dy }) {
        swipeOffset = -Math.sign(dx);
        return Math.abs(dx) > Math.max(MIN_SWIPE_DISTANCE, 2 * Math.abs(dy));
      },
      onPanResponderRelease: () => movePageIndex(swipeOffset),
    });
    return {
      panHandlers,
      showNextPage: () => movePageIndex(1),
      showPreviousPage: () => movePageIndex(-1),
    };
  }, [pageCount]);

  return { pageIndex, ...controls };
}
