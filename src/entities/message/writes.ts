import type { SqlExecutor } from '../../shared/db';
import { parseContentLines } from './content';
import { indexMessages } from './searchIndex';
import { summarizeMessage } from './summary';
import type { StoredMessage } from './types';

/**
 * Inserts or replaces messages with their checklists and everything derived from their content:
 * summary, first link and search entry. Attachment rows are the caller's to write.
 */
export async function saveMessages(sql: SqlExecutor, messages: StoredMessage[]): Promise<void> {
  const parsedMessages = messages.map((message) => ({
    message,
    lines: parseContentLines(message),
  }));
  const rowsJson = JSON.stringify(
    parsedMessages.map(({ message, lines }) => ({
      ...message,
      linkUrl: lines.flatMap((line) => line.spans).find((span) => span.isLink)?.text,
      summary: message.deleted ? null : summarizeMessage(lines, message.attachments),
    })),
  );
  await sql.execute(
    `INSERT INTO messages (sort_key, id, chat_id, created_at, edited_at, reply_to_id, pinned_at,
       deleted, link_url, summary, body)
     SELECT value ->> 'sortKey', value ->> 'id', value ->> 'chatId', value ->> 'createdAt',
       value ->> 'editedAt', value ->> 'replyToId', value ->> 'pinnedAt', value ->> 'deleted',
       value ->> 'linkUrl', value ->> 'summary', value ->> 'body'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET chat_id = excluded.chat_id, edited_at = excluded.edited_at,
       reply_to_id = excluded.reply_to_id, pinned_at = excluded.pinned_at,
       deleted = excluded.deleted, link_url = excluded.link_url, summary = excluded.summary,
       body = excluded.body`,
    [rowsJson],
  );
  await sql.execute(
    "DELETE FROM checklist_items WHERE message_id IN (SELECT value ->> 'id' FROM json_each(?))",
    [rowsJson],
  );
  await sql.execute(
    `INSERT INTO checklist_items (message_id, position, id, done, text)
     SELECT message.value ->> 'id', item.value ->> 'position', item.value ->> 'id',
       item.value ->> 'done', item.value ->> 'text'
     FROM json_each(?) AS message, json_each(message.value, '$.items') AS item`,
    [rowsJson],
  );
  await indexMessages(sql, parsedMessages);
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
