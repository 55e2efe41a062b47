import dayjs from 'dayjs';
import { listChats } from '../../entities/chat';
import {
  countMessages,
  getAbsolutePath,
  getAttachmentBytes,
  listDraftAttachments,
  listMessagesAfter,
  readDraft,
  requireFreeSpace,
  type Attachment,
} from '../../entities/message';
import type { AppContext } from '../../shared/context';
import type { SqlExecutor } from '../../shared/db';
import type { FileSystem, ProgressListener } from '../../shared/ports';
import {
  chunkSchema,
  FORMAT_NAME,
  FORMAT_VERSION,
  getChunkName,
  listFilePaths,
  MANIFEST_NAME,
  manifestSchema,
  NOTES_PER_CHUNK,
  runInTemporaryDirectory,
  scaleProgress,
} from './format';

export interface ExportReport {
  chatCount: number;
  noteCount: number;
  missingFileCount: number;
}

/** Resolves to the paths that are missing or no longer have their recorded size. */
async function copyAttachments(
  files: FileSystem,
  attachments: Attachment[],
  directory: string,
): Promise<string[]> {
  const missingPaths: string[] = [];
  for (const attachment of attachments) {
    for (const path of listFilePaths(attachment)) {
      const sizeBytes = await files.getSize(getAbsolutePath(files, path));
      const isIntact =
        path === attachment.path ? sizeBytes === attachment.sizeBytes : sizeBytes !== null;
      if (isIntact) await files.copyFile(getAbsolutePath(files, path), `${directory}/${path}`);
      else missingPaths.push(path);
    }
  }
  return missingPaths;
}

async function listChatsWithDrafts(sql: SqlExecutor) {
  const chats = [];
  for (const chat of await listChats(sql)) {
    const attachments = await listDraftAttachments(sql, chat.id);
    chats.push({ ...chat, draft: { ...(await readDraft(sql, chat.id)), attachments } });
  }
  return chats;
}

/** Holds one chunk of notes in memory at a time. */
async function writeContents(
  { files, clock }: AppContext,
  sql: SqlExecutor,
  directory: string,
  onProgress: ProgressListener,
): Promise<ExportReport> {
  await files.makeDirectory(`${directory}/attachments`);
  const chats = await listChatsWithDrafts(sql);
  const missingPaths = await copyAttachments(
    files,
    chats.flatMap((chat) => chat.draft.attachments),
    directory,
  );

  const noteCount = await countMessages(sql);
  const chunkCount = Math.ceil(noteCount / NOTES_PER_CHUNK);
  let liveNoteCount = 0;
  let lastSortKey = -1;
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
    const notes = await listMessagesAfter(sql, lastSortKey, NOTES_PER_CHUNK);
    // Parsing drops derived fields, and proves that a restore will accept the chunk.
    await files.writeText(
      `${directory}/${getChunkName(chunkIndex)}`,
      JSON.stringify(chunkSchema.parse(notes)),
    );
    missingPaths.push(
      ...(await copyAttachments(
        files,
        notes.flatMap((note) => note.attachments),
        directory,
      )),
    );
    liveNoteCount += notes.filter((note) => !note.deleted).length;
    lastSortKey = notes.at(-1)?.sortKey ?? lastSortKey;
    onProgress((chunkIndex + 1) / chunkCount);
  }

  const manifest = manifestSchema.parse({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt: clock.now(),
    chunkCount,
    noteCount,
    missingPaths,
    chats,
  });
  await files.writeText(`${directory}/${MANIFEST_NAME}`, JSON.stringify(manifest));
  return {
    chatCount: chats.length,
    noteCount: liveNoteCount,
    missingFileCount: missingPaths.length,
  };
}

/** Resolves to null when the owner cancels the save dialog. */
export async function exportBackup(
  context: AppContext,
  onProgress: ProgressListener,
): Promise<ExportReport | null> {
  const { database, files, archiver, picker, clock } = context;
  // The staged copies and the archive exist at the same time.
  await requireFreeSpace(files, 2 * (await database.read(getAttachmentBytes)));

  return runInTemporaryDirectory(context, async (directory) => {
    const contentDirectory = `${directory}/content`;
    const archivePath = `${directory}/jotback-${dayjs(clock.now()).format('YYYY-MM-DD-HHmm')}.zip`;
    // One read blocks all writes, so the backup is a consistent snapshot.
    const report = await database.read((sql) =>
      writeContents(context, sql, contentDirectory, scaleProgress(onProgress, 0, 0.6)),
    );
    await archiver.createArchive(contentDirectory, archivePath, scaleProgress(onProgress, 0.6, 1));
    await files.remove(contentDirectory);
    return (await picker.saveFile(archivePath, 'application/zip')) === 'saved' ? report : null;
  });
}
