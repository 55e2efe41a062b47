import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OperatingSystem } from '../../ports';
import { useOverlayStack } from './overlayStack';
import { ToastHost } from './Toast';

export function OverlayHost({ system, children }: PropsWithChildren<{ system: OperatingSystem }>) {
  const { overlays } = useOverlayStack();
  const topOverlay = overlays.at(-1);

  useEffect(() => {
    if (!topOverlay) return;
    return system.subscribeToBackButton(() => {
      if (topOverlay.isDismissible) topOverlay.close();
    });
  }, [system, topOverlay]);

  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={topOverlay !== undefined} style={styles.fill}>
        {children}
      </View>
      {overlays.map((overlay) => (
        <View
          key={overlay.id}
          collapsable={false}
          aria-hidden={overlay !== topOverlay}
          style={StyleSheet.absoluteFill}
        >
          {overlay.element}
        </View>
      ))}
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
