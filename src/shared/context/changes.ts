import type { Unsubscribe } from '../ports';

/** Published by a use case after its transaction has committed. */
export type DataChange =
  | { type: 'chat-changed' | 'reminders-changed' | 'backup-restored' }
  | { type: 'draft-changed' | 'tray-changed'; chatId: string }
  | { type: 'note-added' | 'note-changed' | 'pins-changed'; chatId: string }
  | { type: 'checklist-ticked'; chatId: string; messageId: string };

type ChangeListener = (change: DataChange) => void;

export interface ChangeBus {
  publish(change: DataChange): void;
  subscribe(listener: ChangeListener): Unsubscribe;
}

export function createChangeBus(): ChangeBus {
  const listeners = new Set<ChangeListener>();
  return {
    publish: (change) => listeners.forEach((listener) => listener(change)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
