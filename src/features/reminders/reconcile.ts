import { findChat, formatChatTitle } from '../../entities/chat';
import { requireMessage } from '../../entities/message';
import {
  findRemindersByNotification,
  listRemindersToNotify,
  markDueRemindersFired,
  updateArmedFlags,
  type Reminder,
} from '../../entities/reminder';
import type { AppContext } from '../../shared/context';
import type { SqlExecutor } from '../../shared/db';
import { createTaskQueue } from '../../shared/lib';
import type { ScheduledNotification } from '../../shared/ports';
import { formatNotificationBody } from './notificationText';

/** Android's limit; iOS allows 64. */
const MAX_ARMED_COUNT = 50;
/** The scheduler refuses a time that is not in the future when the call reaches it. */
const MIN_LEAD_MS = 2000;
/** Android delivers even an inexact alarm within an hour. */
const MAX_DELIVERY_DELAY_MS = 60 * 60_000;

const enqueueTask = createTaskQueue();

/** After a force stop, Android keeps listing an alarm that will never fire. */
function isDeadAlarm(entry: ScheduledNotification | undefined, now: number): boolean {
  return entry !== undefined && now - entry.fireAt > MAX_DELIVERY_DELAY_MS;
}

async function buildNotification(
  sql: SqlExecutor,
  reminder: Reminder,
): Promise<ScheduledNotification> {
  const message = await requireMessage(sql, reminder.messageId);
  const chat = await findChat(sql, message.chatId);
  return {
    id: reminder.notificationId,
    fireAt: reminder.fireAt,
    title: chat ? formatChatTitle(chat) : '',
    body: formatNotificationBody(message),
    messageId: message.id,
  };
}

async function planSchedule(
  sql: SqlExecutor,
  pending: Map<string, ScheduledNotification>,
  now: number,
) {
  const hasFired = await markDueRemindersFired(sql, now);
  // A fired reminder's notification is still pending while Doze or an inexact alarm delays it.
  const pendingReminders = await findRemindersByNotification(sql, [...pending.keys()]);
  const delayedReminders = pendingReminders.filter(({ state }) => state === 'fired');
  const deadReminders = delayedReminders.filter(({ notificationId }) =>
    isDeadAlarm(pending.get(notificationId), now),
  );

  const expected: ScheduledNotification[] = [];
  for (const reminder of [
    ...deadReminders,
    ...(await listRemindersToNotify(sql, MAX_ARMED_COUNT)),
  ]) {
    expected.push(await buildNotification(sql, reminder));
  }
  const keptIds = new Set([
    ...expected.map(({ id }) => id),
    ...delayedReminders.map(({ notificationId }) => notificationId),
  ]);
  return { hasFired, expected, strayIds: [...pending.keys()].filter((id) => !keptIds.has(id)) };
}

async function applySchedule(context: AppContext, rearmAll: boolean): Promise<string[]> {
  const { database, scheduler, clock, changes, logError } = context;
  const pending = new Map((await scheduler.listScheduled()).map((entry) => [entry.id, entry]));
  const plan = await database.write((sql) => planSchedule(sql, pending, clock.now()));
  if (plan.hasFired) changes.publish({ type: 'reminders-changed' });

  const cancelledIds: string[] = [];
  for (const id of plan.strayIds) {
    await scheduler.cancel(id).then(() => cancelledIds.push(id), logError);
  }

  const armedIds: string[] = [];
  const failedMessageIds: string[] = [];
  for (const { id, fireAt, title, body, messageId } of plan.expected) {
    const earliestTime = clock.now() + MIN_LEAD_MS;
    const entry = pending.get(id);
    const isCurrent =
      entry?.title === title && entry.body === body && !isDeadAlarm(entry, clock.now());
    try {
      if (!isCurrent || (rearmAll && fireAt > earliestTime)) {
        await scheduler.schedule(id, Math.max(fireAt, earliestTime), title, body, messageId);
      }
      armedIds.push(id);
    } catch (error) {
      logError(error);
      failedMessageIds.push(messageId);
    }
  }

  await database.write(async (sql) => {
    await updateArmedFlags(sql, cancelledIds, false);
    await updateArmedFlags(sql, armedIds, true);
  });
  return failedMessageIds;
}

/**
 * Brings the phone's schedule in line with the database. Resolves to the ids of the messages whose
 * notification could not be armed; the next run retries them.
 *
 * `rearmAll` also re-creates notifications that look current: Android lists alarms that a force
 * stop has killed, and iOS triggers do not follow a change of time zone.
 */
export function reconcileReminders(
  context: AppContext,
  { rearmAll = false } = {},
): Promise<string[]> {
  return enqueueTask(() => applySchedule(context, rearmAll));
}
