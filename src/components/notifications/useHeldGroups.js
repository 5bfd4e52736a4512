import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useMemo, useState } from 'react';
import { countRows, holdArrivals } from '../../domain/inbox/holdArrivals';
import useRecentTouch from './useRecentTouch';

const ROW_PAGE_SIZE = 40;
const TOP_TOLERANCE = 8;

/**
 * Pages `liveGroups` and holds their order from the first press or scroll, so
 * that a deletion does not reorder them. Arrivals wait until the list is at the
 * top and untouched. Changing `filterKey` or leaving the screen returns to the
 * top of the live list.
 */
export default function useHeldGroups(listRef, liveGroups, filterKey) {
  const isFocused = useIsFocused();
  const { isTouched, clearTouch, touchProps } = useRecentTouch();
  const [isScrolled, setIsScrolled] = useState(false);
  const [maxRowCount, setMaxRowCount] = useState(ROW_PAGE_SIZE);
  const [heldGroups, setHeldGroups] = useState(null);
  const [previous, setPrevious] = useState({ filterKey, isFocused });

  const { groups, arrivalCount } = useMemo(
    () => holdArrivals(heldGroups ?? liveGroups, liveGroups),
    [heldGroups, liveGroups],
  );

  function releaseHold() {
    setHeldGroups(null);
    setIsScrolled(false);
    clearTouch();
  }

  const isInUse = isScrolled || isTouched;
  if (filterKey !== previous.filterKey || isFocused !== previous.isFocused) {
    setPrevious({ filterKey, isFocused });
    setMaxRowCount(ROW_PAGE_SIZE);
    releaseHold();
  } else if (heldGroups === null) {
    if (isInUse) {
      setHeldGroups(liveGroups);
    }
  } else if (groups.length === 0 || (!isInUse && arrivalCount > 0)) {
    releaseHold();
  }

  useLayoutEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [filterKey, isFocused, listRef]);

  return {
    groups,
    arrivalCount,
    maxRowCount,
    showArrivals() {
      listRef.current.scrollToTop({ animated: false });
      releaseHold();
    },
    touchProps: {
      ...touchProps,
      onStartShouldSetResponderCapture() {
        setHeldGroups(heldGroups ?? liveGroups);
        return false;
      },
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
