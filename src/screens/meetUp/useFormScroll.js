import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Room for the label above an input.
const TOP_MARGIN = 44;

/** Scrolls the focused input to the top of the form when the keyboard opens. */
export default function useFormScroll() {
  const scrollRef = useRef(null);

  const scrollToView = useCallback(view => {
    view?.measureLayout(scrollRef.current.getInnerViewRef(), (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - TOP_MARGIN) }),
    );
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToView(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [scrollToView]);

  return { scrollRef, scrollToView };
}
