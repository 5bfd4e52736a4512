import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { setFocusMode } from '../../application/focus';
import { dispatchAndLogFailure } from '../../application/logFailure';
import { SECOND_MS } from '../../domain/durations';
import { formatEndTime } from '../../domain/focus/focusText';
import { describeFocus } from '../../domain/focus/homeText';
import useEffectiveFocus from '../../hooks/useEffectiveFocus';
import useIs24Hour from '../../hooks/useIs24Hour';
import useServices from '../../hooks/useServices';
import { selectCaptureError } from '../../store/selectors/focus';

function getPercentLeft({ mode, timerStartedAt, endsAt }, now) {
  if (endsAt === null) {
    return mode === 'off' ? 0 : 100;
  }
  return Math.ceil((100 * (endsAt - now)) / (endsAt - timerStartedAt));
}

export default function useFocus() {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const { focus, now } = useEffectiveFocus(SECOND_MS);
  const captureError = useSelector(selectCaptureError);
  const is24Hour = useIs24Hour();

  const selectMode = useCallback(
    mode => {
      haptics.triggerImpact();
      dispatchAndLogFailure(dispatch, 'setFocusMode', setFocusMode(mode));
    },
    [dispatch, haptics],
  );

  return {
    focus,
    // With a capture error, notifications behave as if focus were off.
    activeMode: captureError ? 'off' : focus.mode,
    description: describeFocus({ focus, captureError, now, is24Hour }),
    percentLeft: captureError ? 0 : getPercentLeft(focus, now),
    endText: focus.endsAt && formatEndTime(focus.endsAt, now, is24Hour),
    selectMode,
  };
}
