import { useEffect, useLayoutEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { usePreferences } from '../entities/preferences';
import { DEFAULT_PALETTE } from '../shared/colors';
import { createTheme, useSystemPalette } from '../shared/theme';
import type { Runtime } from './runtime';

/** Renders nothing until the stored theme is known, so the wrong one never flashes. */
export function ThemeGate({ runtime, children }: PropsWithChildren<{ runtime: Runtime }>) {
  const { system } = runtime.services;
  const { theme: scheme, dynamicColor } = usePreferences();
  const systemScheme = useColorScheme();
  const systemPalette = useSystemPalette(system);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void runtime.preferencesLoaded.then(() => setIsLoaded(true));
  }, [runtime]);
  useLayoutEffect(() => system.setColorScheme(scheme), [system, scheme]);

  const isDark = (scheme === 'system' ? systemScheme : scheme) === 'dark';
  const palette = (dynamicColor && systemPalette) || DEFAULT_PALETTE;
  const theme = useMemo(() => createTheme(palette, isDark), [palette, isDark]);

  if (!isLoaded) return null;
  return (
    <ThemeProvider theme={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}
