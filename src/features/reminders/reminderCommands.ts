import { requireMessage } from '../../entities/message';
import {
  markNotificationDelivered,
  markReminderCancelled,
  upsertReminder,
} from '../../entities/reminder';
import type { AppContext } from '../../shared/context';
import { UserFacingError } from '../../shared/lib';
import { PermissionDeniedError, type NotificationEvent } from '../../shared/ports';
import { strings } from '../../shared/strings';
import { reconcileReminders } from './reconcile';

const SNOOZE_MS = 10 * 60_000;

function requireFutureTime({ clock }: AppContext, fireAt: number): void {
  if (fireAt <= clock.now()) throw new UserFacingError(strings.reminders.pastTime);
}

/** Rejects with `PermissionDeniedError`, and saves nothing, when notifications are not allowed. */
export async function setReminder(
  context: AppContext,
  messageId: string,
  fireAt: number,
): Promise<void> {
  requireFutureTime(context, fireAt);
  if ((await context.scheduler.requestPermission()) === 'denied') {
    throw new PermissionDeniedError('Notification permission is denied');
  }
  // The time can pass while the permission prompt is open.
  requireFutureTime(context, fireAt);

  await context.database.write(async (sql) => {
    await requireMessage(sql, messageId);
    await upsertReminder(sql, { messageId, fireAt, state: 'scheduled' });
  });
  context.changes.publish({ type: 'reminders-changed' });
  const failedMessageIds = await reconcileReminders(context);
  if (failedMessageIds.includes(messageId)) throw new UserFacingError(strings.reminders.notArmed);
}

export async function removeReminder(context: AppContext, messageId: string): Promise<void> {
  await context.database.write((sql) => markReminderCancelled(sql, messageId));
  context.changes.publish({ type: 'reminders-changed' });
  await reconcileReminders(context);
}

/** Every event proves that the notification was shown, which frees a slot for the next one. */
export async function applyNotificationEvent(
  context: AppContext,
  { type, notificationId, messageId }: NotificationEvent,
): Promise<void> {
  await context.database.write(async (sql) => {
    const isCurrent = await markNotificationDelivered(sql, notificationId);
    if (isCurrent && type === 'snoozed') {
      await upsertReminder(sql, {
        messageId,
        fireAt: context.clock.now() + SNOOZE_MS,
        state: 'scheduled',
      });
    }
  });
  context.changes.publish({ type: 'reminders-changed' });
  await reconcileReminders(context);
}
