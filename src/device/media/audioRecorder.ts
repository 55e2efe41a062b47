import { Platform } from 'react-native';
import { createSound, type AudioSet } from 'react-native-nitro-sound';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { AudioRecorder } from '../../shared/ports';

const PROGRESS_INTERVAL_SECONDS = 0.1;
const SILENCE_DB = -160;
const IS_METERING_ENABLED = true;
/** AAC, mono, 22.05 kHz, 64 kbit/s: about 14 MB for 30 minutes. */
const ENCODER_SETTINGS: AudioSet = { AudioQuality: 'low' };

export function createAudioRecorder(): AudioRecorder {
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);

  return {
    format: { extension: 'm4a', mimeType: 'audio/mp4' },

    async requestPermission() {
      const status = await request(
        Platform.OS === 'android' ? PERMISSIONS.ANDROID.RECORD_AUDIO : PERMISSIONS.IOS.MICROPHONE,
      );
      return status === RESULTS.GRANTED ? 'granted' : 'denied';
    },

    async start(path, onProgress) {
      await sound.startRecorder(path, ENCODER_SETTINGS, IS_METERING_ENABLED);
      // Added after the start, because a failed stop leaves Android's previous timer running.
      sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
        onProgress({ durationMs: currentPosition, levelDb: currentMetering ?? SILENCE_DB }),
      );
    },

    async stop() {
      sound.removeRecordBackListener();
      await sound.stopRecorder();
    },
  };
}
