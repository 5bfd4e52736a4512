import { useReducer, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import HeightSpacer from './HeightSpacer';

/**
 * While `isAnimating`, animates its height to that of `children`, or to 0 with
 * `isRemoved`. `itemKey` identifies the content, because the list recycles views.
 */
export default function AnimatedHeight({
  itemKey,
  isAnimating = false,
  isRemoved = false,
  children,
}) {
  const contentHeight = useRef(0);
  const idleItemKey = useRef(null);
  const [, rerender] = useReducer(count => count + 1, 0);
  const isIdle = !isAnimating && !isRemoved;
  if (isIdle) {
    idleItemKey.current = itemKey;
  }
  // An item that enters the viewport during a transition takes its final height.
  const hasSpacer = !isIdle && idleItemKey.current === itemKey;

  function measureContent({ nativeEvent }) {
    contentHeight.current = nativeEvent.layout.height;
    if (hasSpacer) {
      rerender();
    }
  }

  return (
    <View style={!isIdle && styles.clipped}>
      {hasSpacer && (
        <HeightSpacer
          initialHeight={contentHeight.current}
          height={isRemoved ? 0 : contentHeight.current}
        />
      )}
      <View
        onLayout={measureContent}
        style={(hasSpacer || isRemoved) && styles.outOfFlow}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  outOfFlow: { position: 'absolute', top: 0, start: 0, end: 0 },
});
