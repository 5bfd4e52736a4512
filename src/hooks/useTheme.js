import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from '../theme';

export default function useTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
