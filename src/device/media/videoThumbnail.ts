import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import type { Dimensions, ThumbnailRequest } from '../../shared/ports';
import { fileSystem } from '../storage/fileSystem';
import { decodeFileUri, encodeFileUri } from '../uris';
import { createImageThumbnail } from './imageThumbnail';
import { readDurationMs } from './mediaDuration';

export async function createVideoThumbnail(request: ThumbnailRequest): Promise<Dimensions> {
  const { sourcePath, maxEdgePixels } = request;
  if (Platform.OS === 'android') {
    // Rejects an unreadable container, on which `createThumbnail` would crash the process.
    await readDurationMs(sourcePath);
  }
  const frame = await createThumbnail({
    // Android treats a plain path as a remote address; iOS treats a file URI as a path.
    url: Platform.OS === 'android' ? encodeFileUri(sourcePath) : sourcePath,
    maxWidth: maxEdgePixels,
    maxHeight: maxEdgePixels,
  });

  const framePath = decodeFileUri(frame.path);
  try {
    // iOS ignores `maxWidth` and `maxHeight` for local files.
    return await createImageThumbnail({ ...request, sourcePath: framePath });
  } finally {
    await fileSystem.remove(framePath);
  }
}
