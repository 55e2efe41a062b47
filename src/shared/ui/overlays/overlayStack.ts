import type { ReactNode } from 'react';
import { create } from 'zustand';

interface Overlay {
  id: number;
  element: ReactNode;
  /** Whether Android's Back closes it. */
  isDismissible: boolean;
  close(): void;
}

export const useOverlayStack = create<{ overlays: Overlay[] }>(() => ({ overlays: [] }));

let nextOverlayId = 0;

/**
 * Shows a dialog, menu or sheet above the screens, and returns the function that closes it.
 * These are plain views: iOS cannot present a picker while a native `Modal` is still closing.
 */
export function showOverlay(
  renderOverlay: (close: () => void) => ReactNode,
  { isDismissible = true } = {},
): () => void {
  const id = nextOverlayId++;
  const close = () =>
    useOverlayStack.setState(({ overlays }) => ({
      overlays: overlays.filter((overlay) => overlay.id !== id),
    }));
  const overlay = { id, element: renderOverlay(close), isDismissible, close };
  useOverlayStack.setState(({ overlays }) => ({ overlays: [...overlays, overlay] }));
  return close;
}

export function dismissOverlays(): void {
  useOverlayStack.setState(({ overlays }) => ({
    overlays: overlays.filter((overlay) => !overlay.isDismissible),
  }));
}
