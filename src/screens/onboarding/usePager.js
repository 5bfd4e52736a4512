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
    const { panHandlers } = PanResponder.create({
      onMoveShouldSetPanResponder: (_, { dx, dy }) =>
        Math.abs(dx) > Math.max(MIN_SWIPE_DISTANCE, 2 * Math.abs(dy)),
      onPanResponderRelease: (_, { dx }) => movePageIndex(-Math.sign(dx)),
    });
    return {
      panHandlers,
      showNextPage: () => movePageIndex(1),
      showPreviousPage: () => movePageIndex(-1),
    };
  }, [pageCount]);

  return { pageIndex, ...controls };
}
