import type { SqlExecutor } from '../../shared/db';
import { parseContentLines } from './content';
import { deleteSearchEntry, insertSearchEntries, type ParsedMessage } from './searchIndex';
import { summarizeMessage } from './summary';
import type { StoredMessage } from './types';

function parseMessage(message: StoredMessage): ParsedMessage {
  return { message, lines: parseContentLines(message) };
}

function addDerivedColumns({ message, lines }: ParsedMessage) {
  return {
    ...message,
    linkUrl: lines.flatMap((line) => line.spans).find((span) => span.isLink)?.text ?? null,
    summary: message.deleted ? null : JSON.stringify(summarizeMessage(lines, message.attachments)),
  };
}

async function insertItems(sql: SqlExecutor, messages: StoredMessage[]): Promise<void> {
  const rows = messages.flatMap(({ id, items }) =>
    items.map((item) => ({ ...item, messageId: id })),
  );
  if (rows.length === 0) return;
  await sql.execute(
    `INSERT INTO checklist_items (message_id, position, id, done, text)
     SELECT value ->> 'messageId', value ->> 'position', value ->> 'id', value ->> 'done',
       value ->> 'text'
     FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

/** Also writes checklists and search entries. Attachment rows are the caller's to write. */
export async function insertMessages(sql: SqlExecutor, messages: StoredMessage[]): Promise<void> {
  const parsedMessages = messages.map(parseMessage);
  await sql.execute(
    `INSERT INTO messages (sort_key, id, chat_id, created_at, edited_at, reply_to_id, pinned_at,
       deleted, link_url, summary, body)
     SELECT value ->> 'sortKey', value ->> 'id', value ->> 'chatId', value ->> 'createdAt',
       value ->> 'editedAt', value ->> 'replyToId', value ->> 'pinnedAt', value ->> 'deleted',
       value ->> 'linkUrl', value ->> 'summary', value ->> 'body'
     FROM json_each(?)`,
    [JSON.stringify(parsedMessages.map(addDerivedColumns))],
  );
  await insertItems(sql, messages);
  await insertSearchEntries(sql, parsedMessages);
}

/** Overwrites an existing message, its checklist and its search entry. */
export async function replaceMessage(sql: SqlExecutor, message: StoredMessage): Promise<void> {
  const parsedMessage = parseMessage(message);
  const { id, chatId, editedAt, replyToId, pinnedAt, deleted, linkUrl, summary, body } =
    addDerivedColumns(parsedMessage);
  await sql.execute(
    `UPDATE messages SET chat_id = ?, edited_at = ?, reply_to_id = ?, pinned_at = ?, deleted = ?,
       link_url = ?, summary = ?, body = ?
     WHERE id = ?`,
    [chatId, editedAt, replyToId, pinnedAt, Number(deleted), linkUrl, summary, body, id],
  );
  await sql.execute('DELETE FROM checklist_items WHERE message_id = ?', [id]);
  await insertItems(sql, [message]);
  await deleteSearchEntry(sql, message.sortKey);
  await insertSearchEntries(sql, [parsedMessage]);
}

/** Resolves to the message's chat id, or to null when the item no longer exists. */
export async function updateItemDone(
  sql: SqlExecutor,
  messageId: string,
  itemId: string,
  done: boolean,
): Promise<string | null> {
  const item = await sql.selectOne(
    'UPDATE checklist_items SET done = ? WHERE message_id = ? AND id = ? RETURNING id',
    [Number(done), messageId, itemId],
  );
  if (!item) return null;
  const message = await sql.selectOne<{ chatId: string }>(
    `UPDATE messages SET summary = json_set(summary, '$.doneCount',
       (SELECT sum(done) FROM checklist_items WHERE message_id = messages.id))
     WHERE id = ? RETURNING chat_id AS chatId`,
    [messageId],
  );
  return message?.chatId ?? null;
}

/** The new pin sorts first even if the clock has gone back since the previous one. */
export function pinMessage(sql: SqlExecutor, messageId: string, now: number): Promise<void> {
  return sql.execute(
    `UPDATE messages SET pinned_at = max(?, 1 + coalesce((
       SELECT max(pinned_at) FROM messages AS pinned
       WHERE pinned.chat_id = messages.chat_id AND pinned_at IS NOT NULL
     ), 0))
     WHERE id = ?`,
    [now, messageId],
  );
}

export function unpinMessage(sql: SqlExecutor, messageId: string): Promise<void> {
  return sql.execute('UPDATE messages SET pinned_at = NULL WHERE id = ?', [messageId]);
}

export function detachReplies(sql: SqlExecutor, parentId: string): Promise<void> {
  return sql.execute('UPDATE messages SET reply_to_id = NULL WHERE reply_to_id = ?', [parentId]);
}

/** Removes a soft-deleted message for good once no reply points at it. */
export function deleteIfUnreferenced(sql: SqlExecutor, messageId: string | null): Promise<void> {
  return sql.execute(
    `DELETE FROM messages WHERE id = ? AND deleted = 1
       AND NOT EXISTS (SELECT 1 FROM messages AS reply WHERE reply.reply_to_id = messages.id)`,
    [messageId],
  );
}
