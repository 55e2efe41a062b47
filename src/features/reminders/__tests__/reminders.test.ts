import {
  createChat,
  createTestContext,
  readNote,
  selectRows,
  sendWithFiles,
} from '../../../../test/support/testContext';
import { PermissionDeniedError } from '../../../shared/ports';
import { editChat, removeChat } from '../../chats/chatCommands';
import { sendNote } from '../../notes';
import { getQuickChoiceTime, listQuickChoices } from '../quickChoices';
import { reconcileReminders } from '../reconcile';
import { applyNotificationEvent, removeReminder, setReminder } from '../reminderCommands';
import { startReminderSync } from '../reminderSync';

const MINUTE_MS = 60_000;

let context;
let chatId;
let messageId;
let fireAt;

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createTestContext();
  context.scheduler.setEventListener((event) => applyNotificationEvent(context, event));
  chatId = await createChat(context);
  messageId = await sendNote(context, chatId, 'Call the vet');
  fireAt = context.clock.now() + 2 * MINUTE_MS;
});

const readReminder = async () => (await readNote(context, messageId)).reminder;

async function deliverAfter(durationMs) {
  context.clock.advance(durationMs);
  await context.scheduler.deliverDue();
  return context.scheduler.delivered;
}

describe('setting', () => {
  it('refuses a past time', async () => {
    await expect(setReminder(context, messageId, context.clock.now())).rejects.toThrow(
      'That time has passed',
    );
  });

  it('refuses a time that passes during the permission prompt', async () => {
    context.scheduler.requestPermission = async () => {
      context.clock.advance(3 * MINUTE_MS);
      return 'granted';
    };
    await expect(setReminder(context, messageId, fireAt)).rejects.toThrow('That time has passed');
  });

  it('saves nothing when permission is denied', async () => {
    context.scheduler.permission = 'denied';
    await expect(setReminder(context, messageId, fireAt)).rejects.toThrow(PermissionDeniedError);
    expect(await readReminder()).toBeNull();
  });

  it('says so when the phone fails to schedule it', async () => {
    context.scheduler.schedule = () => Promise.reject(new Error('Alarm service failed'));
    await expect(setReminder(context, messageId, fireAt)).rejects.toThrow(
      'the phone didn’t schedule it',
    );
  });

  it('marks a removed reminder cancelled', async () => {
    await setReminder(context, messageId, fireAt);
    await removeReminder(context, messageId);
    expect(await selectRows(context, 'SELECT state FROM reminders')).toEqual([
      { state: 'cancelled' },
    ]);
  });
});

it.each([
  ['a < b & <i>c</i>', [], 'a < b & <i>c</i>'],
  ['**Shop**\n[ ] tea', [], 'Shop\ntea'],
  [`${'a'.repeat(99)}👨‍👩‍👧 more`, [], `${'a'.repeat(99)}👨‍👩‍👧`],
  ['[ ] tea\n[ ] rice', [], 'Checklist: tea, rice'],
  ['', ['a.jpg', 'b.jpg'], '2 photos'],
])('notifies of %j with files %j as %j', async (source, fileNames, body) => {
  await setReminder(context, await sendWithFiles(context, chatId, source, fileNames), fireAt);
  expect(await deliverAfter(2 * MINUTE_MS)).toMatchObject([{ title: '💼 Work', body }]);
});

it('delivers two of three reminders for the same minute after one chat is deleted', async () => {
  const otherIds = [
    await sendNote(context, await createChat(context), 'b'),
    await sendNote(context, await createChat(context), 'c'),
  ];
  for (const id of [messageId, ...otherIds]) await setReminder(context, id, fireAt);
  await removeChat(context, chatId);
  await reconcileReminders(context);
  expect((await deliverAfter(2 * MINUTE_MS)).map((notification) => notification.messageId)).toEqual(
    otherIds,
  );
});

it('delivers all of 60 reminders for the same minute', async () => {
  for (let index = 0; index < 60; index += 1) {
    await setReminder(context, await sendNote(context, chatId, `note ${index}`), fireAt);
  }
  await deliverAfter(2 * MINUTE_MS);
  const bodies = (await deliverAfter(5000)).map(({ body }) => body);
  expect([bodies.length, new Set(bodies).size]).toEqual([60, 60]);
});

describe('with a reminder set', () => {
  beforeEach(() => setReminder(context, messageId, fireAt));

  it('leaves a due notification for the phone to deliver', async () => {
    context.clock.advance(10 * MINUTE_MS);
    await reconcileReminders(context, { rearmAll: true });
    expect(await readReminder()).toMatchObject({ state: 'fired' });
    expect(await context.scheduler.listScheduled()).toMatchObject([{ fireAt }]);
  });

  it('re-arms an alarm that is still listed hours after it was due', async () => {
    context.clock.advance(180 * MINUTE_MS);
    await reconcileReminders(context);
    expect(await context.scheduler.listScheduled()).toMatchObject([
      { fireAt: context.clock.now() + 2000 },
    ]);
  });

  it('re-arms a listed alarm at launch', async () => {
    const schedule = jest.spyOn(context.scheduler, 'schedule');
    startReminderSync(context);
    await jest.advanceTimersByTimeAsync(0);
    expect(schedule).toHaveBeenCalledTimes(1);
  });

  it('refreshes the title when the chat is renamed', async () => {
    startReminderSync(context);
    await jest.advanceTimersByTimeAsync(0);
    await editChat(context, chatId, { name: 'Pets', emoji: '🐈', color: '#3B82F6' });
    await jest.advanceTimersByTimeAsync(0);
    expect(await context.scheduler.listScheduled()).toMatchObject([{ title: '🐈 Pets' }]);
  });

  it('marks it fired on time while the app is open, with no event from the phone', async () => {
    startReminderSync(context);
    await jest.advanceTimersByTimeAsync(0);
    context.clock.advance(2 * MINUTE_MS);
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    expect(await readReminder()).toMatchObject({ state: 'fired' });
  });

  it('snoozes for 10 minutes', async () => {
    const [{ id }] = await deliverAfter(2 * MINUTE_MS);
    await context.scheduler.snooze(id);
    expect(await context.scheduler.listScheduled()).toMatchObject([
      { fireAt: fireAt + 10 * MINUTE_MS },
    ]);
  });

  it('ignores Snooze on the notification of a reminder that has since been changed', async () => {
    const [{ id }] = await deliverAfter(2 * MINUTE_MS);
    await setReminder(context, messageId, fireAt + 60 * MINUTE_MS);
    await context.scheduler.snooze(id);
    expect(await readReminder()).toMatchObject({ fireAt: fireAt + 60 * MINUTE_MS });
  });
});

describe('quick choices in Berlin', () => {
  beforeAll(() => setTimeZone('Europe/Berlin'));

  it('keeps Tomorrow at 09:00 across a clock change', () => {
    expect(getQuickChoiceTime('tomorrow', Date.parse('2027-03-27T12:00Z'))).toBe(
      Date.parse('2027-03-28T07:00Z'),
    );
  });

  it.each([
    ['17:59', true],
    ['18:00', false],
  ])('at %s, offers This evening: %s', (time, expected) => {
    expect(listQuickChoices(Date.parse(`2027-01-08T${time}+01:00`)).includes('thisEvening')).toBe(
      expected,
    );
  });
});
