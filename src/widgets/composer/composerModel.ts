import { createStore } from 'zustand';
import {
  detachDraft,
  formatSource,
  normalizeSource,
  type Draft,
  type Message,
} from '../../entities/message';
import { createDraftSaver, editNote, sendNote } from '../../features/notes';
import type { AppContext } from '../../shared/context';
import {
  adjustLineBreak,
  joinAtCaret,
  type EditorState,
  type TextRange,
} from '../../shared/markup';
import { strings } from '../../shared/strings';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Drafts that could not be written, by chat id. They outlive the screen, and win over the database. */
const unsavedDrafts = new Map<string, Draft>();

interface ComposerState extends Draft {
  /** Set for one frame after a command. A permanently controlled selection fights the keyboard. */
  requestedSelection: TextRange | undefined;
  /** Increments each time the field should take focus. */
  focusRequestCount: number;
}

export type ComposerModel = ReturnType<typeof createComposerModel>;

/** The field shows the note being edited, if there is one, and otherwise the unsent text. */
export function getFieldText({ edit, text }: Draft): string {
  return edit?.text ?? text;
}

export function createComposerModel(
  context: AppContext,
  chatId: string,
  storedDraft: Draft,
  onError: (error: unknown, fallbackMessage: string) => void,
) {
  const initialDraft = unsavedDrafts.get(chatId) ?? storedDraft;
  const store = createStore<ComposerState>(() => ({
    ...initialDraft,
    requestedSelection: undefined,
    focusRequestCount: 0,
  }));
  const draftSaver = createDraftSaver(context, chatId);
  let { selection } = joinAtCaret(getFieldText(initialDraft), '');
  let pendingSendCount = 0;
  let editSubmittedAt = -Infinity;

  function updateDraft(update: Partial<ComposerState>) {
    store.setState(update);
    unsavedDrafts.delete(chatId);
    draftSaver.saveDraft(store.getState()).catch((error: unknown) => {
      unsavedDrafts.set(chatId, store.getState());
      onError(error, strings.composer.draftFailed);
    });
  }

  function setFieldText(text: string, requestedSelection?: TextRange) {
    const { edit } = store.getState();
    selection = requestedSelection ?? selection;
    updateDraft(
      edit ? { edit: { ...edit, text }, requestedSelection } : { text, requestedSelection },
    );
  }

  function getEditorState(): EditorState {
    const text = getFieldText(store.getState());
    return {
      text,
      selection: {
        start: Math.min(selection.start, text.length),
        end: Math.min(selection.end, text.length),
      },
    };
  }

  function requestFocus() {
    store.setState(({ focusRequestCount }) => ({ focusRequestCount: focusRequestCount + 1 }));
  }

  /** After an edit, the field shows the unsent text again, which a second tap must not send. */
  function isDoubleTap({ edit, text }: Draft): boolean {
    if (edit) return false;
    const followsEdit = Math.abs(context.clock.now() - editSubmittedAt) < DOUBLE_TAP_INTERVAL_MS;
    return followsEdit || (pendingSendCount > 0 && !normalizeSource(text));
  }

  async function saveEdit(edit: NonNullable<Draft['edit']>) {
    editSubmittedAt = context.clock.now();
    store.setState({ edit: null, requestedSelection: undefined });
    try {
      await editNote(context, edit.messageId, edit.text);
      updateDraft({});
    } catch (error) {
      updateDraft({ edit });
      onError(error, strings.composer.sendFailed);
    }
  }

  /** Clears the field before the write, so that what is typed next belongs to the next note. */
  async function sendDraft({ text, replyToId }: Draft) {
    pendingSendCount += 1;
    store.setState({ text: '', replyToId: null, requestedSelection: undefined });
    try {
      await sendNote(context, chatId, text, replyToId);
      unsavedDrafts.delete(chatId);
    } catch (error) {
      const current = store.getState();
      updateDraft({
        text: [text, current.text].filter(Boolean).join('\n'),
        replyToId: current.replyToId ?? replyToId,
      });
      onError(error, strings.composer.sendFailed);
    } finally {
      pendingSendCount -= 1;
    }
  }

  return {
    chatId,
    store,

    changeText(text: string) {
      editSubmittedAt = -Infinity;
      const adjusted = adjustLineBreak(getEditorState(), text);
      setFieldText(adjusted?.text ?? text, adjusted?.selection);
    },

    changeSelection(newSelection: TextRange) {
      selection = newSelection;
    },

    releaseSelection: () => store.setState({ requestedSelection: undefined }),

    applyCommand(command: (state: EditorState) => EditorState) {
      const result = command(getEditorState());
      setFieldText(result.text, result.selection);
      requestFocus();
    },

    async submit() {
      const draft = store.getState();
      if (isDoubleTap(draft)) return;
      context.system.triggerHaptic();
      draftSaver.endBatch();
      await (draft.edit ? saveEdit(draft.edit) : sendDraft(draft));
    },

    startReply(messageId: string) {
      updateDraft({ replyToId: messageId });
      requestFocus();
    },

    cancelReply: () => updateDraft({ replyToId: null }),

    startEdit(message: Message) {
      const { text, selection: caret } = joinAtCaret(formatSource(message), '');
      store.setState({ edit: { messageId: message.id, text } });
      setFieldText(text, caret);
      requestFocus();
    },

    cancelEdit: () => updateDraft({ edit: null, requestedSelection: undefined }),

    detachMessage: (messageId: string) => updateDraft(detachDraft(store.getState(), messageId)),
  };
}
