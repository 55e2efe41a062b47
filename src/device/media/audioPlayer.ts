import { createSound } from 'react-native-nitro-sound';
import type { AudioPlayer } from '../../shared/ports';

const PROGRESS_INTERVAL_SECONDS = 0.1;

export function createAudioPlayer(): AudioPlayer {
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);

  return {
    async start(path, listener) {
      // Each call replaces the previous listener.
      sound.addPlayBackListener(({ currentPosition, duration }) =>
        listener.onProgress(currentPosition, duration),
      );
      sound.addPlaybackEndListener(() => listener.onEnd());
      await sound.startPlayer(path);
    },

    async pause() {
      await sound.pausePlayer();
    },

    async resume() {
      await sound.resumePlayer();
    },

    async seek(positionMs) {
      await sound.seekToPlayer(positionMs);
    },

    async stop() {
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      await sound.stopPlayer();
    },
  };
}
