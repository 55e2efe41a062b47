import { BEST_SPEED, getUncompressedSize, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { ProgressListener, ZipArchiver } from '../../shared/ports';

/** Events are global and do not name their archive on iOS, so operations must not overlap. */
async function runWithProgress(
  operation: () => Promise<unknown>,
  onProgress: ProgressListener,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export const zipArchiver: ZipArchiver = {
  // Most of an archive is media, which a higher level does not compress further.
  createArchive: (directory, archivePath, onProgress) =>
    runWithProgress(() => zip(directory, archivePath, BEST_SPEED), onProgress),
  extractArchive: (archivePath, directory, onProgress) =>
    runWithProgress(() => unzip(archivePath, directory), onProgress),
  getUncompressedSize,
};
