import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Keeps the label above an input visible.
const TOP_MARGIN = 44;

/** `scrollToView(view)` moves `view` to the top of the `ScrollView` at `scrollRef`. */
export default function useScrollToView() {
  const scrollRef = useRef(null);

  const scrollToView = useCallback(view => {
    view?.measureLayout(scrollRef.current.getInnerViewRef(), (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - TOP_MARGIN) }),
    );
  }, []);

  return { scrollRef, scrollToView };
}

/** Also scrolls to the focused input when the keyboard opens. */
export function useFormScroll() {
  const { scrollRef, scrollToView } = useScrollToView();

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToView(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [scrollToView]);

  return { scrollRef, scrollToView };
}
