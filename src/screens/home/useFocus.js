import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { setFocusDuration, setFocusMode } from '../../application/focus';
import { dispatchAndLogFailure } from '../../application/logFailure';
import { MINUTE_MS, SECOND_MS } from '../../domain/durations';
import { getEffectiveFocus } from '../../domain/focus';
import useNow from '../../hooks/useNow';
import useServices from '../../hooks/useServices';

// `now` can precede the timer's start by one tick.
const getMinutesLeft = ({ endsAt, durationMinutes }, now) =>
  endsAt === null
    ? null
    : Math.min(durationMinutes, Math.ceil((endsAt - now) / MINUTE_MS));

export default function useFocus() {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const storedFocus = useSelector(state => state.focus);
  const accessStatus = useSelector(state => state.device.accessStatus);
  const now = useNow(storedFocus.endsAt === null ? MINUTE_MS : SECOND_MS);
  const focus = getEffectiveFocus(storedFocus, now);

  const selectMode = useCallback(
    mode => {
      haptics.triggerImpact();
      dispatchAndLogFailure(dispatch, 'setFocusMode', setFocusMode(mode));
    },
    [dispatch, haptics],
  );
  const selectDuration = useCallback(
    durationMinutes => dispatch(setFocusDuration(durationMinutes)),
    [dispatch],
  );

  return {
    focus,
    now,
    minutesLeft: getMinutesLeft(focus, now),
    hasAccess: accessStatus === null || accessStatus === 'connected',
    selectMode,
    selectDuration,
  };
}
