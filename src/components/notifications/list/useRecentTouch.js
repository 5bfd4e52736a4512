import { useEffect, useMemo, useRef, useState } from 'react';

// A native gesture cancels the touch, so this must exceed a swipe's duration.
const TOUCH_TIMEOUT_MS = 1500;

/** Tracks whether the view that takes `touchProps` is being or was just touched. */
export default function useRecentTouch() {
  const [isTouched, setIsTouched] = useState(false);
  const timeoutId = useRef(null);
  useEffect(() => () => clearTimeout(timeoutId.current), []);

  const handlers = useMemo(() => {
    const clearTouch = () => setIsTouched(false);

    function startTouch() {
      clearTimeout(timeoutId.current);
      setIsTouched(true);
    }

    function endTouch() {
      clearTimeout(timeoutId.current);
      timeoutId.current = setTimeout(clearTouch, TOUCH_TIMEOUT_MS);
    }

    return {
      clearTouch,
      touchProps: {
        onTouchStart: startTouch,
        onTouchEnd: endTouch,
        onTouchCancel: endTouch,
      },
    };
  }, []);

  return { isTouched, ...handlers };
}
