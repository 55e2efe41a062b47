import { findPinnedMessage } from '../src/entities/message';
import { removeChat } from '../src/features/chats/chatCommands';
import { listChatOverviews } from '../src/features/chats/chatOverviews';
import { deleteNote, moveNote, setItemDone } from '../src/features/notes';
import { listReminderOverviews } from '../src/features/reminders/reminderOverviews';
import { addEveryKindOfContent } from './support/backups';
import { createTestContext, listNotes, searchNotes } from './support/testContext';

const GROWING_TABLE_SCAN =
  /^SCAN (messages|last|parent|reply|pinned|checklist_items|attachments|reminders|link_previews|search_texts)\b(?!.*reminders_to_notify)/;

const planSteps = [];

beforeAll(async () => {
  const context = await createTestContext();
  const { connection, sqlite } = context.databaseFile;
  const executeSpy = jest.spyOn(connection, 'execute');

  await addEveryKindOfContent(context);
  const [chat, otherChat] = await context.database.read(listChatOverviews);
  const [note] = await listNotes(context, chat.id);
  await context.database.read((sql) => findPinnedMessage(sql, chat.id, 0));
  await context.database.read(listReminderOverviews);
  await searchNotes(context, 'eggs', chat.id);
  await setItemDone(context, note.id, note.items[0].id, false);
  await moveNote(context, note.id, otherChat.id);
  await deleteNote(context, note.id);
  await removeChat(context, chat.id);

  for (const statement of new Set(executeSpy.mock.calls.map(([sql]) => sql))) {
    planSteps.push(
      ...sqlite
        .selectObjects(`EXPLAIN QUERY PLAN ${statement}`)
        .map(({ detail }) => ({ detail, statement })),
    );
  }
});

it('reads the timeline as a range of the chat index', () => {
  expect(planSteps.map(({ detail }) => detail)).toContain(
    'SEARCH messages USING INDEX messages_by_chat (chat_id=? AND deleted=? AND rowid<?)',
  );
});

it('scans no table that grows with the notes', () => {
  expect(planSteps.filter(({ detail }) => GROWING_TABLE_SCAN.test(detail))).toEqual([]);
});

it('sorts nothing but the chat list', () => {
  expect(
    planSteps.filter(
      ({ detail, statement }) =>
        /TEMP B-TREE FOR (LAST TERM OF )?ORDER BY/.test(detail) && !/FROM chats/.test(statement),
    ),
  ).toEqual([]);
});
