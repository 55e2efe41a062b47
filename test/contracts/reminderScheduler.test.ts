import { loadSchedulerOverFakeNotifee } from '../fakes/notifee';
import { createMemoryScheduler } from '../support/memoryScheduler';
import { createTestClock } from '../support/testClock';

const MINUTE_MS = 60_000;

function createMemoryDriver(clock) {
  const scheduler = createMemoryScheduler(clock);
  return {
    scheduler,
    deliverDue: scheduler.deliverDue,
    press: scheduler.press,
    snooze: scheduler.snooze,
    setPromptResponse(permission) {
      scheduler.permission = permission;
    },
  };
}

function createNotifeeDriver(clock, platform) {
  jest.spyOn(Date, 'now').mockImplementation(clock.now);
  const { scheduler, phone, deliverDue, emitForegroundEvent } =
    loadSchedulerOverFakeNotifee(platform);

  function emitPress(eventType, actionId, notificationId) {
    const notification = phone.displayed.find(({ id }) => id === notificationId);
    emitForegroundEvent(eventType, { notification, pressAction: { id: actionId } });
  }

  return {
    scheduler,
    deliverDue,
    press: (id) => emitPress('PRESS', 'default', id),
    snooze: (id) => emitPress('ACTION_PRESS', 'snooze', id),
    setPromptResponse(permission) {
      phone.promptResponse = permission;
    },
  };
}

describe.each([
  ['in-memory scheduler', createMemoryDriver],
  ['Notifee adapter on Android', (clock) => createNotifeeDriver(clock, 'android')],
  ['Notifee adapter on iOS', (clock) => createNotifeeDriver(clock, 'ios')],
])('ReminderScheduler: %s', (_name, createDriver) => {
  let clock;
  let driver;
  let scheduler;
  let events;

  beforeEach(() => {
    clock = createTestClock();
    driver = createDriver(clock);
    scheduler = driver.scheduler;
    events = [];
    scheduler.setEventListener(async (event) => events.push(event));
  });

  async function scheduleIn(delayMs, id, body = 'Call the vet') {
    const entry = {
      id,
      fireAt: clock.now() + delayMs,
      title: '💼 R&D',
      body,
      messageId: `message-${id}`,
    };
    await scheduler.schedule(id, entry.fireAt, entry.title, body, entry.messageId);
    return entry;
  }

  async function advanceAndDeliver(durationMs) {
    clock.advance(durationMs);
    await driver.deliverDue();
  }

  it('lists the values that were scheduled', async () => {
    const entry = await scheduleIn(MINUTE_MS, 'a', 'a < b & <i>c</i>\n&amp;');
    expect(await scheduler.listScheduled()).toEqual([entry]);
  });

  it('replaces a notification with the same id', async () => {
    await scheduleIn(MINUTE_MS, 'a');
    const replacement = await scheduleIn(2 * MINUTE_MS, 'a', 'Edited');
    expect(await scheduler.listScheduled()).toEqual([replacement]);
  });

  it.each([0, -1])('rejects a fireAt %i ms from now', async (delayMs) => {
    await expect(scheduleIn(delayMs, 'a')).rejects.toThrow('future');
  });

  it('delivers nothing before fireAt', async () => {
    await scheduleIn(MINUTE_MS, 'a');
    await advanceAndDeliver(MINUTE_MS - 1);
    expect(events).toEqual([]);
  });

  it('lists a due notification until it is delivered', async () => {
    const entry = await scheduleIn(MINUTE_MS, 'a');
    clock.advance(2 * MINUTE_MS);
    expect(await scheduler.listScheduled()).toEqual([entry]);
    await driver.deliverDue();
    expect(await scheduler.listScheduled()).toEqual([]);
  });

  it('delivers the other notifications of a minute when one is cancelled', async () => {
    for (const id of ['a', 'b', 'c']) {
      await scheduleIn(MINUTE_MS, id);
    }
    await scheduler.cancel('b');
    await advanceAndDeliver(MINUTE_MS);
    expect(events).toEqual([
      { type: 'delivered', notificationId: 'a', messageId: 'message-a' },
      { type: 'delivered', notificationId: 'c', messageId: 'message-c' },
    ]);
  });

  it('accepts the cancellation of an unknown id', async () => {
    const entry = await scheduleIn(MINUTE_MS, 'a');
    await scheduler.cancel('unknown');
    expect(await scheduler.listScheduled()).toEqual([entry]);
  });

  it.each([
    ['press', 'pressed'],
    ['snooze', 'snoozed'],
  ])("reports a %s with its notification's messageId", async (action, type) => {
    await scheduleIn(MINUTE_MS, 'a');
    await scheduleIn(MINUTE_MS, 'b');
    await advanceAndDeliver(MINUTE_MS);
    events = [];
    await driver[action]('b');
    await driver[action]('a');
    expect(events).toEqual([
      { type, notificationId: 'b', messageId: 'message-b' },
      { type, notificationId: 'a', messageId: 'message-a' },
    ]);
  });

  it.each([
    ['granted', true],
    ['denied', false],
  ])('reports a %s permission', async (permission, notificationsAllowed) => {
    driver.setPromptResponse(permission);
    expect(await scheduler.requestPermission()).toBe(permission);
    expect(await scheduler.getStatus()).toEqual({ notificationsAllowed, exactAlarmsAllowed: true });
  });
});
