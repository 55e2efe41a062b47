import type { MediaDecoder } from '../../shared/ports';
import { createImageThumbnail } from './imageThumbnail';
import { readDurationMs } from './mediaDuration';
import { createVideoThumbnail } from './videoThumbnail';

export const mediaDecoder: MediaDecoder = {
  createThumbnail: (request) =>
    request.kind === 'image' ? createImageThumbnail(request) : createVideoThumbnail(request),
  readAudioDurationMs: readDurationMs,
};
