import { useEffect, useState } from 'react';
import { useAppContext } from '../../shared/context';
import type { VideoPlayerProps } from '../../shared/ports';

const INITIAL_STATE = {
  isPlaying: true,
  positionMs: 0,
  durationMs: 0,
  seekRequest: null as VideoPlayerProps['seekRequest'],
};

/** Links the video on the current page to the controls below the gallery. */
export function useVideoPlayback() {
  const { system } = useAppContext();
  const [state, setState] = useState(INITIAL_STATE);
  const { isPlaying, positionMs, durationMs, seekRequest } = state;
  const updateState = (update: Partial<typeof INITIAL_STATE>) =>
    setState((current) => ({ ...current, ...update }));
  const seekTo = (targetMs: number) =>
    updateState({ positionMs: targetMs, seekRequest: { positionMs: targetMs } });

  useEffect(
    () =>
      system.subscribeToLifecycle(() => setState((current) => ({ ...current, isPlaying: false }))),
    [system],
  );

  return {
    reset: () => setState(INITIAL_STATE),
    playerProps: {
      paused: !isPlaying,
      seekRequest,
      onProgress: (currentMs: number, totalMs: number) =>
        updateState({ positionMs: currentMs, durationMs: totalMs }),
      onEnd() {
        updateState({ isPlaying: false });
        seekTo(0);
      },
    },
    controlProps: {
      isPlaying,
      positionMs,
      durationMs,
      onToggle: () => updateState({ isPlaying: !isPlaying }),
      onSeek: (fraction: number) => seekTo(fraction * durationMs),
    },
  };
}
