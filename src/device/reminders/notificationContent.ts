import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  type AndroidChannel,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { ScheduledNotification } from '../../shared/ports';
import { strings } from '../../shared/strings';

/** Notifee opens the app for this action id only. */
export const OPEN_ACTION_ID = 'default';
export const SNOOZE_ACTION_ID = 'snooze';

export const androidChannel: AndroidChannel = {
  id: 'reminders',
  name: strings.reminders.title,
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

export const iosCategory: IOSNotificationCategory = {
  id: 'reminder',
  actions: [{ id: SNOOZE_ACTION_ID, title: strings.reminders.snooze }],
};

const payloadSchema = z.object({
  id: z.string(),
  fireAt: z.coerce.number(),
  title: z.string(),
  body: z.string(),
  messageId: z.string(),
});

/** Android parses the title and the body as HTML; iOS shows them verbatim. */
function formatText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

export function buildNotification(scheduled: ScheduledNotification): Notification {
  const body = formatText(scheduled.body);
  return {
    id: scheduled.id,
    title: formatText(scheduled.title),
    body,
    data: { ...scheduled, fireAt: String(scheduled.fireAt) },
    android: {
      channelId: androidChannel.id,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: OPEN_ACTION_ID },
      actions: [{ title: strings.reminders.snooze, pressAction: { id: SNOOZE_ACTION_ID } }],
      // Android 7 has no channels and reads these from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    ios: { categoryId: iosCategory.id, sound: 'default' },
  };
}

/** Returns the unescaped values that were passed to `buildNotification`. */
export function parseNotification(notification: Notification): ScheduledNotification {
  return payloadSchema.parse(notification.data);
}
