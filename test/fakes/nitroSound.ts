// A fake react-native-nitro-sound. An instance has one listener per event, and reports positions
// in milliseconds.
export const createSound = jest.fn(() => {
  const listeners = new Map();
  return {
    emit: (name: 'record' | 'playback' | 'end', event?) => listeners.get(name)?.(event),
    addRecordBackListener: (listener) => listeners.set('record', listener),
    removeRecordBackListener: () => listeners.delete('record'),
    addPlayBackListener: (listener) => listeners.set('playback', listener),
    removePlayBackListener: () => listeners.delete('playback'),
    addPlaybackEndListener: (listener) => listeners.set('end', listener),
    removePlaybackEndListener: () => listeners.delete('end'),
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn(async (path) => `file://${path}`),
    stopRecorder: jest.fn(async () => 'recorder already stopped'),
    startPlayer: jest.fn(async (path) => path),
    stopPlayer: jest.fn(async () => 'Player stopped'),
    seekToPlayer: jest.fn(async (positionMs) => `Seeked to ${positionMs}ms`),
  };
});

export function getLatestSound() {
  return createSound.mock.results.at(-1).value;
}
