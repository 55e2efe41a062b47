import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { findMessage, type MessageWindow } from '../entities/message';
import { queryKeys, type AppContext, type DataChange } from '../shared/context';

export function createQueryClient(onError: (error: Error) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    // Data changes only through this app, so a result is fresh until a change invalidates it.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
}

function listAffectedKeys(change: DataChange): QueryKey[] {
  const { chatList, chats, reminders, search, storageUsage, allNotes } = queryKeys;
  switch (change.type) {
    case 'draft-changed':
    case 'checklist-ticked':
      return [chatList];
    case 'tray-changed':
      return [queryKeys.tray(change.chatId), chatList, storageUsage];
    case 'note-added':
      return [queryKeys.timeline(change.chatId), chatList, search, storageUsage];
    case 'pins-changed':
      return [queryKeys.notes(change.chatId), chatList];
    case 'note-changed':
      return [queryKeys.notes(change.chatId), chatList, reminders, search, storageUsage];
    case 'reminders-changed':
      return [allNotes, reminders];
    case 'chat-changed':
    case 'backup-restored':
      return [chatList, chats, allNotes, reminders, search, storageUsage];
  }
}

async function refreshMessage(
  client: QueryClient,
  { database }: AppContext,
  chatId: string,
  messageId: string,
): Promise<void> {
  const updated = await database.read((sql) => findMessage(sql, messageId));
  if (!updated) return;
  client.setQueriesData<MessageWindow>(
    { queryKey: queryKeys.timeline(chatId) },
    (messageWindow) =>
      messageWindow && {
        ...messageWindow,
        messages: messageWindow.messages.map((message) =>
          message.id === messageId ? updated : message,
        ),
      },
  );
}

/** Re-reads only what `change` can have affected. */
export function refreshQueries(client: QueryClient, context: AppContext, change: DataChange): void {
  for (const queryKey of listAffectedKeys(change)) {
    client.invalidateQueries({ queryKey }).catch(context.logError);
  }
  if (change.type === 'checklist-ticked') {
    refreshMessage(client, context, change.chatId, change.messageId).catch(context.logError);
  }
}
