import { useIsFocused } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  deferralEnded,
  deferralStarted,
} from '../../../store/deferredRecordsSlice';
import useRecentTouch from './useRecentTouch';

const TOP_TOLERANCE = 8;

/**
 * Defers new records while the list of `listRef` is scrolled or touched, so that
 * nothing moves under the user. `scrollToTop()` also ends the deferral.
 */
export default function useDeferral(listRef) {
  const dispatch = useDispatch();
  const { isTouched, clearTouch, touchProps } = useRecentTouch();
  const [isScrolled, setIsScrolled] = useState(false);
  const isDeferring = useIsFocused() && (isScrolled || isTouched);

  useLayoutEffect(() => {
    if (!isDeferring) {
      return undefined;
    }
    dispatch(deferralStarted());
    return () => dispatch(deferralEnded());
  }, [dispatch, isDeferring]);

  const scrollToTop = useCallback(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    setIsScrolled(false);
    clearTouch();
  }, [clearTouch, listRef]);

  return {
    scrollToTop,
    touchProps,
    onScroll: event =>
      setIsScrolled(event.nativeEvent.contentOffset.y > TOP_TOLERANCE),
  };
}
