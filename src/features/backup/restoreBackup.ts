import { insertChat, listChats } from '../../entities/chat';
import {
  createAttachmentPath,
  deleteIfUnreferenced,
  getAbsolutePath,
  insertAttachments,
  insertMessages,
  replaceMessage,
  writeAttachmentFiles,
  writeDraft,
  type Attachment,
} from '../../entities/message';
import { upsertReminder } from '../../entities/reminder';
import type { AppContext } from '../../shared/context';
import type { SqlExecutor } from '../../shared/db';
import { createId } from '../../shared/lib';
import type { PickedFile, ProgressListener } from '../../shared/ports';
import {
  listFilePaths,
  runInTemporaryDirectory,
  scaleProgress,
  type BackupAttachment,
  type Manifest,
} from './format';
import { filterMissingNotes, prepareMissingNotes, type PreparedNote } from './mergeNotes';
import { openArchive, type VerifiedArchive } from './readArchive';

export interface RestoreReport {
  chatCount: number;
  noteCount: number;
  fileCount: number;
  upcomingReminderCount: number;
}

/** From a path in the archive to a new one in storage, so that no existing file is overwritten. */
type PathMap = Map<string, string>;

async function filterMissingChats(sql: SqlExecutor, manifest: Manifest) {
  const existingIds = new Set((await listChats(sql)).map((chat) => chat.id));
  return manifest.chats.filter((chat) => !existingIds.has(chat.id));
}

async function mapMissingFiles(
  sql: SqlExecutor,
  archive: VerifiedArchive,
  onProgress: ProgressListener,
): Promise<PathMap> {
  const pathMap: PathMap = new Map();
  const addFiles = ({ attachments }: { attachments: BackupAttachment[] }) =>
    attachments
      .flatMap(listFilePaths)
      .forEach((path) => pathMap.set(path, createAttachmentPath(path)));

  (await filterMissingChats(sql, archive.manifest)).forEach((chat) => addFiles(chat.draft));
  await archive.forEachChunk(
    async (notes) => (await filterMissingNotes(sql, notes)).forEach(addFiles),
    onProgress,
  );
  return pathMap;
}

function relocateAttachment(attachment: BackupAttachment, pathMap: PathMap): Attachment {
  const path = pathMap.get(attachment.path);
  if (!path) throw new Error(`No storage path was reserved for ${attachment.path}`);
  return {
    ...attachment,
    id: createId(),
    path,
    thumbnailPath: pathMap.get(attachment.thumbnailPath ?? '') ?? null,
  };
}

async function insertNotes(
  sql: SqlExecutor,
  notes: PreparedNote[],
  pathMap: PathMap,
  now: number,
): Promise<void> {
  const messages = notes.map((note) => ({
    ...note,
    attachments: note.attachments.map((attachment) => relocateAttachment(attachment, pathMap)),
  }));
  await insertMessages(
    sql,
    messages.filter((message) => !message.hasTombstone),
  );
  for (const message of messages.filter(({ hasTombstone }) => hasTombstone)) {
    await replaceMessage(sql, message);
  }
  await insertAttachments(
    sql,
    messages.flatMap(({ id, attachments }) =>
      attachments.map((attachment) => ({ ...attachment, messageId: id })),
    ),
  );
  for (const { id, reminder, deleted } of notes) {
    if (!reminder || deleted) continue;
    await upsertReminder(sql, {
      messageId: id,
      fireAt: reminder.fireAt,
      state: reminder.fireAt > now ? reminder.state : 'fired',
    });
  }
}

async function insertMissingRows(
  sql: SqlExecutor,
  archive: VerifiedArchive,
  pathMap: PathMap,
  now: number,
  onProgress: ProgressListener,
): Promise<RestoreReport> {
  const report = { chatCount: 0, noteCount: 0, fileCount: 0, upcomingReminderCount: 0 };
  for (const { draft, ...chat } of await filterMissingChats(sql, archive.manifest)) {
    await insertChat(sql, chat);
    await writeDraft(sql, chat.id, { ...draft, edit: null });
    await insertAttachments(
      sql,
      draft.attachments.map((attachment) => ({
        ...relocateAttachment(attachment, pathMap),
        draftChatId: chat.id,
      })),
    );
    report.chatCount += 1;
    report.fileCount += draft.attachments.length;
  }

  const tombstoneIds: string[] = [];
  await archive.forEachChunk(async (chunk) => {
    const notes = await prepareMissingNotes(sql, chunk);
    await insertNotes(sql, notes, pathMap, now);
    for (const note of notes) {
      if (note.deleted) tombstoneIds.push(note.id);
      else report.noteCount += 1;
      report.fileCount += note.attachments.length;
      if (note.reminder && note.reminder.fireAt > now) report.upcomingReminderCount += 1;
    }
  }, onProgress);
  for (const id of tombstoneIds) await deleteIfUnreferenced(sql, id);
  return report;
}

/** Adds what is missing, by id, in one transaction. Never overwrites or deletes. */
export function restoreBackup(
  context: AppContext,
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<RestoreReport> {
  const { database, files, clock, changes } = context;
  return runInTemporaryDirectory(context, async (workDirectory) => {
    const archive = await openArchive(
      context,
      file,
      workDirectory,
      scaleProgress(onProgress, 0, 0.35),
    );
    const pathMap = await database.read((sql) =>
      mapMissingFiles(sql, archive, scaleProgress(onProgress, 0.35, 0.45)),
    );
    const missingPaths = new Set(archive.manifest.missingPaths);

    const report = await writeAttachmentFiles(context, [...pathMap.values()], async () => {
      for (const [archivedPath, storedPath] of pathMap) {
        if (missingPaths.has(archivedPath)) continue;
        await files.moveFile(
          `${archive.directory}/${archivedPath}`,
          getAbsolutePath(files, storedPath),
        );
      }
      return database.write((sql) =>
        insertMissingRows(sql, archive, pathMap, clock.now(), scaleProgress(onProgress, 0.45, 1)),
      );
    });
    changes.publish({ type: 'backup-restored' });
    return report;
  });
}
