import dayjs from 'dayjs';
import { findChat } from '../../entities/chat';
import {
  appendMessage,
  createAttachmentPath,
  getAbsolutePath,
  insertAttachments,
  locateMessages,
  writeAttachmentFiles,
  type Attachment,
} from '../../entities/message';
import type { AppContext } from '../../shared/context';
import { createId, createTaskQueue } from '../../shared/lib';
import { strings } from '../../shared/strings';

// A recording has no original to pick again, so it waits in an outbox until its note is committed.
// Its metadata is in its file name, because a rename still works when the disk is full.

const OUTBOX_DIRECTORY = 'voice-outbox';
const ENTRY_NAME_PATTERN = /^([\w-]+)\.([\w-]+)\.([\w-]*)\.(\d+)\.(\d+)\.\w+$/;

const enqueueTask = createTaskQueue();

export interface FinishedRecording {
  chatId: string;
  replyToId: string | null;
  durationMs: number;
  waveform: string;
}

export async function addToOutbox(
  { files, recorder }: AppContext,
  recordingPath: string,
  recording: FinishedRecording,
): Promise<void> {
  const { chatId, replyToId, durationMs, waveform } = recording;
  const fields = [
    createId(),
    chatId,
    replyToId ?? '',
    Math.round(durationMs),
    waveform,
    recorder.format.extension,
  ];
  const directory = getAbsolutePath(files, OUTBOX_DIRECTORY);
  await files.makeDirectory(directory);
  await files.moveFile(recordingPath, `${directory}/${fields.join('.')}`);
}

async function commitVoiceNote(
  context: AppContext,
  messageId: string,
  sourcePath: string,
  recording: FinishedRecording,
): Promise<void> {
  const { database, files, recorder, clock, changes } = context;
  const { chatId, replyToId, durationMs, waveform } = recording;
  const createdAt = clock.now();
  const fileName = `${strings.voice.title} ${dayjs(createdAt).format('YYYY-MM-DD HH.mm')}.${recorder.format.extension}`;
  const path = createAttachmentPath(fileName);

  await writeAttachmentFiles(context, [path], async () => {
    await files.copyFile(sourcePath, getAbsolutePath(files, path));
    const sizeBytes = await files.getSize(getAbsolutePath(files, path));
    const expectedBytes = await files.getSize(sourcePath);
    if (sizeBytes === null || sizeBytes !== expectedBytes) {
      throw new Error(`Copied ${sizeBytes} bytes of the recording, expected ${expectedBytes}`);
    }
    const attachment: Attachment = {
      id: createId(),
      kind: 'audio',
      path,
      thumbnailPath: null,
      fileName,
      mimeType: recorder.format.mimeType,
      sizeBytes,
      durationMs,
      width: null,
      height: null,
      waveform,
    };
    await database.write(async (sql) => {
      await appendMessage(sql, {
        id: messageId,
        chatId,
        replyToId,
        createdAt,
        body: '',
        items: [],
        attachments: [attachment],
      });
      await insertAttachments(sql, [{ ...attachment, messageId }]);
    });
  });
  changes.publish({ type: 'note-added', chatId });
}

async function sendOutboxEntry(context: AppContext, entryName: string): Promise<void> {
  const match = ENTRY_NAME_PATTERN.exec(entryName);
  if (!match) return;
  const [, messageId = '', chatId = '', replyToId, durationMs, waveform = ''] = match;
  const entryPath = getAbsolutePath(context.files, `${OUTBOX_DIRECTORY}/${entryName}`);

  // The note exists already if the app was killed between the commit and the removal below.
  const needsNote = await context.database.read(
    async (sql) =>
      (await findChat(sql, chatId)) !== null &&
      (await locateMessages(sql, [messageId])).length === 0,
  );
  if (needsNote) {
    await commitVoiceNote(context, messageId, entryPath, {
      chatId,
      replyToId: replyToId || null,
      durationMs: Number(durationMs),
      waveform,
    });
  }
  await context.files.remove(entryPath);
}

/** Turns each waiting recording into a note. One that fails stays for the next call. */
export function flushVoiceOutbox(context: AppContext): Promise<void> {
  return enqueueTask(async () => {
    const entryNames = await context.files.listDirectory(
      getAbsolutePath(context.files, OUTBOX_DIRECTORY),
    );
    for (const entryName of entryNames) await sendOutboxEntry(context, entryName);
  });
}
