import type { z } from 'zod';
import { hasFreeSpace } from '../../entities/message';
import type { AppContext } from '../../shared/context';
import { describeError, formatByteSize, UserFacingError } from '../../shared/lib';
import type { FileSystem, PickedFile, ProgressListener } from '../../shared/ports';
import { strings } from '../../shared/strings';
import {
  chunkSchema,
  FORMAT_VERSION,
  getChunkName,
  headerSchema,
  listFilePaths,
  MANIFEST_NAME,
  manifestSchema,
  scaleProgress,
  type BackupAttachment,
  type BackupNote,
  type Manifest,
} from './format';

/** Above any chunk that the app writes, and below what would exhaust the JavaScript heap. */
const MAX_JSON_BYTES = 128 * 1024 * 1024;

/** An extracted archive whose every note and file has been checked. */
export interface VerifiedArchive {
  directory: string;
  manifest: Manifest;
  forEachChunk(
    visitNotes: (notes: BackupNote[]) => Promise<void>,
    onProgress: ProgressListener,
  ): Promise<void>;
}

/** Turns a technical failure of `operation` into `message`. */
async function explainFailure<Result>(
  context: AppContext,
  message: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    context.logError(error);
    throw new UserFacingError(describeError(error, message));
  }
}

async function requireSpaceFor(files: FileSystem, sizeBytes: number): Promise<void> {
  if (!(await hasFreeSpace(files, sizeBytes))) {
    throw new UserFacingError(strings.backup.tooLarge(formatByteSize(sizeBytes)));
  }
}

async function readJson<Value>(
  files: FileSystem,
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const sizeBytes = await files.getSize(path);
  if (sizeBytes === null || sizeBytes > MAX_JSON_BYTES) {
    throw new Error(`${path} has size ${sizeBytes}, expected at most ${MAX_JSON_BYTES} bytes`);
  }
  return schema.parse(JSON.parse(await files.readText(path)));
}

async function extractPickedFile(
  context: AppContext,
  file: PickedFile,
  workDirectory: string,
  onProgress: ProgressListener,
): Promise<string> {
  const { files, archiver } = context;
  const archivePath = `${workDirectory}/backup.zip`;
  const directory = `${workDirectory}/content`;
  try {
    await requireSpaceFor(files, file.sizeBytes ?? 0);
    await files.copyFile(file.source, archivePath);
  } finally {
    await context.picker.releaseFile(file).catch(context.logError);
  }
  await explainFailure(context, strings.backup.unreadable, async () => {
    await requireSpaceFor(files, await archiver.getUncompressedSize(archivePath));
    await files.makeDirectory(directory);
    await archiver.extractArchive(archivePath, directory, onProgress);
  });
  await files.remove(archivePath);
  return directory;
}

/** A backup that was unpacked and zipped again has its contents one directory down. */
async function findBackupRoot(files: FileSystem, directory: string): Promise<string> {
  const children = (await files.listDirectory(directory)).map((name) => `${directory}/${name}`);
  for (const candidate of [directory, ...children]) {
    if ((await files.getSize(`${candidate}/${MANIFEST_NAME}`)) !== null) return candidate;
  }
  throw new UserFacingError(strings.backup.foreign);
}

async function readManifest(files: FileSystem, directory: string): Promise<Manifest> {
  const path = `${directory}/${MANIFEST_NAME}`;
  const header = await readJson(files, path, headerSchema.nullable().catch(null));
  if (!header) throw new UserFacingError(strings.backup.foreign);
  if (header.version > FORMAT_VERSION) throw new UserFacingError(strings.backup.newer);
  return readJson(files, path, manifestSchema);
}

async function verifyContents(
  files: FileSystem,
  archive: VerifiedArchive,
  onProgress: ProgressListener,
): Promise<void> {
  const { directory, manifest } = archive;
  const missingPaths = new Set(manifest.missingPaths);
  const chatIds = new Set(manifest.chats.map((chat) => chat.id));
  const seenKeys = new Set<string>();
  let noteCount = 0;

  function requireUnique(key: string) {
    if (seenKeys.has(key)) throw new Error(`Duplicate key ${key}`);
    seenKeys.add(key);
  }

  async function verifyFiles(attachments: BackupAttachment[]) {
    for (const attachment of attachments) {
      for (const path of listFilePaths(attachment)) {
        requireUnique(path);
        if (missingPaths.has(path)) continue;
        const sizeBytes = await files.getSize(`${directory}/${path}`);
        if (
          sizeBytes === null ||
          (path === attachment.path && sizeBytes !== attachment.sizeBytes)
        ) {
          throw new Error(`${path} has size ${sizeBytes}, expected ${attachment.sizeBytes}`);
        }
      }
    }
  }

  manifest.chats.forEach((chat) => requireUnique(chat.id));
  await verifyFiles(manifest.chats.flatMap((chat) => chat.draft.attachments));
  await archive.forEachChunk(async (notes) => {
    for (const note of notes) {
      requireUnique(note.id);
      if (!chatIds.has(note.chatId)) {
        throw new Error(`Note ${note.id} has unknown chatId ${note.chatId}`);
      }
      await verifyFiles(note.attachments);
    }
    noteCount += notes.length;
  }, onProgress);
  if (noteCount !== manifest.noteCount) {
    throw new Error(`Found ${noteCount} notes, expected ${manifest.noteCount}`);
  }
}

/** Rejects with a message that names the cause if the archive is foreign, damaged or newer. */
export async function openArchive(
  context: AppContext,
  file: PickedFile,
  workDirectory: string,
  onProgress: ProgressListener,
): Promise<VerifiedArchive> {
  const { files } = context;
  const extractedDirectory = await extractPickedFile(
    context,
    file,
    workDirectory,
    scaleProgress(onProgress, 0, 0.7),
  );
  return explainFailure(context, strings.backup.damaged, async () => {
    const directory = await findBackupRoot(files, extractedDirectory);
    const manifest = await readManifest(files, directory);
    const archive: VerifiedArchive = {
      directory,
      manifest,
      async forEachChunk(visitNotes, onChunkProgress) {
        for (let index = 0; index < manifest.chunkCount; index += 1) {
          await visitNotes(
            await readJson(files, `${directory}/${getChunkName(index)}`, chunkSchema),
          );
          onChunkProgress((index + 1) / manifest.chunkCount);
        }
      },
    };
    await verifyContents(files, archive, scaleProgress(onProgress, 0.7, 1));
    return archive;
  });
}
