import type { SqlExecutor } from '../../shared/db';
import type { Chat, ChatFields } from './chat';

const SELECT_CHATS = `
  SELECT id, name, emoji, color, created_at AS createdAt, updated_at AS updatedAt,
    sort_order AS sortOrder
  FROM chats`;

export function findChat(sql: SqlExecutor, chatId: string): Promise<Chat | null> {
  return sql.selectOne(`${SELECT_CHATS} WHERE id = ?`, [chatId]);
}

export function listChats(sql: SqlExecutor): Promise<Chat[]> {
  return sql.selectAll(`${SELECT_CHATS} ORDER BY sort_order`);
}

export function insertChat(sql: SqlExecutor, chat: Chat): Promise<void> {
  return sql.execute(
    `INSERT INTO chats (id, name, emoji, color, created_at, updated_at, sort_order)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [chat.id, chat.name, chat.emoji, chat.color, chat.createdAt, chat.updatedAt, chat.sortOrder],
  );
}

export function updateChatFields(
  sql: SqlExecutor,
  chatId: string,
  fields: ChatFields,
  updatedAt: number,
): Promise<void> {
  return sql.execute(
    'UPDATE chats SET name = ?, emoji = ?, color = ?, updated_at = ? WHERE id = ?',
    [fields.name, fields.emoji, fields.color, updatedAt, chatId],
  );
}

/** Cascades to everything that the chat owns. */
export function deleteChatRow(sql: SqlExecutor, chatId: string): Promise<void> {
  return sql.execute('DELETE FROM chats WHERE id = ?', [chatId]);
}

export async function getPinCount(sql: SqlExecutor, chatId: string): Promise<number> {
  const row = await sql.selectOne<{ count: number }>(
    'SELECT pin_count AS count FROM chats WHERE id = ?',
    [chatId],
  );
  return row?.count ?? 0;
}
