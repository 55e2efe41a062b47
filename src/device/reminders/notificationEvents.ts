import notifee, { EventType, type Event } from '@notifee/react-native';
import type { NotificationEvent } from '../../shared/ports';
import { OPEN_ACTION_ID, parseNotification, SNOOZE_ACTION_ID } from './notificationContent';

function getEventType({ type, detail }: Event): NotificationEvent['type'] | null {
  if (type === EventType.DELIVERED) {
    return 'delivered';
  }
  if (detail.pressAction?.id === OPEN_ACTION_ID) {
    return 'pressed';
  }
  if (detail.pressAction?.id === SNOOZE_ACTION_ID) {
    return 'snoozed';
  }
  // Includes the old launch intent that Android replays from Recents, without a `pressAction`.
  return null;
}

export function setEventListener(listener: (event: NotificationEvent) => Promise<void>): void {
  // A press that starts the app can arrive both as an event and as the initial notification.
  // Duplicates share one promise, so the background task lives until the listener has finished.
  const results = new Map<string, Promise<void>>();

  async function dispatchEvent(event: Event): Promise<void> {
    const type = getEventType(event);
    if (type === null || !event.detail.notification) {
      return;
    }
    const { id, messageId } = parseNotification(event.detail.notification);
    const eventKey = `${type}:${id}`;
    if (!results.has(eventKey)) {
      results.set(eventKey, listener({ type, notificationId: id, messageId }));
    }
    await results.get(eventKey);
  }

  async function dispatchInitialNotification(): Promise<void> {
    const detail = await notifee.getInitialNotification();
    if (detail) {
      await dispatchEvent({ type: EventType.PRESS, detail });
    }
  }

  notifee.onBackgroundEvent(dispatchEvent);
  notifee.onForegroundEvent((event) => void dispatchEvent(event));
  void dispatchInitialNotification();
}
