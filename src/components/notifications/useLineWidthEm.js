import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import useTheme from '../../hooks/useTheme';
import { TEXT_INSET } from './rowMetrics';

/** Returns the width of a row's text in multiples of its font size. */
export default function useLineWidthEm() {
  const { spacing, typography } = useTheme();
  const { fontScale } = useWindowDimensions();
  const cardWidth = useSafeAreaFrame().width - 2 * spacing.lg;
  const textWidth = cardWidth - TEXT_INSET - spacing.lg;
  return textWidth / (typography.body.fontSize * fontScale);
}
