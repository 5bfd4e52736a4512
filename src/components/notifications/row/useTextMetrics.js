import { useWindowDimensions } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import useTheme from '../../../hooks/useTheme';
import { TEXT_INSET } from './rowMetrics';

const CARD_BORDER_WIDTH = 1;

/** Returns the scaled `fontSize` of a row's text, and its width in multiples of it. */
export default function useTextMetrics() {
  const { spacing, typography } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const screenWidth = useSafeAreaFrame().width - left - right;
  const cardWidth = screenWidth - 2 * (spacing.lg + CARD_BORDER_WIDTH);
  const textWidth = cardWidth - TEXT_INSET - spacing.lg;
  const fontSize = typography.body.fontSize * useWindowDimensions().fontScale;
  return { fontSize, lineWidthEm: textWidth / fontSize };
}
