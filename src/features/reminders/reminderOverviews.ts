import type { ChatFields } from '../../entities/chat';
import type { MessageSummary } from '../../entities/message';
import type { SqlExecutor } from '../../shared/db';

const RECENTLY_FIRED_COUNT = 30;

export interface ReminderOverview extends ChatFields {
  messageId: string;
  chatId: string;
  fireAt: number;
  state: 'scheduled' | 'fired';
  summary: MessageSummary;
}

async function selectOverviews(sql: SqlExecutor, clauses: string): Promise<ReminderOverview[]> {
  const rows = await sql.selectAll<Omit<ReminderOverview, 'summary'> & { summary: string }>(
    `SELECT message_id AS messageId, chat_id AS chatId, fire_at AS fireAt, state, summary,
       name, emoji, color
     FROM reminders
     JOIN messages ON messages.id = message_id
     JOIN chats ON chats.id = chat_id ${clauses}`,
  );
  return rows.map((row) => ({ ...row, summary: JSON.parse(row.summary) as MessageSummary }));
}

export async function listReminderOverviews(sql: SqlExecutor) {
  return {
    upcoming: await selectOverviews(sql, "WHERE state = 'scheduled' ORDER BY fire_at"),
    fired: await selectOverviews(
      sql,
      `WHERE state = 'fired' ORDER BY fire_at DESC LIMIT ${RECENTLY_FIRED_COUNT}`,
    ),
  };
}
