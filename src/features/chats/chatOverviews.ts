import type { ChatFields } from '../../entities/chat';
import type { MessageSummary } from '../../entities/message';
import type { SqlExecutor } from '../../shared/db';

export interface ChatOverview extends ChatFields {
  id: string;
  pinCount: number;
  lastMessageAt: number | null;
  lastSummary: MessageSummary | null;
  /** The start of the unsent text. */
  draftText: string;
  draftAttachmentCount: number;
}

type OverviewRow = Omit<ChatOverview, 'lastSummary'> & { lastSummary: string | null };

/** Most recently active first. */
export async function listChatOverviews(sql: SqlExecutor): Promise<ChatOverview[]> {
  const rows = await sql.selectAll<OverviewRow>(
    `SELECT chats.id, name, emoji, color, pin_count AS pinCount,
       last.created_at AS lastMessageAt, last.summary AS lastSummary,
       coalesce(substr(drafts.text, 1, 200), '') AS draftText,
       (SELECT count(*) FROM attachments WHERE draft_chat_id = chats.id) AS draftAttachmentCount
     FROM chats
     LEFT JOIN drafts ON drafts.chat_id = chats.id
     LEFT JOIN messages AS last ON last.sort_key =
       (SELECT max(sort_key) FROM messages WHERE chat_id = chats.id AND deleted = 0)
     ORDER BY coalesce(last.sort_key, sort_order) DESC`,
  );
  return rows.map((row) => ({
    ...row,
    lastSummary: JSON.parse(row.lastSummary ?? 'null') as MessageSummary | null,
  }));
}
