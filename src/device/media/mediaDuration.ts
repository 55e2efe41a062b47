import Sound from 'react-native-sound';
import { encodeFileUri } from '../uris';

/** Uses react-native-sound, because nitro-sound cannot load a file without playing it. */
export function readDurationMs(path: string): Promise<number> {
  return new Promise((resolve, reject) => {
    const sound = new Sound(encodeFileUri(path), '', (error: unknown) => {
      if (error) {
        reject(new Error(`Cannot decode the file at path ${path}: ${JSON.stringify(error)}`));
        return;
      }
      resolve(Math.round(sound.getDuration() * 1000));
      sound.release();
    });
  });
}
