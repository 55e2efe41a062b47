import {
  appendMessage,
  EMPTY_DRAFT,
  formatSource,
  hasText,
  listDraftAttachments,
  parseSource,
  replaceMessage,
  requireMessage,
  transferDraftAttachments,
  writeDraft,
  type Attachment,
  type MessageContent,
} from '../../entities/message';
import type { AppContext } from '../../shared/context';
import { createId, UserFacingError } from '../../shared/lib';
import { strings } from '../../shared/strings';

function requireContent(content: MessageContent, attachments: Attachment[]): void {
  if (!hasText(content) && attachments.length === 0) {
    throw new UserFacingError(strings.notes.contentRequired);
  }
}

/** Turns `source` and the chat's tray into a note in one transaction. Resolves to its id. */
export async function sendNote(
  { database, clock, changes }: AppContext,
  chatId: string,
  source: string,
  replyToId: string | null = null,
): Promise<string> {
  const content = parseSource(source);
  const id = createId();
  const hasAttachments = await database.write(async (sql) => {
    const attachments = await listDraftAttachments(sql, chatId);
    requireContent(content, attachments);
    await appendMessage(sql, {
      ...content,
      id,
      chatId,
      replyToId,
      attachments,
      createdAt: clock.now(),
    });
    if (attachments.length > 0) await transferDraftAttachments(sql, chatId, id);
    await writeDraft(sql, chatId, EMPTY_DRAFT);
    return attachments.length > 0;
  });
  if (hasAttachments) changes.publish({ type: 'tray-changed', chatId });
  changes.publish({ type: 'note-added', chatId });
  return id;
}

export function clearTicks(content: MessageContent): MessageContent {
  return { body: content.body, items: content.items.map((item) => ({ ...item, done: false })) };
}

/** Marks the note edited only if more than its ticks changed. */
export async function updateNoteContent(
  { database, clock, changes }: AppContext,
  messageId: string,
  transformContent: (content: MessageContent) => MessageContent,
): Promise<void> {
  const chatId = await database.write(async (sql) => {
    const message = await requireMessage(sql, messageId);
    const content = transformContent(message);
    requireContent(content, message.attachments);
    const isTextChanged = formatSource(clearTicks(content)) !== formatSource(clearTicks(message));
    await replaceMessage(sql, {
      ...message,
      ...content,
      editedAt: isTextChanged ? clock.now() : message.editedAt,
    });
    return message.chatId;
  });
  changes.publish({ type: 'note-changed', chatId });
}

export function editNote(context: AppContext, messageId: string, source: string): Promise<void> {
  return updateNoteContent(context, messageId, () => parseSource(source));
}
