import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { countRows, holdArrivals } from '../../domain/inbox/holdArrivals';

const ROW_PAGE_SIZE = 40;
const TOP_TOLERANCE = 8;
// A gesture that takes over cancels the touch, so the hold must outlast a swipe.
const TOUCH_HOLD_MS = 1500;

/**
 * Pages `liveGroups`, and holds back arrivals while the list is scrolled or
 * touched. A change of `filterKey` returns to the top of the live list.
 */
export default function useHeldGroups(listRef, liveGroups, filterKey) {
  const [isScrolled, setIsScrolled] = useState(false);
  const [isTouched, setIsTouched] = useState(false);
  const [maxRowCount, setMaxRowCount] = useState(ROW_PAGE_SIZE);
  const [heldGroups, setHeldGroups] = useState(null);
  const [previousFilterKey, setPreviousFilterKey] = useState(filterKey);
  const touchTimeoutId = useRef(null);

  function releaseHold() {
    setIsScrolled(false);
    setIsTouched(false);
  }

  const isHeld = (isScrolled || isTouched) && countRows(liveGroups) > 0;
  if (filterKey !== previousFilterKey) {
    setPreviousFilterKey(filterKey);
    setMaxRowCount(ROW_PAGE_SIZE);
    releaseHold();
  } else if (isHeld !== (heldGroups !== null)) {
    setHeldGroups(isHeld ? liveGroups : null);
  }

  useLayoutEffect(() => {
    listRef.current.scrollToTop();
  }, [filterKey, listRef]);

  useEffect(() => () => clearTimeout(touchTimeoutId.current), []);

  function startTouch() {
    clearTimeout(touchTimeoutId.current);
    setIsTouched(true);
  }

  function endTouch() {
    clearTimeout(touchTimeoutId.current);
    touchTimeoutId.current = setTimeout(
      () => setIsTouched(false),
      TOUCH_HOLD_MS,
    );
  }

  const { groups, arrivalCount } = useMemo(
    () => holdArrivals(heldGroups ?? liveGroups, liveGroups),
    [heldGroups, liveGroups],
  );

  return {
    groups,
    arrivalCount,
    maxRowCount,
    showArrivals() {
      listRef.current.scrollToTop();
      releaseHold();
    },
    touchProps: {
      onTouchStart: startTouch,
      onTouchEnd: endTouch,
      onTouchCancel: endTouch,
    },
    scrollProps: {
      onScroll: event =>
        setIsScrolled(event.nativeEvent.contentOffset.y > TOP_TOLERANCE),
      onEndReached() {
        if (maxRowCount < countRows(groups)) {
          setMaxRowCount(maxRowCount + ROW_PAGE_SIZE);
        }
      },
    },
  };
}
