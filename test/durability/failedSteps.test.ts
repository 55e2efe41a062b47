import { sweepUnownedFiles } from '../../src/entities/message';
import { removeChat } from '../../src/features/chats/chatCommands';
import { deleteNote, deleteNoteAttachment, sendNote } from '../../src/features/notes';
import { addToOutbox, flushVoiceOutbox } from '../../src/features/voice/outbox';
import { exportToBytes, restoreFromBytes, snapshotContent } from '../support/backups';
import {
  attachFiles,
  createChat,
  createTestContext,
  listNotes,
  listOwnedPaths,
  listStoredPaths,
  readNote,
  sendWithFiles,
} from '../support/testContext';

const FILE_METHODS = [
  'getSize',
  'getFreeSpace',
  'makeDirectory',
  'copyFile',
  'moveFile',
  'remove',
  'writeText',
];

/** Makes one SQL or file call fail or, for a crash, that call and all later ones. */
function injectFailure(context, failingIndex, mode) {
  let callCount = 0;
  const targets = [
    [context.databaseFile.connection, 'execute'],
    ...FILE_METHODS.map((name) => [context.files, name]),
  ];
  for (const [target, methodName] of targets) {
    const original = target[methodName];
    jest.spyOn(target, methodName).mockImplementation((...parameters) => {
      const index = callCount++;
      const shouldFail = mode === 'crash' ? index >= failingIndex : index === failingIndex;
      return shouldFail ? Promise.reject(new Error('Injected failure')) : original(...parameters);
    });
  }
  return () => callCount > failingIndex;
}

async function restartApp(context) {
  const { sqlite } = context.databaseFile;
  if (!globalThis.sqlite3.capi.sqlite3_get_autocommit(sqlite)) sqlite.exec('ROLLBACK');
  const restarted = await createTestContext(context);
  await sweepUnownedFiles(restarted);
  await flushVoiceOutbox(restarted);
  return restarted;
}

/** Fails each step of the operation in turn, restarts, and passes the result to `checkState`. */
async function failEachStep(mode, prepareOperation, checkState) {
  for (let failingIndex = 0; ; failingIndex += 1) {
    const context = await createTestContext();
    const chatId = await createChat(context);
    const note = await readNote(
      context,
      await sendWithFiles(context, chatId, 'old', ['a.jpg', 'b.pdf']),
    );
    await attachFiles(context, chatId, ['tray.jpg']);
    const runOperation = await prepareOperation(context, note);
    const before = await snapshotContent(context);

    const hasFailed = injectFailure(context, failingIndex, mode);
    const [{ status }] = await Promise.allSettled([runOperation()]);
    jest.restoreAllMocks();
    await checkState({ context: await restartApp(context), chatId, before, status });
    if (!hasFailed()) return expect([status, failingIndex > 3]).toEqual(['fulfilled', true]);
  }
}

const OPERATIONS = {
  attach: (context, note) => () => attachFiles(context, note.chatId, ['c.jpg', 'd.pdf']),
  send: (context, note) => () => sendNote(context, note.chatId, 'new\n[ ] item', note.id),
  'delete note': (context, note) => () => deleteNote(context, note.id),
  'delete attachment': (context, note) => () =>
    deleteNoteAttachment(context, note.id, note.attachments[0].id),
  'delete chat': (context, note) => () => removeChat(context, note.chatId),
  async 'voice note'(context, { chatId }) {
    await context.files.createFile('/recorder/take.m4a', 'voice bytes');
    await addToOutbox(context, '/recorder/take.m4a', {
      chatId,
      replyToId: null,
      durationMs: 3000,
      waveform: '09',
    });
    return () => flushVoiceOutbox(context);
  },
  async restore(context, note) {
    const bytes = await exportToBytes(context);
    await removeChat(context, note.chatId);
    return () => restoreFromBytes(context, bytes);
  },
};

describe.each(['error', 'crash'])('after a restart that follows an injected %s', (mode) => {
  it.each(Object.keys(OPERATIONS))(
    '%s leaves no missing file and no file without an owner',
    (name) =>
      failEachStep(mode, OPERATIONS[name], async ({ context }) => {
        expect(listStoredPaths(context)).toEqual(await listOwnedPaths(context));
      }),
  );

  it.each(['send', 'delete note', 'delete chat', 'restore'])(
    'a rejected %s has changed nothing',
    (name) =>
      failEachStep(mode, OPERATIONS[name], async ({ context, before, status }) => {
        if (status === 'rejected') expect(await snapshotContent(context)).toEqual(before);
      }),
  );

  it('a finished recording becomes exactly one note', () =>
    failEachStep(mode, OPERATIONS['voice note'], async ({ context, chatId }) => {
      expect(await listNotes(context, chatId)).toHaveLength(2);
    }));
});
