import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../shared/ports';
import { OverlayHost } from '../shared/ui';
import { CrashBoundary } from './CrashBoundary';
import { DataGate } from './DataGate';
import { KeyboardFrame } from './KeyboardFrame';
import { Navigation } from './Navigation';
import { createRuntime } from './runtime';
import { ThemeGate } from './ThemeGate';

/** Call once, while the bundle loads: a notification can start the app without mounting it. */
export function createApp(services: Services): ComponentType {
  const runtime = createRuntime(services);

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeGate runtime={runtime}>
              <KeyboardFrame>
                <CrashBoundary reporter={services.crashReporter}>
                  <DataGate runtime={runtime}>
                    <OverlayHost system={services.system}>
                      <Navigation runtime={runtime} />
                    </OverlayHost>
                  </DataGate>
                </CrashBoundary>
              </KeyboardFrame>
            </ThemeGate>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
