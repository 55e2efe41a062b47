import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance, AppState, BackHandler, Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { LifecycleState, OperatingSystem, Palette, Unsubscribe } from '../../shared/ports';
import NativeSystemPalette from '../specs/NativeSystemPalette';

function getPalette(): Palette | null {
  const colors = NativeSystemPalette?.getColors();
  if (!colors) {
    return null;
  }
  return {
    light: { background: colors.lightBackground, text: colors.lightText },
    dark: { background: colors.darkBackground, text: colors.darkText },
  };
}

/** Ignores 'inactive', which iOS reports under a permission prompt or Control Centre. */
function subscribeToLifecycle(listener: (state: LifecycleState) => void): Unsubscribe {
  let isInBackground = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background' && !isInBackground) {
      isInBackground = true;
      listener('background');
    } else if (appState === 'active' && isInBackground) {
      isInBackground = false;
      listener('foreground');
    }
  });
  return () => subscription.remove();
}

function subscribeToBackButton(listener: () => void): Unsubscribe {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

export const operatingSystem: OperatingSystem = {
  getPalette,
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  copyText: (text) => Clipboard.setString(text),
  triggerHaptic: () => trigger('impactLight'),
  openAppSettings: () => Linking.openSettings(),
  subscribeToLifecycle,
  subscribeToBackButton,
};
