import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '../constants/theme';

const THEMES = {
  light: { colors: PALETTES.light, isDark: false },
  dark: { colors: PALETTES.dark, isDark: true },
};

const ThemeContext = createContext(THEMES.light);

/** Follows the device's appearance unless `scheme` ('light' or 'dark') fixes it. */
export function ThemeProvider({ scheme, children }) {
  const deviceScheme = useColorScheme();
  const theme = (scheme ?? deviceScheme) === 'dark' ? THEMES.dark : THEMES.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
