import { Platform } from 'react-native';
import { request } from 'react-native-permissions';
import { getLatestSound } from '../../../test/fakes/nitroSound';
import { createAudioPlayer } from '../media/audioPlayer';
import { createAudioRecorder } from '../media/audioRecorder';

jest.mock('react-native-nitro-sound', () => jest.requireActual('../../../test/fakes/nitroSound'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

describe('recorder', () => {
  let recorder;
  let sound;
  beforeEach(() => {
    recorder = createAudioRecorder();
    sound = getLatestSound();
  });

  it.each([
    ['android', 'android.permission.RECORD_AUDIO'],
    ['ios', 'ios.permission.MICROPHONE'],
  ])('requests the microphone on %s', async (platform, permission) => {
    Platform.OS = platform;
    expect(await recorder.requestPermission()).toBe('granted');
    expect(request).toHaveBeenLastCalledWith(permission);
  });

  it.each(['denied', 'blocked', 'unavailable'])('reports status %s as denied', async (status) => {
    request.mockResolvedValueOnce(status);
    expect(await recorder.requestPermission()).toBe('denied');
  });

  it('records the mono preset to a plain path, with metering', async () => {
    await recorder.start('/cache/a b.m4a', jest.fn());
    expect(sound.startRecorder).toHaveBeenCalledWith(
      '/cache/a b.m4a',
      { AudioQuality: 'low' },
      true,
    );
  });

  it('sets the progress interval in seconds', () => {
    expect(sound.setSubscriptionDuration).toHaveBeenCalledWith(0.1);
  });

  it('reports the duration and the level', async () => {
    const onProgress = jest.fn();
    await recorder.start('/cache/a.m4a', onProgress);
    sound.emit('record', { currentPosition: 1200, currentMetering: -18 });
    expect(onProgress).toHaveBeenCalledWith({ durationMs: 1200, levelDb: -18 });
  });

  it('reports no progress after a failed stop', async () => {
    const onProgress = jest.fn();
    await recorder.start('/cache/a.m4a', onProgress);
    sound.stopRecorder.mockRejectedValue(new Error('stop failed.'));
    await expect(recorder.stop()).rejects.toThrow('stop failed.');
    sound.emit('record', { currentPosition: 100 });
    expect(onProgress).not.toHaveBeenCalled();
  });
});

describe('player', () => {
  let player;
  let sound;
  let listener;
  beforeEach(async () => {
    player = createAudioPlayer();
    sound = getLatestSound();
    listener = { onProgress: jest.fn(), onEnd: jest.fn() };
    await player.start('/files/a.m4a', listener);
  });

  it('reports the position and the duration', () => {
    sound.emit('playback', { currentPosition: 500, duration: 3000 });
    expect(listener.onProgress).toHaveBeenCalledWith(500, 3000);
  });

  it('reports the end', () => {
    sound.emit('end');
    expect(listener.onEnd).toHaveBeenCalledTimes(1);
  });

  it('seeks in milliseconds', async () => {
    await player.seek(1500);
    expect(sound.seekToPlayer).toHaveBeenCalledWith(1500);
  });

  it('reports nothing after stop', async () => {
    await player.stop();
    sound.emit('playback', { currentPosition: 500, duration: 3000 });
    sound.emit('end');
    expect(listener.onProgress).not.toHaveBeenCalled();
    expect(listener.onEnd).not.toHaveBeenCalled();
  });
});
