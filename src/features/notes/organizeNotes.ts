import {
  deleteAttachmentRows,
  deleteIfUnreferenced,
  detachDraft,
  detachReplies,
  hasText,
  pinMessage,
  readDraft,
  replaceMessage,
  requireMessage,
  sweepUnownedFiles,
  unpinMessage,
  writeDraft,
  type Message,
} from '../../entities/message';
import { markReminderCancelled } from '../../entities/reminder';
import type { AppContext } from '../../shared/context';
import type { SqlExecutor } from '../../shared/db';

const TOMBSTONE_FIELDS = {
  deleted: true,
  body: '',
  items: [],
  attachments: [],
  editedAt: null,
  pinnedAt: null,
  replyToId: null,
};

export async function setNotePinned(
  { database, clock, changes }: AppContext,
  messageId: string,
  isPinned: boolean,
): Promise<void> {
  const chatId = await database.write(async (sql) => {
    const message = await requireMessage(sql, messageId);
    await (isPinned ? pinMessage(sql, messageId, clock.now()) : unpinMessage(sql, messageId));
    return message.chatId;
  });
  changes.publish({ type: 'pins-changed', chatId });
}

/** Runs after `message` has left its chat, by a move or a delete. */
async function releaseReferences(sql: SqlExecutor, message: Message): Promise<void> {
  await deleteIfUnreferenced(sql, message.replyToId);
  await writeDraft(
    sql,
    message.chatId,
    detachDraft(await readDraft(sql, message.chatId), message.id),
  );
}

export async function moveNote(
  { database, changes }: AppContext,
  messageId: string,
  targetChatId: string,
): Promise<void> {
  const sourceChatId = await database.write(async (sql) => {
    const message = await requireMessage(sql, messageId);
    await replaceMessage(sql, { ...message, chatId: targetChatId, replyToId: null });
    await detachReplies(sql, messageId);
    await releaseReferences(sql, message);
    return message.chatId;
  });
  changes.publish({ type: 'note-changed', chatId: sourceChatId });
  changes.publish({ type: 'note-changed', chatId: targetChatId });
}

/** Empties the message, and removes its row too unless a reply points at it. */
async function eraseMessage(sql: SqlExecutor, message: Message): Promise<void> {
  await markReminderCancelled(sql, message.id);
  await deleteAttachmentRows(sql, message.attachments);
  await replaceMessage(sql, { ...message, ...TOMBSTONE_FIELDS });
  await deleteIfUnreferenced(sql, message.id);
  await releaseReferences(sql, message);
}

async function commitDeletion(
  context: AppContext,
  messageId: string,
  deleteRows: (sql: SqlExecutor, message: Message) => Promise<void>,
): Promise<void> {
  const chatId = await context.database.write(async (sql) => {
    const message = await requireMessage(sql, messageId);
    await deleteRows(sql, message);
    return message.chatId;
  });
  context.changes.publish({ type: 'note-changed', chatId });
  await sweepUnownedFiles(context);
}

export function deleteNote(context: AppContext, messageId: string): Promise<void> {
  return commitDeletion(context, messageId, eraseMessage);
}

/** Deletes the note too when the attachment is all that it holds. */
export function deleteNoteAttachment(
  context: AppContext,
  messageId: string,
  attachmentId: string,
): Promise<void> {
  return commitDeletion(context, messageId, async (sql, message) => {
    const attachments = message.attachments.filter(({ id }) => id !== attachmentId);
    if (!hasText(message) && attachments.length === 0) return eraseMessage(sql, message);
    await deleteAttachmentRows(
      sql,
      message.attachments.filter(({ id }) => id === attachmentId),
    );
    await replaceMessage(sql, { ...message, attachments });
  });
}
