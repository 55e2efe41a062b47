import { findMessage, formatSource, normalizeSource } from '../../entities/message';
import type { AppContext } from '../../shared/context';
import { strings } from '../../shared/strings';
import { runAction, showDialog } from '../../shared/ui';
import type { ComposerModel } from './composerModel';

async function hasUnsavedEdit({ database }: AppContext, model: ComposerModel): Promise<boolean> {
  const { edit } = model.store.getState();
  if (!edit) return false;
  const message = await database.read((sql) => findMessage(sql, edit.messageId));
  return !message || formatSource(message) !== normalizeSource(edit.text);
}

/** Ends the current edit, if any, asking first when it has changes. Then calls `onLeft`. */
export function leaveEdit(context: AppContext, model: ComposerModel, onLeft?: () => void): void {
  function discardEdit() {
    model.cancelEdit();
    onLeft?.();
  }

  function confirmDiscard() {
    showDialog({
      title: strings.composer.discardEditTitle,
      body: strings.composer.discardEditBody,
      dismissLabel: strings.common.cancel,
      action: { label: strings.common.discard, isDestructive: true, onPress: discardEdit },
    });
  }

  runAction(
    context,
    hasUnsavedEdit(context, model).then((hasChanges) =>
      hasChanges ? confirmDiscard() : discardEdit(),
    ),
  );
}
