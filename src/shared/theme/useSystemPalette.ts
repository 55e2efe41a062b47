import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { OperatingSystem, Palette } from '../ports';

/** Re-reads on foreground, since the wallpaper can change while the app is in the background. */
export function useSystemPalette(system: OperatingSystem): Palette | null {
  const [palette, setPalette] = useState(() => system.getPalette());
  useEffect(() => {
    const refreshPalette = () =>
      setPalette((current) => replaceEqualDeep(current, system.getPalette()));
    return system.subscribeToLifecycle(refreshPalette);
  }, [system]);
  return palette;
}
