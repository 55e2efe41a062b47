import { createContext, useContext } from 'react';
import type { Message } from '../../entities/message';

/** Must keep its identity between renders, or every bubble re-renders. */
export interface NoteHandlers {
  showActions(messageId: string): void;
  startReply(messageId: string): void;
  jumpToNote(messageId: string): void;
  openLink(url: string): void;
  openMedia(message: Message, mediaIndex: number): void;
}

export const NoteHandlersContext = createContext<NoteHandlers | null>(null);

export function useNoteHandlers(): NoteHandlers {
  const handlers = useContext(NoteHandlersContext);
  if (!handlers) throw new Error('useNoteHandlers requires a NoteHandlersContext ancestor');
  return handlers;
}
