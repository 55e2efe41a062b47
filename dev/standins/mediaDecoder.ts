import type { MediaDecoder } from '../../src/shared/ports';
import { readBlob, writeBlob } from './fileSystem';

export async function decodeVideo(
  blob: Blob,
): Promise<{ firstFrame: ImageBitmap; durationMs: number | null }> {
  const video = document.createElement('video');
  video.muted = true;
  video.src = URL.createObjectURL(blob);
  video.currentTime = 0.001;
  try {
    await new Promise((resolve, reject) => {
      video.onseeked = resolve;
      video.onerror = () => reject(new Error(`Cannot decode video: ${video.error?.message}`));
    });
    const durationMs = Number.isFinite(video.duration) ? video.duration * 1000 : null;
    return { firstFrame: await createImageBitmap(video), durationMs };
  } finally {
    URL.revokeObjectURL(video.src);
  }
}

export const mediaDecoder: MediaDecoder = {
  async createThumbnail({ kind, sourcePath, targetPath, maxEdgePixels }) {
    const blob = await readBlob(sourcePath);
    const bitmap =
      kind === 'image' ? await createImageBitmap(blob) : (await decodeVideo(blob)).firstFrame;
    const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.ceil(bitmap.width * scale),
      Math.ceil(bitmap.height * scale),
    );
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    bitmap.close();
    await writeBlob(targetPath, await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 }));
    return { width: canvas.width, height: canvas.height };
  },
  async readAudioDurationMs(path) {
    const bytes = await (await readBlob(path)).arrayBuffer();
    return (await new OfflineAudioContext(1, 1, 8000).decodeAudioData(bytes)).duration * 1000;
  },
};
