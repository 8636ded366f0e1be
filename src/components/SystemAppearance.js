import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useTheme } from '../context/ThemeContext';

/** Themes the status bar, and the native root view that shows during a rotation or resize. */
export function SystemAppearance() {
  const { colors } = useTheme();
  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors]);
  return <StatusBar style="auto" />;
}
