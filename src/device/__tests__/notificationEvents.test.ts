import { setImmediate as flushPromises } from 'node:timers/promises';
import { loadSchedulerOverFakeNotifee } from '../../../test/fakes/notifee';

const PRESSED = { type: 'pressed', notificationId: 'n1', messageId: 'm1' };
const SNOOZED = { ...PRESSED, type: 'snoozed' };

async function loadDeviceWithReminder(platform) {
  const device = loadSchedulerOverFakeNotifee(platform);
  await device.scheduler.schedule('n1', Date.now() + 60_000, 'Work', 'Call the vet', 'm1');
  const { notification } = device.phone.triggers.get('n1');
  return {
    ...device,
    notification,
    press: { notification, pressAction: { id: 'default' } },
    snooze: { notification, pressAction: { id: 'snooze' } },
  };
}

describe.each(['android', 'ios'])('on %s', (platform) => {
  let device;
  let listener;
  beforeEach(async () => {
    device = await loadDeviceWithReminder(platform);
    listener = jest.fn().mockResolvedValue(undefined);
  });

  it('delivers a press in the background', async () => {
    device.scheduler.setEventListener(listener);
    await device.emitBackgroundEvent('PRESS', device.press);
    expect(listener.mock.calls).toEqual([[PRESSED]]);
  });

  it('delivers a press that arrives only as the initial notification', async () => {
    device.phone.initialNotification = device.press;
    device.scheduler.setEventListener(listener);
    await flushPromises();
    expect(listener.mock.calls).toEqual([[PRESSED]]);
  });

  it('delivers a press once when every source reports it', async () => {
    device.phone.initialNotification = device.press;
    device.scheduler.setEventListener(listener);
    await device.emitBackgroundEvent('PRESS', device.press);
    device.emitForegroundEvent('PRESS', device.press);
    await flushPromises();
    expect(listener.mock.calls).toEqual([[PRESSED]]);
  });

  it('does not report a Snooze that started the process as a press', async () => {
    device.phone.initialNotification = device.snooze;
    device.scheduler.setEventListener(listener);
    await device.emitBackgroundEvent('ACTION_PRESS', device.snooze);
    await flushPromises();
    expect(listener.mock.calls).toEqual([[SNOOZED]]);
  });

  it('ignores unrelated events', async () => {
    const { notification } = device;
    device.scheduler.setEventListener(listener);
    await device.emitBackgroundEvent('DISMISSED', { notification });
    await device.emitBackgroundEvent('TRIGGER_NOTIFICATION_CREATED', { notification });
    await device.emitBackgroundEvent('APP_BLOCKED', { blocked: true });
    expect(listener).not.toHaveBeenCalled();
  });
});

it('ignores the launch intent that Android replays from Recents', async () => {
  const device = await loadDeviceWithReminder('android');
  const listener = jest.fn();
  device.phone.initialNotification = { notification: device.notification };
  device.scheduler.setEventListener(listener);
  await flushPromises();
  expect(listener).not.toHaveBeenCalled();
});

it('keeps the headless task alive while an earlier duplicate is being handled', async () => {
  const device = await loadDeviceWithReminder('android');
  let finishListener;
  device.phone.initialNotification = device.snooze;
  device.scheduler.setEventListener(() => new Promise((resolve) => (finishListener = resolve)));
  await flushPromises();

  const onTaskEnd = jest.fn();
  const task = device.emitBackgroundEvent('ACTION_PRESS', device.snooze).then(onTaskEnd);
  await flushPromises();
  expect(onTaskEnd).not.toHaveBeenCalled();

  finishListener();
  await task;
  expect(onTaskEnd).toHaveBeenCalled();
});
