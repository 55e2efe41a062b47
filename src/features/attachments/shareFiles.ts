import {
  getAbsolutePath,
  getShareDirectory,
  requireFreeSpace,
  type Attachment,
} from '../../entities/message';
import type { AppContext } from '../../shared/context';
import { createId, getExtension, UserFacingError } from '../../shared/lib';
import type { FileSystem, SharedFile } from '../../shared/ports';
import { strings } from '../../shared/strings';

const MAX_NAME_BYTES = 255;
const MAX_BYTES_PER_CODE_POINT = 4;

export type ShareOutcome = 'everything' | 'first-file';

/** Makes a display name usable as a single path segment. */
function sanitizeFileName(fileName: string): string {
  const name = fileName.replace(/[/\\\p{Cc}]/gu, '_').replace(/^\.*$/, '_');
  const extension = getExtension(name);
  let stem = '';
  let byteCount = extension.length;
  for (const character of name.slice(0, name.length - extension.length)) {
    byteCount += character <= '~' ? 1 : MAX_BYTES_PER_CODE_POINT;
    if (byteCount > MAX_NAME_BYTES) break;
    stem += character;
  }
  return stem + extension;
}

/** Each copy gets its own directory, so two files can have the same name. */
async function stageFile(files: FileSystem, attachment: Attachment): Promise<SharedFile> {
  const sourcePath = getAbsolutePath(files, attachment.path);
  if ((await files.getSize(sourcePath)) === null) {
    throw new UserFacingError(strings.attachments.missing);
  }
  await requireFreeSpace(files, attachment.sizeBytes);

  const directory = `${getShareDirectory(files)}/${createId()}`;
  const path = `${directory}/${sanitizeFileName(attachment.fileName)}`;
  await files.makeDirectory(directory);
  await files.copyFile(sourcePath, path);
  return { path, mimeType: attachment.mimeType };
}

/**
 * Copies attachments to the cache under their own names. The receiving app reads them after the
 * sheet has closed, so they stay until the next share, deletion or start.
 */
export async function stageFiles(
  { files }: AppContext,
  attachments: Attachment[],
): Promise<SharedFile[]> {
  await files.remove(getShareDirectory(files));
  const stagedFiles: SharedFile[] = [];
  for (const attachment of attachments) stagedFiles.push(await stageFile(files, attachment));
  return stagedFiles;
}

export async function shareFirstFile(
  { system, shareSheet }: AppContext,
  text: string,
  stagedFiles: SharedFile[],
): Promise<ShareOutcome> {
  if (text) system.copyText(text);
  await shareSheet.share('', stagedFiles.slice(0, 1));
  return 'first-file';
}

export async function shareAllFiles(
  context: AppContext,
  text: string,
  stagedFiles: SharedFile[],
): Promise<ShareOutcome> {
  try {
    await context.shareSheet.share(text, stagedFiles);
    return 'everything';
  } catch (error) {
    if (stagedFiles.length < 2) throw error;
    context.logError(error);
    return shareFirstFile(context, text, stagedFiles);
  }
}
