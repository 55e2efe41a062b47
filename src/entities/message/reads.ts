import type { SqlExecutor } from '../../shared/db';
import { UserFacingError } from '../../shared/lib';
import type { SqlValue } from '../../shared/ports';
import { strings } from '../../shared/strings';
import { selectAttachmentsAsJson } from './attachmentRows';
import type { Message } from './types';

// One JSON value per message: a page takes one statement, whatever its notes hold.
const SELECT_MESSAGES = `
  SELECT json_object(
    'id', id, 'chatId', chat_id, 'sortKey', sort_key, 'body', body, 'createdAt', created_at,
    'editedAt', edited_at, 'replyToId', reply_to_id, 'pinnedAt', pinned_at, 'linkUrl', link_url,
    'deleted', json(iif(deleted, 'true', 'false')),
    'items', json((
      SELECT json_group_array(json_object(
        'id', id, 'text', text, 'done', json(iif(done, 'true', 'false')), 'position', position
      ) ORDER BY position)
      FROM checklist_items WHERE message_id = messages.id
    )),
    'attachments', json((${selectAttachmentsAsJson('message_id = messages.id')})),
    'parentSummary', json((
      SELECT summary FROM messages AS parent WHERE parent.id = messages.reply_to_id
    )),
    'reminder', json((
      SELECT json_object('fireAt', fire_at, 'state', state)
      FROM reminders WHERE message_id = messages.id AND state <> 'cancelled'
    ))
  ) AS json
  FROM messages`;

async function selectMessages(
  sql: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<Message[]> {
  const rows = await sql.selectAll<{ json: string }>(`${SELECT_MESSAGES} ${clauses}`, parameters);
  return rows.map((row) => JSON.parse(row.json) as Message);
}

/** Resolves to null for a missing or soft-deleted message. */
export async function findMessage(sql: SqlExecutor, messageId: string): Promise<Message | null> {
  const [message] = await selectMessages(sql, 'WHERE id = ? AND deleted = 0', [messageId]);
  return message ?? null;
}

export async function requireMessage(sql: SqlExecutor, messageId: string): Promise<Message> {
  const message = await findMessage(sql, messageId);
  if (!message) throw new UserFacingError(strings.notes.missing);
  return message;
}

/** A `pivotKey` after every message. */
export const NEWEST_KEY = Number.MAX_SAFE_INTEGER;

export interface WindowRange {
  pivotKey: number;
  /** How many messages to read at or before `pivotKey`. */
  olderCount: number;
  /** How many messages to read after `pivotKey`. */
  newerCount: number;
}

export interface MessageWindow {
  /** Newest first. */
  messages: Message[];
  hasNewer: boolean;
  /** Creation time of the message just before the window, or null at the start of the chat. */
  precedingCreatedAt: number | null;
}

export async function readMessageWindow(
  sql: SqlExecutor,
  chatId: string,
  range: WindowRange,
): Promise<MessageWindow> {
  const { pivotKey, olderCount, newerCount } = range;
  const older = await selectMessages(
    sql,
    'WHERE chat_id = ? AND deleted = 0 AND sort_key <= ? ORDER BY sort_key DESC LIMIT ?',
    [chatId, pivotKey, olderCount + 1],
  );
  const newer =
    pivotKey === NEWEST_KEY
      ? []
      : await selectMessages(
          sql,
          'WHERE chat_id = ? AND deleted = 0 AND sort_key > ? ORDER BY sort_key LIMIT ?',
          [chatId, pivotKey, newerCount + 1],
        );
  return {
    messages: [...newer.slice(0, newerCount).reverse(), ...older.slice(0, olderCount)],
    hasNewer: newer.length > newerCount,
    precedingCreatedAt: older[olderCount]?.createdAt ?? null,
  };
}

/** Index 0 is the most recently pinned message. */
export async function findPinnedMessage(
  sql: SqlExecutor,
  chatId: string,
  pinIndex: number,
): Promise<Message | null> {
  const [message] = await selectMessages(
    sql,
    `WHERE chat_id = ? AND pinned_at IS NOT NULL
     ORDER BY pinned_at DESC, sort_key DESC LIMIT 1 OFFSET ?`,
    [chatId, pinIndex],
  );
  return message ?? null;
}

/** Pages through all chats, oldest first, soft-deleted messages included. */
export function listMessagesAfter(
  sql: SqlExecutor,
  sortKey: number,
  limit: number,
): Promise<Message[]> {
  return selectMessages(sql, 'WHERE sort_key > ? ORDER BY sort_key LIMIT ?', [sortKey, limit]);
}

export async function countMessages(sql: SqlExecutor): Promise<number> {
  const row = await sql.selectOne<{ count: number }>('SELECT count(*) AS count FROM messages');
  return row?.count ?? 0;
}

export interface MessageLocation {
  id: string;
  chatId: string;
  sortKey: number;
  deleted: 0 | 1;
}

export function locateMessages(sql: SqlExecutor, messageIds: string[]): Promise<MessageLocation[]> {
  return sql.selectAll(
    `SELECT id, chat_id AS chatId, sort_key AS sortKey, deleted
     FROM messages WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(messageIds)],
  );
}

export async function filterUsedSortKeys(sql: SqlExecutor, sortKeys: number[]): Promise<number[]> {
  const rows = await sql.selectAll<{ sortKey: number }>(
    'SELECT sort_key AS sortKey FROM messages WHERE sort_key IN (SELECT value FROM json_each(?))',
    [JSON.stringify(sortKeys)],
  );
  return rows.map((row) => row.sortKey);
}

/** Returns `now`, or the next key that sorts after every chat and message, deleted ones too. */
export async function getNextSortKey(sql: SqlExecutor, now: number): Promise<number> {
  const row = await sql.selectOne<{ messageKey: number | null; chatKey: number | null }>(
    `SELECT (SELECT seq FROM sqlite_sequence WHERE name = 'messages') AS messageKey,
       (SELECT max(sort_order) FROM chats) AS chatKey`,
  );
  return Math.max(now, (row?.messageKey ?? 0) + 1, (row?.chatKey ?? 0) + 1);
}
