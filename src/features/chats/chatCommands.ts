import {
  chatFieldsSchema,
  deleteChatRow,
  insertChat,
  updateChatFields,
  type ChatFields,
} from '../../entities/chat';
import { getNextSortKey, sweepUnownedFiles } from '../../entities/message';
import type { AppContext } from '../../shared/context';
import { createId } from '../../shared/lib';

/** Resolves to the new chat's id. */
export async function addChat(
  { database, clock, changes }: AppContext,
  fields: ChatFields,
): Promise<string> {
  const now = clock.now();
  const chat = {
    ...chatFieldsSchema.parse(fields),
    id: createId(),
    createdAt: now,
    updatedAt: now,
  };
  await database.write(async (sql) =>
    insertChat(sql, { ...chat, sortOrder: await getNextSortKey(sql, now) }),
  );
  changes.publish({ type: 'chat-changed' });
  return chat.id;
}

export async function editChat(
  { database, clock, changes }: AppContext,
  chatId: string,
  fields: ChatFields,
): Promise<void> {
  const validFields = chatFieldsSchema.parse(fields);
  await database.write((sql) => updateChatFields(sql, chatId, validFields, clock.now()));
  changes.publish({ type: 'chat-changed' });
}

export async function removeChat(context: AppContext, chatId: string): Promise<void> {
  await context.database.write((sql) => deleteChatRow(sql, chatId));
  context.changes.publish({ type: 'chat-changed' });
  await sweepUnownedFiles(context);
}
