import { findMessage, findSearchHits, readMessageWindow } from '../../src/entities/message';
import { addFilesToTray } from '../../src/features/attachments/importFiles';
import { addChat } from '../../src/features/chats/chatCommands';
import { sendNote } from '../../src/features/notes';
import { CHAT_COLORS } from '../../src/shared/colors';
import { createChangeBus } from '../../src/shared/context';
import { openDatabase } from '../../src/shared/db';
import { createId } from '../../src/shared/lib';
import { createTestServices } from './testServices';

/** Pass an earlier context as `services` to restart the app on the same phone. */
export async function createTestContext(services = createTestServices()) {
  const loggedErrors = [];
  return {
    ...services,
    database: await openDatabase(services.databaseFile, services.keyValueStore),
    changes: createChangeBus(),
    logError: (error) => void loggedErrors.push(error),
    loggedErrors,
  };
}

export function createChat(context, name = 'Work') {
  return addChat(context, { name, emoji: '💼', color: CHAT_COLORS.blue });
}

export async function createPickedFile(context, fileName, bytes = `bytes of ${fileName}`) {
  const source = `/picker/${createId()}`;
  const mimeTypes = { jpg: 'image/jpeg', mp4: 'video/mp4', mp3: 'audio/mpeg' };
  await context.files.createFile(source, bytes);
  return {
    source,
    fileName,
    mimeType: mimeTypes[fileName.split('.').at(-1)] ?? 'application/octet-stream',
    sizeBytes: await context.files.getSize(source),
    durationMs: null,
    width: null,
    height: null,
  };
}

export async function attachFiles(context, chatId, fileNames) {
  const pickedFiles = [];
  for (const fileName of fileNames) pickedFiles.push(await createPickedFile(context, fileName));
  await addFilesToTray(context, chatId, pickedFiles, () => {});
}

export async function sendWithFiles(context, chatId, source, fileNames) {
  await attachFiles(context, chatId, fileNames);
  return sendNote(context, chatId, source);
}

export function readNote(context, messageId) {
  return context.database.read((sql) => findMessage(sql, messageId));
}

/** Oldest first. */
export async function listNotes(context, chatId) {
  const range = { pivotKey: 0, olderCount: 0, newerCount: 100_000 };
  return (
    await context.database.read((sql) => readMessageWindow(sql, chatId, range))
  ).messages.reverse();
}

export function searchNotes(context, query, chatId = null) {
  return context.database.read((sql) => findSearchHits(sql, query, chatId));
}

export function selectRows(context, statement) {
  return context.database.read((sql) => sql.selectAll(statement));
}

export function listStoredPaths({ files }) {
  return files
    .listFiles(`${files.dataDirectory}/attachments`)
    .map((path) => path.slice(files.dataDirectory.length + 1));
}

export async function listOwnedPaths(context) {
  const rows = await selectRows(context, 'SELECT path, thumbnail_path FROM attachments');
  return rows.flatMap(Object.values).filter(Boolean).sort();
}
