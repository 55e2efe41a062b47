import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { ReminderScheduler, SchedulerStatus } from '../../shared/ports';
import {
  androidChannel,
  buildNotification,
  iosCategory,
  parseNotification,
} from './notificationContent';
import { setEventListener } from './notificationEvents';

async function getStatus(): Promise<SchedulerStatus> {
  const settings = await notifee.getNotificationSettings();
  const isAuthorized = settings.authorizationStatus === AuthorizationStatus.AUTHORIZED;
  const isChannelBlocked = await notifee.isChannelBlocked(androidChannel.id);
  return {
    notificationsAllowed: isAuthorized && !isChannelBlocked,
    exactAlarmsAllowed: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

export const reminderScheduler: ReminderScheduler = {
  async schedule(id, fireAt, title, body, messageId) {
    // Each call is idempotent, and does nothing on the other platform.
    await notifee.createChannel(androidChannel);
    await notifee.setNotificationCategories([iosCategory]);

    // Without the permission, Notifee accepts an exact alarm and never sets it.
    const { exactAlarmsAllowed } = await getStatus();
    const alarmType = exactAlarmsAllowed
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(
      buildNotification({ id, fireAt, title, body, messageId }),
      { type: TriggerType.TIMESTAMP, timestamp: fireAt, alarmManager: { type: alarmType } },
    );
  },

  cancel: (id) => notifee.cancelNotification(id),

  async listScheduled() {
    const triggers = await notifee.getTriggerNotifications();
    return triggers.map(({ notification }) => parseNotification(notification));
  },

  async requestPermission() {
    await notifee.requestPermission();
    const { notificationsAllowed } = await getStatus();
    return notificationsAllowed ? 'granted' : 'denied';
  },

  getStatus,

  // Notifee's method does nothing on iOS.
  openNotificationSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

  setEventListener,
};
