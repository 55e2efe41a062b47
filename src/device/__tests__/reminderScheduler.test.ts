import { loadSchedulerOverFakeNotifee } from '../../../test/fakes/notifee';

async function scheduleReminder({ scheduler, phone }, body = 'Call the vet') {
  await scheduler.schedule('n1', Date.now() + 60_000, 'R&D', body, 'm1');
  return phone.triggers.get('n1');
}

describe('on Android', () => {
  let device;
  beforeEach(() => {
    device = loadSchedulerOverFakeNotifee('android');
  });

  it('sets an exact alarm that fires in Doze', async () => {
    const { trigger } = await scheduleReminder(device);
    expect(trigger.alarmManager.type).toBe(device.AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE);
  });

  it('sets an inexact alarm when exact alarms are refused', async () => {
    device.phone.exactAlarmsAllowed = false;
    const { trigger } = await scheduleReminder(device);
    expect(trigger.alarmManager.type).toBe(device.AlarmType.SET_AND_ALLOW_WHILE_IDLE);
    expect(device.phone.alarmIds).toContain('n1');
  });

  it('reports refused exact alarms separately from notifications', async () => {
    Object.assign(device.phone, { permission: 'granted', exactAlarmsAllowed: false });
    expect(await device.scheduler.getStatus()).toEqual({
      notificationsAllowed: true,
      exactAlarmsAllowed: false,
    });
  });

  it('escapes the title and the body as HTML', async () => {
    const { notification } = await scheduleReminder(device, 'a < b & <i>c</i>\nd');
    const expectedBody = 'a &lt; b &amp; &lt;i&gt;c&lt;/i&gt;<br>d';
    expect(notification).toMatchObject({
      title: 'R&amp;D',
      body: expectedBody,
      android: { style: { text: expectedBody } },
    });
  });

  it('posts to an audible channel that exists', async () => {
    const { notification } = await scheduleReminder(device);
    expect(device.phone.channels.get(notification.android.channelId)).toMatchObject({
      name: 'Reminders',
      sound: 'default',
    });
  });

  it('uses the monochrome small icon', async () => {
    const { notification } = await scheduleReminder(device);
    expect(notification.android.smallIcon).toBe('ic_notification');
  });

  it('launches the app for a press and not for Snooze', async () => {
    const { notification } = await scheduleReminder(device);
    expect(notification.android.pressAction.launchActivity).toBe('default');
    expect(notification.android.actions).toEqual([
      { title: 'Snooze 10 min', pressAction: { id: 'snooze' } },
    ]);
  });

  it('treats a blocked channel as a denied permission', async () => {
    device.phone.isChannelBlocked = true;
    expect(await device.scheduler.requestPermission()).toBe('denied');
  });

  it('opens the notification settings', async () => {
    await device.scheduler.openNotificationSettings();
    expect(device.nativeModule.openNotificationSettings).toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  let device;
  beforeEach(() => {
    device = loadSchedulerOverFakeNotifee('ios');
  });

  it('leaves the title and the body unescaped', async () => {
    const { notification } = await scheduleReminder(device, 'a < b & <i>c</i>');
    expect(notification).toMatchObject({ title: 'R&D', body: 'a < b & <i>c</i>' });
  });

  it('registers a category whose Snooze action has no foreground option', async () => {
    const { notification } = await scheduleReminder(device);
    expect(device.phone.categories).toEqual([
      { id: notification.ios.categoryId, actions: [{ id: 'snooze', title: 'Snooze 10 min' }] },
    ]);
  });

  it("opens the app's settings page", async () => {
    await device.scheduler.openNotificationSettings();
    expect(device.Linking.openSettings).toHaveBeenCalled();
  });
});

it.each(['android', 'ios'])('prompts only in requestPermission on %s', async (platform) => {
  const device = loadSchedulerOverFakeNotifee(platform);
  device.scheduler.setEventListener(jest.fn());
  await device.scheduler.getStatus();
  await device.scheduler.listScheduled();
  await scheduleReminder(device);
  expect(device.phone.promptCount).toBe(0);

  await device.scheduler.requestPermission();
  expect(device.phone.promptCount).toBe(1);
});
