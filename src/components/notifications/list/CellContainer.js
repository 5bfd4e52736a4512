import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * FlashList's `CellRendererComponent`. A layout event from an animation can
 * arrive after the list has shrunk, and FlashList throws if the `onLayout` of
 * the cell's previous index handles it.
 */
export default function CellContainer({ ref, onLayout, style, children }) {
  const currentOnLayout = useRef(null);

  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = null;
    };
  }, [onLayout]);

  return (
    <View
      ref={ref}
      onLayout={event => currentOnLayout.current?.(event)}
      style={style}
    >
      {children}
    </View>
  );
}
