import type { SqlExecutor } from '../../shared/db';

export interface Draft {
  text: string;
  replyToId: string | null;
  /** An unfinished edit of a sent note, kept beside the unsent text. */
  edit: { messageId: string; text: string } | null;
}

interface DraftRow {
  text: string;
  replyToId: string | null;
  editMessageId: string | null;
  editText: string | null;
}

export const EMPTY_DRAFT: Draft = { text: '', replyToId: null, edit: null };

export async function readDraft(sql: SqlExecutor, chatId: string): Promise<Draft> {
  const row = await sql.selectOne<DraftRow>(
    `SELECT text, reply_to_id AS replyToId, edit_message_id AS editMessageId, edit_text AS editText
     FROM drafts WHERE chat_id = ?`,
    [chatId],
  );
  if (!row) return EMPTY_DRAFT;
  const edit = row.editMessageId
    ? { messageId: row.editMessageId, text: row.editText ?? '' }
    : null;
  return { text: row.text, replyToId: row.replyToId, edit };
}

export function writeDraft(
  sql: SqlExecutor,
  chatId: string,
  { text, replyToId, edit }: Draft,
): Promise<void> {
  return sql.execute(
    `INSERT OR REPLACE INTO drafts (chat_id, text, reply_to_id, edit_message_id, edit_text)
     VALUES (?, ?, ?, ?, ?)`,
    [chatId, text, replyToId, edit?.messageId ?? null, edit?.text ?? null],
  );
}

/** For a message that has been deleted or moved out of the draft's chat. */
export function detachDraft(draft: Draft, messageId: string): Draft {
  return {
    text: draft.text,
    replyToId: draft.replyToId === messageId ? null : draft.replyToId,
    edit: draft.edit?.messageId === messageId ? null : draft.edit,
  };
}
