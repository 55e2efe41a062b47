import { addFilesToTray } from '../../src/features/attachments/importFiles';
import { addChat } from '../../src/features/chats/chatCommands';
import { editNote, sendNote, setNotePinned } from '../../src/features/notes';
import { getQuickChoiceTime } from '../../src/features/reminders/quickChoices';
import { setReminder } from '../../src/features/reminders/reminderCommands';
import { CHAT_COLORS } from '../../src/shared/colors';
import type { AppContext } from '../../src/shared/context';
import { registerPickedFile } from '../standins/picker';
import { drawPhoto } from './drawPhoto';

const HOUR_MS = 60 * 60_000;

/** Adds a few realistic chats through the app's own use cases. */
export async function addShowcaseNotes(appContext: AppContext): Promise<void> {
  const now = appContext.clock.now();
  let hoursAgo = 0;
  const context = {
    ...appContext,
    clock: { ...appContext.clock, now: () => now - hoursAgo * HOUR_MS },
  };

  async function sendWithFiles(chatId: string, source: string, files: File[], replyToId?: string) {
    await addFilesToTray(
      context,
      chatId,
      await Promise.all(files.map(registerPickedFile)),
      () => undefined,
    );
    return sendNote(context, chatId, source, replyToId);
  }

  hoursAgo = 11 * 24;
  const reading = await addChat(context, {
    name: 'Reading',
    emoji: '📚',
    color: CHAT_COLORS.purple,
  });
  await sendWithFiles(reading, '', [
    await drawPhoto('cover.jpg', '#C9B8F0', '#54408F'),
    await drawPhoto('page.jpg', '#9CCBEA', '#2F6690'),
  ]);

  hoursAgo = 4 * 24;
  const lisbon = await addChat(context, { name: 'Lisbon', emoji: '✈️', color: CHAT_COLORS.teal });
  await setNotePinned(
    context,
    await sendNote(context, lisbon, 'Café by the tram stop opens at 7'),
    true,
  );
  await sendWithFiles(lisbon, '', [
    new File(['Gate 12, seat 14A'], 'boarding-pass.txt', { type: 'text/plain' }),
  ]);

  hoursAgo = 24;
  const ideas = await addChat(context, { name: 'Ideas', emoji: '💡', color: CHAT_COLORS.yellow });
  await sendNote(context, ideas, 'A shelf that folds into the wall');
  const groceries = await addChat(context, {
    name: 'Groceries',
    emoji: '🛒',
    color: CHAT_COLORS.green,
  });
  await setNotePinned(
    context,
    await sendNote(context, groceries, 'Bakery closes at 14:00 on Sundays'),
    true,
  );
  await sendWithFiles(groceries, 'This brand, **not** the blue one', [
    await drawPhoto('front.jpg', '#F0B678', '#A8482F'),
    await drawPhoto('back.jpg', '#C4DE9B', '#3F7046'),
  ]);

  hoursAgo = 2;
  const work = await addChat(context, { name: 'Work', emoji: '💼', color: CHAT_COLORS.blue });
  await sendNote(
    context,
    work,
    'Because of the painters, Ana moved the review to the cafeteria on the 2nd floor',
  );
  const budget = await sendNote(context, work, 'Send the **Q1 budget** by Friday');
  await setNotePinned(context, budget, true);
  const reply = await sendWithFiles(
    work,
    'Travel is missing',
    [new File(['item,cost\n'.repeat(4900)], 'budget-v3.csv', { type: 'text/csv' })],
    budget,
  );
  await editNote(context, reply, 'Travel is *still* missing');
  await sendNote(context, work, 'https://example.org/standups');

  hoursAgo = 0;
  const market = await sendNote(
    context,
    groceries,
    'Saturday market\n[x] Oat milk\n[ ] Sourdough\n[ ] Tomatoes, 1 kg',
  );
  await setReminder(context, market, getQuickChoiceTime('tomorrow', now));
}
