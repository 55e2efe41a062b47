import type { SqlExecutor } from '../../shared/db';
import { findMessage, getNextSortKey } from './reads';
import type { StoredMessage } from './types';
import { insertMessages } from './writes';

type NewMessage = Omit<StoredMessage, 'sortKey' | 'editedAt' | 'pinnedAt' | 'deleted'>;

/** Adds a message at the end of its chat. A parent that has left the chat is dropped. */
export async function appendMessage(sql: SqlExecutor, message: NewMessage): Promise<void> {
  const parent = message.replyToId === null ? null : await findMessage(sql, message.replyToId);
  const replyToId = parent?.chatId === message.chatId ? parent.id : null;
  const sortKey = await getNextSortKey(sql, message.createdAt);
  await insertMessages(sql, [
    { ...message, replyToId, sortKey, editedAt: null, pinnedAt: null, deleted: false },
  ]);
}
