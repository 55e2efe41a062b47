import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import type { Palette } from '../ports';
import { createColorRoles } from '../colors';

export function createTheme(palette: Palette, isDark: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const roles = createColorRoles(isDark ? palette.dark : palette.light, isDark);
  return { ...baseTheme, colors: { ...baseTheme.colors, ...roles } };
}

export const useAppTheme = useTheme<MD3Theme>;
