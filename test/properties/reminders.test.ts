import fc from 'fast-check';
import { editChat, removeChat } from '../../src/features/chats/chatCommands';
import { deleteNote, editNote, moveNote, sendNote } from '../../src/features/notes';
import { reconcileReminders } from '../../src/features/reminders/reconcile';
import { removeReminder, setReminder } from '../../src/features/reminders/reminderCommands';
import { upsertReminder } from '../../src/entities/reminder';
import { createChat, createTestContext } from '../support/testContext';

const MINUTE_MS = 60_000;

/** Each action runs on the app and on the model's `note` or `chat`. */
const ACTIONS = {
  async set({ context }, { note, minutes }) {
    note.fireAt = context.clock.now() + minutes * MINUTE_MS + note.uniqueOffsetMs;
    await setReminder(context, note.id, note.fireAt).catch((error) =>
      expect(error.message).toMatch('didn’t schedule'),
    );
  },
  remove({ context }, { note }) {
    note.fireAt = null;
    return removeReminder(context, note.id);
  },
  edit({ context }, { note }) {
    note.body += '!';
    return editNote(context, note.id, note.body);
  },
  move({ context }, { note, chat }) {
    note.chat = chat;
    return moveNote(context, note.id, chat.id);
  },
  delete(state, { note }) {
    state.notes = state.notes.filter((other) => other !== note);
    return deleteNote(state.context, note.id);
  },
  renameChat({ context }, { chat, minutes }) {
    chat.name = `Chat ${minutes}`;
    return editChat(context, chat.id, { name: chat.name, emoji: '💼', color: '#3B82F6' });
  },
  async deleteChat(state, { chat }) {
    state.notes = state.notes.filter((note) => note.chat !== chat);
    await removeChat(state.context, chat.id);
    chat.id = await createChat(state.context, chat.name);
  },
  advanceClock: ({ context }, { minutes }) => context.clock.advance(minutes * MINUTE_MS),
  wipeSchedule: ({ context }) => context.scheduler.clearSchedule(),
  async restart(state) {
    state.context = await createTestContext(state.context);
    await reconcileReminders(state.context, { rearmAll: true });
  },
};

async function createState(reminderCount) {
  const context = await createTestContext();
  const chats = [];
  for (const name of ['A', 'B', 'C', 'D', 'E']) {
    chats.push({ name, id: await createChat(context, name) });
  }
  const notes = [];
  for (let index = 0; index < reminderCount; index += 1) {
    const chat = chats[index % chats.length];
    const body = `note ${index}`;
    const id = await sendNote(context, chat.id, body);
    const uniqueOffsetMs = 10_000 + index;
    const fireAt = context.clock.now() + index * 2 * MINUTE_MS + uniqueOffsetMs;
    await context.database.write((sql) =>
      upsertReminder(sql, { messageId: id, fireAt, state: 'scheduled' }),
    );
    notes.push({ id, chat, body, fireAt, uniqueOffsetMs });
  }
  await reconcileReminders(context);
  return { context, chats, notes };
}

async function runStep(state, step) {
  const { scheduler } = state.context;
  const note = state.notes[step.index % state.notes.length];
  if (!note) return;
  const failingSpy =
    step.failingMethod &&
    jest.spyOn(scheduler, step.failingMethod).mockRejectedValue(new Error('Injected failure'));
  await ACTIONS[step.action](state, {
    ...step,
    note,
    chat: state.chats[step.minutes % state.chats.length],
  });
  if (failingSpy) {
    await reconcileReminders(state.context);
    failingSpy.mockRestore();
  }
}

/** Lets the phone deliver everything that is due, also what was beyond the 50 armed. */
async function deliverDueReminders({ context, notes }) {
  const hasDueNotes = () =>
    notes.some((note) => note.fireAt !== null && note.fireAt <= context.clock.now());
  for (let round = 0; round === 0 || hasDueNotes(); round += 1) {
    expect(round).toBeLessThan(10);
    await reconcileReminders(context);
    if (round > 0) context.clock.advance(MINUTE_MS);
    await context.scheduler.deliverDue();
    for (const { messageId } of context.scheduler.delivered.splice(0)) {
      const note = notes.find(({ id }) => id === messageId);
      // Fails for a reminder that is early, removed or already delivered.
      expect(note?.fireAt).toBeLessThanOrEqual(context.clock.now());
      note.fireAt = null;
    }
  }
}

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  index: fc.nat(),
  minutes: fc.integer({ min: 1, max: 150 }),
  failingMethod: fc.constantFrom(null, null, 'schedule', 'cancel'),
});

it('arms the nearest 50 reminders with their current text, and fires each live one once', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(3, 55, 200),
      fc.array(stepArbitrary, { minLength: 10, maxLength: 20 }),
      async (reminderCount, steps) => {
        const state = await createState(reminderCount);
        const compareFireTimes = (first, second) => first.fireAt - second.fireAt;
        for (const step of steps) {
          await runStep(state, step);
          await deliverDueReminders(state);
          await reconcileReminders(state.context);

          const expected = state.notes
            .filter((note) => note.fireAt !== null)
            .sort(compareFireTimes)
            .slice(0, 50)
            .map(({ id, fireAt, body, chat }) => ({
              messageId: id,
              fireAt,
              body,
              title: `💼 ${chat.name}`,
            }));
          expect(
            (await state.context.scheduler.listScheduled()).sort(compareFireTimes),
          ).toMatchObject(expected);
        }
      },
    ),
    { seed: 21, numRuns: 20 },
  ));
