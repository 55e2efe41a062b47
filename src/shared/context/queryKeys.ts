/** Key prefixes. A query appends its own parameters. */
export const queryKeys = {
  chatList: ['chat-list'],
  chats: ['chats'],
  reminders: ['reminders'],
  search: ['search'],
  storageUsage: ['storage-usage'],
  fileSizes: ['file-sizes'],
  linkPreviews: ['link-previews'],
  allNotes: ['notes'],
  notes: (chatId: string) => ['notes', chatId],
  timeline: (chatId: string) => ['notes', chatId, 'timeline'],
  tray: (chatId: string) => ['tray', chatId],
} as const;
