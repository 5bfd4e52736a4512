import { StyleSheet } from 'react-native';
import useTheme from './useTheme';

/**
 * Returns a hook that gives the style sheet of `buildStyles(theme)`, which is
 * built once per theme.
 */
export default function createThemedStyles(buildStyles) {
  const styleSheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!styleSheets.has(theme)) {
      styleSheets.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return styleSheets.get(theme);
  };
}
