// Fakes Notifee's native module only, so that the library's own JavaScript validates every call.
const FOREGROUND_EVENT = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT = 'app.notifee.notification-event-background';

/** Loads a new copy of the adapter and of Notifee, which reads the platform when imported. */
export function loadSchedulerOverFakeNotifee(platform: 'android' | 'ios') {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, Linking, NativeModules, Platform } =
    jest.requireActual('react-native');

  const phone = {
    permission: 'undetermined',
    promptResponse: 'granted',
    promptCount: 0,
    isChannelBlocked: false,
    exactAlarmsAllowed: true,
    initialNotification: null,
    channels: new Map(),
    categories: [],
    /** Notifee's table. On Android an entry can exist without an alarm. */
    triggers: new Map(),
    alarmIds: new Set(),
    displayed: [],
  };

  const getSettings = async () => ({
    authorizationStatus: { granted: 1, denied: 0, undetermined: platform === 'ios' ? -1 : 0 }[
      phone.permission
    ],
    android: { alarm: Number(phone.exactAlarmsAllowed) },
  });

  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    openNotificationSettings: jest.fn(),
    getNotificationSettings: getSettings,
    getInitialNotification: async () => phone.initialNotification,
    getTriggerNotifications: async () => [...phone.triggers.values()],
    isChannelBlocked: async () => phone.isChannelBlocked,
    createChannel: async (channel) => phone.channels.set(channel.id, channel),
    async setNotificationCategories(categories) {
      phone.categories = categories;
    },
    async requestPermission() {
      if (phone.permission === 'undetermined') {
        phone.promptCount += 1;
        phone.permission = phone.promptResponse;
      }
      return getSettings();
    },
    async createTriggerNotification(notification, trigger) {
      phone.triggers.set(notification.id, { notification, trigger });
      const isExact = trigger.alarmManager?.type >= notifee.AlarmType.SET_EXACT;
      if (!isExact || phone.exactAlarmsAllowed) {
        phone.alarmIds.add(notification.id);
      }
    },
    async cancelNotification(id) {
      phone.triggers.delete(id);
      phone.alarmIds.delete(id);
    },
    cancelAllNotificationsWithIds: (ids) => Promise.all(ids.map(nativeModule.cancelNotification)),
  };

  const headlessTasks = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, createTask) => headlessTasks.set(name, createTask));
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  const notifee = jest.requireActual('@notifee/react-native');
  const { reminderScheduler } = jest.requireActual('../../src/device/reminders/reminderScheduler');

  function emitForegroundEvent(type: string, detail) {
    DeviceEventEmitter.emit(FOREGROUND_EVENT, { type: notifee.EventType[type], detail });
  }

  /** On Android, resolves when the headless task ends. */
  async function emitBackgroundEvent(type: string, detail) {
    const event = { type: notifee.EventType[type], detail };
    if (platform === 'android') {
      await headlessTasks.get(FOREGROUND_EVENT)()(event);
    } else {
      DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT, event);
    }
  }

  async function deliverDue() {
    for (const [id, { notification, trigger }] of phone.triggers) {
      if (phone.alarmIds.has(id) && trigger.timestamp <= Date.now()) {
        await nativeModule.cancelNotification(id);
        phone.displayed.push(notification);
        emitForegroundEvent('DELIVERED', { notification });
      }
    }
  }

  return {
    scheduler: reminderScheduler,
    phone,
    nativeModule,
    AlarmType: notifee.AlarmType,
    Linking,
    deliverDue,
    emitForegroundEvent,
    emitBackgroundEvent,
  };
}
