import { DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import useTheme from '../hooks/useTheme';

/** Returns the app's theme in React Navigation's format. */
export default function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, ...colors },
    }),
    [colors, isDark],
  );
}
