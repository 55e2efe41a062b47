import { writeDraft, type Draft } from '../../entities/message';
import type { AppContext } from '../../shared/context';

/**
 * Saves a draft on every change, with no debounce for a killed app to fall into. Changes that
 * arrive while a write is waiting for the database replace its value, so no backlog builds up.
 */
export function createDraftSaver({ database, changes }: AppContext, chatId: string) {
  let waitingWrite: { draft: Draft } | null = null;

  return {
    async saveDraft(draft: Draft): Promise<void> {
      if (waitingWrite) {
        waitingWrite.draft = draft;
        return;
      }
      const write = { draft };
      const stopWaiting = () => {
        if (waitingWrite === write) waitingWrite = null;
      };
      waitingWrite = write;
      await database
        .write((sql) => {
          stopWaiting();
          return writeDraft(sql, chatId, write.draft);
        })
        .finally(stopWaiting);
      changes.publish({ type: 'draft-changed', chatId });
    },

    /** Call before a send, which clears the stored draft: later changes must be written after it. */
    endBatch(): void {
      waitingWrite = null;
    },
  };
}
