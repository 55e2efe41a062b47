export interface ScheduledNotification {
  id: string;
  fireAt: number;
  title: string;
  body: string;
  messageId: string;
}

export interface NotificationEvent {
  type: 'delivered' | 'pressed' | 'snoozed';
  notificationId: string;
  messageId: string;
}

export interface SchedulerStatus {
  /** False when the permission is denied or the reminder channel is blocked. */
  notificationsAllowed: boolean;
  exactAlarmsAllowed: boolean;
}

export interface ReminderScheduler {
  /** Replaces a pending notification with the same id. Rejects when `fireAt` is not in the future. */
  schedule(
    id: string,
    fireAt: number,
    title: string,
    body: string,
    messageId: string,
  ): Promise<void>;
  /** Succeeds when the id is unknown. */
  cancel(id: string): Promise<void>;
  /** Lists undelivered notifications, with the values that were passed to `schedule`. */
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Prompts if the system still allows it. A blocked channel counts as denied. */
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Never prompts. */
  getStatus(): Promise<SchedulerStatus>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /**
   * Called once, while the bundle loads. The listener receives each event once, whether the app
   * was open, in the background or closed. A background task lives until its promise settles.
   */
  setEventListener(listener: (event: NotificationEvent) => Promise<void>): void;
}
