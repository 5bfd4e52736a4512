import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { checkFocus } from '../application/focus';
import useNow from './useNow';
import useServices from './useServices';

/**
 * Returns `{focus, now}`. It checks for a start or an end every `intervalMs`,
 * so an open screen does not wait for a late alarm.
 */
export default function useEffectiveFocus(intervalMs) {
  const dispatch = useDispatch();
  const { clock } = useServices();
  const focus = useSelector(state => state.focus);
  const tickTime = useNow(intervalMs);

  useEffect(() => {
    dispatch(checkFocus());
  }, [dispatch, tickTime]);

  // `tickTime` can precede the latest change to `focus`.
  return { focus, now: clock.getTime() };
}
