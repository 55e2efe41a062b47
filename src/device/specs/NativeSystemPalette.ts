import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Returns `#RRGGBB` colours, or null before Android 12. */
  getColors(): {
    lightBackground: string;
    lightText: string;
    darkBackground: string;
    darkText: string;
  } | null;
}

/** Null on iOS, which has no implementation. */
export default TurboModuleRegistry.get<Spec>('SystemPalette');
