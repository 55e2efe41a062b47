import type { SqlExecutor } from '../../shared/db';
import type { Attachment } from './types';

/** An attachment belongs to a message or, until it is sent, to a chat's draft. */
export type OwnedAttachment = Attachment & ({ messageId: string } | { draftChatId: string });

export function selectAttachmentsAsJson(condition: string): string {
  return `
    SELECT json_group_array(json_object(
      'id', id, 'kind', kind, 'path', path, 'thumbnailPath', thumbnail_path,
      'fileName', file_name, 'mimeType', mime_type, 'sizeBytes', size_bytes,
      'durationMs', duration_ms, 'width', width, 'height', height, 'waveform', waveform
    ) ORDER BY position) AS json
    FROM attachments WHERE ${condition}`;
}

export function insertAttachments(sql: SqlExecutor, attachments: OwnedAttachment[]): Promise<void> {
  return sql.execute(
    `INSERT INTO attachments (id, message_id, draft_chat_id, kind, path, thumbnail_path, file_name,
       mime_type, size_bytes, duration_ms, width, height, waveform)
     SELECT value ->> 'id', value ->> 'messageId', value ->> 'draftChatId', value ->> 'kind',
       value ->> 'path', value ->> 'thumbnailPath', value ->> 'fileName', value ->> 'mimeType',
       value ->> 'sizeBytes', round(value ->> 'durationMs'), round(value ->> 'width'),
       round(value ->> 'height'), value ->> 'waveform'
     FROM json_each(?)`,
    [JSON.stringify(attachments)],
  );
}

export async function listDraftAttachments(
  sql: SqlExecutor,
  chatId: string,
): Promise<Attachment[]> {
  const row = await sql.selectOne<{ json: string }>(selectAttachmentsAsJson('draft_chat_id = ?'), [
    chatId,
  ]);
  return JSON.parse(row?.json ?? '[]') as Attachment[];
}

export function transferDraftAttachments(
  sql: SqlExecutor,
  chatId: string,
  messageId: string,
): Promise<void> {
  return sql.execute(
    'UPDATE attachments SET message_id = ?, draft_chat_id = NULL WHERE draft_chat_id = ?',
    [messageId, chatId],
  );
}

/** Does nothing once the attachment has been sent. */
export function deleteDraftAttachment(sql: SqlExecutor, attachmentId: string): Promise<void> {
  return sql.execute('DELETE FROM attachments WHERE id = ? AND message_id IS NULL', [attachmentId]);
}

export function deleteAttachmentRows(sql: SqlExecutor, attachments: Attachment[]): Promise<void> {
  return sql.execute('DELETE FROM attachments WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(attachments.map(({ id }) => id)),
  ]);
}

export async function getAttachmentBytes(sql: SqlExecutor): Promise<number> {
  const row = await sql.selectOne<{ bytes: number }>(
    'SELECT attachment_bytes AS bytes FROM storage_usage',
  );
  return row?.bytes ?? 0;
}
