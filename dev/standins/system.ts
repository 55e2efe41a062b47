import type { OperatingSystem, ShareSheet } from '../../src/shared/ports';
import {
  emitLifecycle,
  lifecycleListeners,
  openSettingsPage,
  PALETTES,
  useSimulator,
} from '../simulator';

const backListeners = new Set<() => void>();

// Escape stands in for Android's Back.
window.addEventListener('keydown', ({ key }) => key === 'Escape' && [...backListeners].at(-1)?.(), {
  capture: true,
});
document.addEventListener('visibilitychange', () =>
  emitLifecycle(document.visibilityState === 'hidden' ? 'background' : 'foreground'),
);

export const system: OperatingSystem = {
  getPalette: () => PALETTES[useSimulator.getState().paletteName],
  setColorScheme: (scheme) =>
    document
      .getElementById('app')
      ?.style.setProperty('color-scheme', scheme === 'system' ? null : scheme),
  copyText(clipboardText) {
    useSimulator.setState({ clipboardText });
    navigator.clipboard.writeText(clipboardText).catch(console.info);
  },
  // A desktop browser has no haptics.
  triggerHaptic() {},
  openAppSettings: () => openSettingsPage('app'),
  subscribeToLifecycle(listener) {
    lifecycleListeners.add(listener);
    return () => lifecycleListeners.delete(listener);
  },
  subscribeToBackButton(listener) {
    backListeners.add(listener);
    return () => backListeners.delete(listener);
  },
};

export const shareSheet: ShareSheet = {
  async share(text, files) {
    if (files.length > 1 && useSimulator.getState().refusesMultipleFiles) {
      throw new Error(`The target refused ${files.length} files`);
    }
    useSimulator.setState({ lastShare: { action: 'share', text, files } });
  },
  async openFile(file) {
    useSimulator.setState({ lastShare: { action: 'open', text: '', files: [file] } });
  },
};
