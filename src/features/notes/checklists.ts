import { formatSource, parseSource, updateItemDone } from '../../entities/message';
import type { AppContext } from '../../shared/context';
import { parseListLine } from '../../shared/markup';
import { clearTicks, updateNoteContent } from './writeNotes';

export async function setItemDone(
  { database, changes }: AppContext,
  messageId: string,
  itemId: string,
  done: boolean,
): Promise<void> {
  const chatId = await database.write((sql) => updateItemDone(sql, messageId, itemId, done));
  if (chatId === null) throw new Error(`Message ${messageId} has no checklist item ${itemId}`);
  changes.publish({ type: 'checklist-ticked', chatId, messageId });
}

export function untickAllItems(context: AppContext, messageId: string): Promise<void> {
  return updateNoteContent(context, messageId, clearTicks);
}

export function removeTickedItems(context: AppContext, messageId: string): Promise<void> {
  return updateNoteContent(context, messageId, (content) => {
    const lines = formatSource(content).split('\n');
    return parseSource(lines.filter((line) => !parseListLine(line).done).join('\n'));
  });
}
