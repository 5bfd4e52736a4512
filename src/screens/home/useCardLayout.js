import { useWindowDimensions } from 'react-native';

// Window widths divided by the font scale.
const MIN_REGULAR_WIDTH = 360;
const MIN_RING_WIDTH = 300;

/** Returns what the focus card has room for. */
export default function useCardLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    fontScale,
    isCompact: width / fontScale < MIN_REGULAR_WIDTH,
    hasRing: width / fontScale >= MIN_RING_WIDTH,
  };
}
