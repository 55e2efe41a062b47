import { listChats } from '../../src/entities/chat';
import {
  getAbsolutePath,
  listDraftAttachments,
  readDraft,
  writeDraft,
} from '../../src/entities/message';
import { exportBackup } from '../../src/features/backup/exportBackup';
import { restoreBackup } from '../../src/features/backup/restoreBackup';
import { deleteNote, editNote, sendNote, setNotePinned } from '../../src/features/notes';
import { createPreviewQuery } from '../../src/features/previews';
import { reconcileReminders } from '../../src/features/reminders/reconcile';
import { removeReminder, setReminder } from '../../src/features/reminders/reminderCommands';
import { addToOutbox, flushVoiceOutbox } from '../../src/features/voice/outbox';
import { attachFiles, createChat, createPickedFile, listNotes, sendWithFiles } from './testContext';
import { SAVED_FILE_PATH } from './testServices';

export async function exportToBytes(context) {
  await exportBackup(context, () => {});
  return context.files.readBytes(SAVED_FILE_PATH);
}

export async function restoreFromBytes(context, bytes) {
  return restoreBackup(context, await createPickedFile(context, 'backup.zip', bytes), () => {});
}

export async function addEveryKindOfContent(context) {
  const work = await createChat(context, 'Work');
  const home = await createChat(context, 'Дом 家');
  await createChat(context, 'Empty');

  const pinned = await sendNote(context, work, '**Bold**, *italic*, ~~struck~~, `mono`\n- bullet');
  await setNotePinned(context, pinned, true);
  const reply = await sendNote(context, work, 'A reply', pinned);
  await editNote(context, reply, 'An edited reply about the Café');
  const deleted = await sendNote(context, work, 'Deleted parent');
  await sendNote(context, work, 'Reply to a deleted note', deleted);
  await deleteNote(context, deleted);

  const link = await sendNote(context, work, 'https://example.org/tea');
  const pageFetcher = { fetchPage: async (url) => ({ url, html: '<title>Tea</title>' }) };
  await createPreviewQuery({ ...context, pageFetcher }, 'https://example.org/tea').queryFn();

  const checklist = await sendNote(context, home, 'Before\n[x] eggs\nBetween\n[ ] 茶叶\nAfter');
  await sendWithFiles(context, home, 'Files', [
    'photo.jpg',
    'clip.mp4',
    'song.mp3',
    'Счёт #2 100%.pdf',
  ]);
  await context.files.createFile('/recorder/take.m4a', 'voice bytes');
  await addToOutbox(context, '/recorder/take.m4a', {
    chatId: home,
    replyToId: null,
    durationMs: 3000,
    waveform: '0459',
  });
  await flushVoiceOutbox(context);

  await setReminder(context, pinned, context.clock.now() + 60_000);
  await setReminder(context, link, context.clock.now() + 60_000);
  await removeReminder(context, link);
  await setReminder(context, checklist, Date.parse('2040-01-01T09:00:00Z'));
  context.clock.advance(120_000);
  await reconcileReminders(context);

  await attachFiles(context, home, ['unsent.jpg']);
  await context.database.write((sql) =>
    writeDraft(sql, home, { text: 'Unsent', replyToId: checklist, edit: null }),
  );
}

/** Everything that the owner can see, with file contents in the position of generated names. */
export async function snapshotContent(context) {
  const readFile = (path) =>
    path && context.files.readBytes(getAbsolutePath(context.files, path)).toString();
  const describeAttachment = (attachment) => ({
    ...attachment,
    id: undefined,
    path: readFile(attachment.path),
    thumbnailPath: readFile(attachment.thumbnailPath),
  });

  const snapshot = [];
  for (const chat of await context.database.read(listChats)) {
    const notes = await listNotes(context, chat.id);
    snapshot.push({
      chat,
      draft: await context.database.read((sql) => readDraft(sql, chat.id)),
      tray: (await context.database.read((sql) => listDraftAttachments(sql, chat.id))).map(
        describeAttachment,
      ),
      notes: notes.map((note) => ({
        ...note,
        attachments: note.attachments.map(describeAttachment),
      })),
    });
  }
  return snapshot;
}
