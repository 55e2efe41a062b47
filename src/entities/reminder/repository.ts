import type { SqlExecutor } from '../../shared/db';
import { createId } from '../../shared/lib';

export interface Reminder {
  id: string;
  messageId: string;
  fireAt: number;
  /** Changes with `fireAt`, so an event from an earlier notification matches nothing. */
  notificationId: string;
  state: 'scheduled' | 'fired' | 'cancelled';
}

const SELECT_REMINDERS = `
  SELECT id, message_id AS messageId, fire_at AS fireAt, notification_id AS notificationId, state
  FROM reminders`;

/** A message has at most one reminder. One that is saved as fired gets no notification. */
export function upsertReminder(
  sql: SqlExecutor,
  { messageId, fireAt, state }: Pick<Reminder, 'messageId' | 'fireAt' | 'state'>,
): Promise<void> {
  return sql.execute(
    `INSERT INTO reminders (id, message_id, fire_at, notification_id, state, armed)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (message_id) DO UPDATE SET fire_at = excluded.fire_at,
       notification_id = excluded.notification_id, state = excluded.state, armed = excluded.armed`,
    [createId(), messageId, fireAt, createId(), state, Number(state === 'fired')],
  );
}

export function markReminderCancelled(sql: SqlExecutor, messageId: string): Promise<void> {
  return sql.execute("UPDATE reminders SET state = 'cancelled' WHERE message_id = ?", [messageId]);
}

/** Resolves to whether any reminder was due. */
export async function markDueRemindersFired(sql: SqlExecutor, now: number): Promise<boolean> {
  const rows = await sql.selectAll(
    "UPDATE reminders SET state = 'fired' WHERE state = 'scheduled' AND fire_at <= ? RETURNING id",
    [now],
  );
  return rows.length > 0;
}

/** Resolves to false when the notification's reminder has since been changed or removed. */
export async function markNotificationDelivered(
  sql: SqlExecutor,
  notificationId: string,
): Promise<boolean> {
  const row = await sql.selectOne(
    `UPDATE reminders SET state = 'fired', armed = 1
     WHERE notification_id = ? AND state <> 'cancelled' RETURNING id`,
    [notificationId],
  );
  return row !== null;
}

export function updateArmedFlags(
  sql: SqlExecutor,
  notificationIds: string[],
  isArmed: boolean,
): Promise<void> {
  return sql.execute(
    `UPDATE reminders SET armed = ?
     WHERE armed <> ? AND notification_id IN (SELECT value FROM json_each(?))`,
    [Number(isArmed), Number(isArmed), JSON.stringify(notificationIds)],
  );
}

/** Soonest first: scheduled reminders, and those that came due without ever being armed. */
export function listRemindersToNotify(sql: SqlExecutor, limit: number): Promise<Reminder[]> {
  return sql.selectAll(
    `${SELECT_REMINDERS} INDEXED BY reminders_to_notify
     WHERE state = 'scheduled' OR (state = 'fired' AND armed = 0) ORDER BY fire_at LIMIT ?`,
    [limit],
  );
}

export function findRemindersByNotification(
  sql: SqlExecutor,
  notificationIds: string[],
): Promise<Reminder[]> {
  return sql.selectAll(
    `${SELECT_REMINDERS} WHERE notification_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(notificationIds)],
  );
}

export async function getNextFireTime(sql: SqlExecutor): Promise<number | null> {
  const row = await sql.selectOne<{ fireAt: number | null }>(
    "SELECT min(fire_at) AS fireAt FROM reminders WHERE state = 'scheduled'",
  );
  return row?.fireAt ?? null;
}
