import { filterUsedSortKeys, locateMessages, type MessageLocation } from '../../entities/message';
import type { SqlExecutor } from '../../shared/db';
import type { BackupNote } from './format';

export interface PreparedNote extends BackupNote {
  /** Whether the note takes over its own soft-deleted row. */
  hasTombstone: boolean;
}

async function locateNotesAndParents(
  sql: SqlExecutor,
  notes: BackupNote[],
): Promise<Map<string, MessageLocation>> {
  const ids = notes.flatMap(({ id, replyToId }) => (replyToId === null ? [id] : [id, replyToId]));
  return new Map((await locateMessages(sql, ids)).map((location) => [location.id, location]));
}

/** A note that was deleted here counts as missing, also while replies keep its empty row. */
function isNoteMissing(note: BackupNote, location: MessageLocation | undefined): boolean {
  return !location || (location.deleted === 1 && !note.deleted);
}

export async function filterMissingNotes(
  sql: SqlExecutor,
  notes: BackupNote[],
): Promise<BackupNote[]> {
  const locations = await locateNotesAndParents(sql, notes);
  return notes.filter((note) => isNoteMissing(note, locations.get(note.id)));
}

/**
 * Returns the missing notes, adjusted to fit the database: each has a free sort key, and a parent
 * only if that parent is in the same chat. `notes` must list parents before their replies.
 */
export async function prepareMissingNotes(
  sql: SqlExecutor,
  notes: BackupNote[],
): Promise<PreparedNote[]> {
  const locations = await locateNotesAndParents(sql, notes);
  const usedSortKeys = new Set(
    await filterUsedSortKeys(
      sql,
      notes.map((note) => note.sortKey),
    ),
  );

  async function claimSortKey(preferredKey: number): Promise<number> {
    let sortKey = preferredKey;
    while (usedSortKeys.has(sortKey)) {
      sortKey += 1;
      (await filterUsedSortKeys(sql, [sortKey])).forEach((key) => usedSortKeys.add(key));
    }
    usedSortKeys.add(sortKey);
    return sortKey;
  }

  const preparedNotes: PreparedNote[] = [];
  for (const note of notes) {
    const location = locations.get(note.id);
    if (!isNoteMissing(note, location)) continue;
    const chatId = location?.chatId ?? note.chatId;
    const sortKey = location?.sortKey ?? (await claimSortKey(note.sortKey));
    const hasParent = note.replyToId !== null && locations.get(note.replyToId)?.chatId === chatId;
    preparedNotes.push({
      ...note,
      chatId,
      sortKey,
      replyToId: hasParent ? note.replyToId : null,
      hasTombstone: location !== undefined,
    });
    locations.set(note.id, { id: note.id, chatId, sortKey, deleted: note.deleted ? 1 : 0 });
  }
  return preparedNotes;
}
