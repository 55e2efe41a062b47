import type {
  NotificationEvent,
  ReminderScheduler,
  ScheduledNotification,
} from '../../src/shared/ports';
import { getSimulatedTime, openSettingsPage, useSimulator } from '../simulator';

const POLL_INTERVAL_MS = 250;

let eventListener: ((event: NotificationEvent) => Promise<void>) | null = null;

function emitEvent(
  type: NotificationEvent['type'],
  { id, messageId }: ScheduledNotification,
): void {
  void eventListener?.({ type, notificationId: id, messageId });
}

function deliverDueNotifications(): void {
  const { pendingNotifications, shownNotifications, notificationsAllowed } =
    useSimulator.getState();
  const due = pendingNotifications.filter(({ fireAt }) => fireAt <= getSimulatedTime());
  if (due.length === 0) return;
  const delivered = notificationsAllowed ? due : [];
  useSimulator.setState({
    pendingNotifications: pendingNotifications.filter((entry) => !due.includes(entry)),
    shownNotifications: [...shownNotifications, ...delivered],
  });
  delivered.forEach((notification) => emitEvent('delivered', notification));
}

export function closeNotification(
  notification: ScheduledNotification,
  action?: 'pressed' | 'snoozed',
): void {
  useSimulator.setState(({ shownNotifications }) => ({
    shownNotifications: shownNotifications.filter(({ id }) => id !== notification.id),
  }));
  if (action) emitEvent(action, notification);
}

function listOtherPending(id: string): ScheduledNotification[] {
  return useSimulator.getState().pendingNotifications.filter((entry) => entry.id !== id);
}

export const scheduler: ReminderScheduler = {
  async schedule(id, fireAt, title, body, messageId) {
    if (fireAt <= getSimulatedTime()) throw new Error(`fireAt ${fireAt} is not in the future`);
    useSimulator.setState({
      pendingNotifications: [...listOtherPending(id), { id, fireAt, title, body, messageId }],
    });
  },
  async cancel(id) {
    useSimulator.setState({ pendingNotifications: listOtherPending(id) });
  },
  listScheduled: async () => useSimulator.getState().pendingNotifications,
  requestPermission: async () =>
    useSimulator.getState().notificationsAllowed ? 'granted' : 'denied',
  async getStatus() {
    const { notificationsAllowed, exactAlarmsAllowed } = useSimulator.getState();
    return { notificationsAllowed, exactAlarmsAllowed };
  },
  openNotificationSettings: () => openSettingsPage('notifications'),
  openExactAlarmSettings: () => openSettingsPage('exact alarms'),
  setEventListener(listener) {
    eventListener = listener;
    setInterval(deliverDueNotifications, POLL_INTERVAL_MS);
    useSimulator.subscribe(deliverDueNotifications);
    deliverDueNotifications();
  },
};
