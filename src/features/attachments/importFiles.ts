import {
  createAttachmentPath,
  deleteDraftAttachment,
  getAbsolutePath,
  insertAttachments,
  isVisualMedia,
  requireFreeSpace,
  sweepUnownedFiles,
  writeAttachmentFiles,
  type Attachment,
  type AttachmentKind,
} from '../../entities/message';
import type { AppContext } from '../../shared/context';
import { createId, describeError, UserFacingError } from '../../shared/lib';
import type { PickedFile, ProgressListener } from '../../shared/ports';
import { strings } from '../../shared/strings';

const MAX_FILE_BYTES = 500 * 1024 * 1024;
const THUMBNAIL_EDGE_PIXELS = 800;
const PROGRESS_INTERVAL_MS = 200;

export interface ImportProgress {
  fileIndex: number;
  fileCount: number;
  fileFraction: number;
}

function getAttachmentKind(mimeType: string): AttachmentKind {
  // Other image types, such as SVG and TIFF, cannot be displayed on both platforms.
  if (/^image\/(jpeg|png|gif|webp|heic|heif|avif|bmp)$/i.test(mimeType)) return 'image';
  if (/^video\//i.test(mimeType)) return 'video';
  return /^audio\//i.test(mimeType) ? 'audio' : 'file';
}

function requireSizeWithinLimit(fileName: string, sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) throw new UserFacingError(strings.attachments.tooLarge(fileName));
}

/** Resolves to the size of the copy. */
async function copyPickedFile(
  { files, logError }: AppContext,
  file: PickedFile,
  targetPath: string,
  onProgress: ProgressListener,
): Promise<number> {
  const expectedBytes = file.sizeBytes ?? 0;
  let isCopying = true;
  const reportProgress = async () => {
    const copiedBytes = (await files.getSize(targetPath)) ?? 0;
    if (isCopying && expectedBytes > 0) onProgress(Math.min(copiedBytes / expectedBytes, 1));
  };
  const timer = setInterval(() => void reportProgress().catch(logError), PROGRESS_INTERVAL_MS);
  try {
    await files.copyFile(file.source, targetPath);
    const sizeBytes = await files.getSize(targetPath);
    if (sizeBytes === null || sizeBytes < expectedBytes) {
      throw new Error(`Copied ${sizeBytes} bytes, expected ${expectedBytes}`);
    }
    return sizeBytes;
  } catch (error) {
    // Android reports no cause for a failed copy, so check whether it filled the disk.
    await requireFreeSpace(files, 0);
    throw error;
  } finally {
    isCopying = false;
    clearInterval(timer);
  }
}

/** Media that cannot be decoded is still kept, without a thumbnail or a length. */
async function addMediaMetadata(
  { files, mediaDecoder, logError }: AppContext,
  attachment: Attachment,
  thumbnailPath: string,
): Promise<Attachment> {
  const { kind } = attachment;
  if (kind === 'file') return attachment;
  const sourcePath = getAbsolutePath(files, attachment.path);
  try {
    if (kind === 'audio') {
      return { ...attachment, durationMs: await mediaDecoder.readAudioDurationMs(sourcePath) };
    }
    const targetPath = getAbsolutePath(files, thumbnailPath);
    // The thumbnail is upright, whereas a picker's dimensions can ignore EXIF rotation.
    const { width, height } = await mediaDecoder.createThumbnail({
      kind,
      sourcePath,
      targetPath,
      maxEdgePixels: THUMBNAIL_EDGE_PIXELS,
    });
    return { ...attachment, thumbnailPath, width, height };
  } catch (error) {
    logError(error);
    return attachment;
  }
}

async function importFile(
  context: AppContext,
  chatId: string,
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<void> {
  const { database, files, changes } = context;
  const { fileName, mimeType, durationMs, width, height } = file;
  requireSizeWithinLimit(fileName, file.sizeBytes ?? 0);
  await requireFreeSpace(files, file.sizeBytes ?? 0);

  const kind = getAttachmentKind(mimeType);
  const path = createAttachmentPath(fileName);
  const thumbnailPath = createAttachmentPath('thumbnail.jpg');
  const reservedPaths = isVisualMedia({ kind }) ? [path, thumbnailPath] : [path];
  await writeAttachmentFiles(context, reservedPaths, async () => {
    const sizeBytes = await copyPickedFile(context, file, getAbsolutePath(files, path), onProgress);
    requireSizeWithinLimit(fileName, sizeBytes);
    const copied: Attachment = {
      id: createId(),
      kind,
      path,
      thumbnailPath: null,
      fileName,
      mimeType,
      sizeBytes,
      durationMs,
      width,
      height,
      waveform: null,
    };
    const attachment = await addMediaMetadata(context, copied, thumbnailPath);
    await database.write((sql) => insertAttachments(sql, [{ ...attachment, draftChatId: chatId }]));
  });
  changes.publish({ type: 'tray-changed', chatId });
}

/**
 * Copies picked files into the chat's tray. A refused file does not stop the others.
 * `rescueFile` runs for a refused file before the picker's copy of it is removed.
 */
export async function addFilesToTray(
  context: AppContext,
  chatId: string,
  pickedFiles: PickedFile[],
  onProgress: (progress: ImportProgress) => void,
  rescueFile?: (file: PickedFile, failureMessage: string) => Promise<unknown>,
): Promise<void> {
  const failureMessages: string[] = [];
  for (const [fileIndex, file] of pickedFiles.entries()) {
    const reportFraction = (fileFraction: number) =>
      onProgress({ fileIndex, fileCount: pickedFiles.length, fileFraction });
    try {
      reportFraction(0);
      await importFile(context, chatId, file, reportFraction);
    } catch (error) {
      context.logError(error);
      const message = describeError(error, strings.attachments.copyFailed(file.fileName));
      failureMessages.push(message);
      await rescueFile?.(file, message).catch(context.logError);
    }
    await context.picker.releaseFile(file).catch(context.logError);
  }

  const [firstMessage, ...otherMessages] = failureMessages;
  if (firstMessage === undefined) return;
  const suffix =
    otherMessages.length > 0 ? ` ${strings.attachments.otherFailures(otherMessages.length)}` : '';
  throw new UserFacingError(firstMessage + suffix);
}

export async function removeFromTray(
  context: AppContext,
  chatId: string,
  attachmentId: string,
): Promise<void> {
  await context.database.write((sql) => deleteDraftAttachment(sql, attachmentId));
  context.changes.publish({ type: 'tray-changed', chatId });
  await sweepUnownedFiles(context);
}
