import {
  formatPlainText,
  formatSource,
  hasText,
  requireMessage,
  type Message,
} from '../../entities/message';
import { shareContent } from '../../features/attachments';
import { listChatOverviews } from '../../features/chats';
import {
  deleteNote,
  editNote,
  moveNote,
  removeTickedItems,
  setNotePinned,
  untickAllItems,
} from '../../features/notes';
import { showReminderPicker } from '../../features/reminders';
import type { AppContext } from '../../shared/context';
import { strings } from '../../shared/strings';
import {
  ChatBadge,
  confirmDeletion,
  runAction,
  showMenu,
  showToast,
  type MenuAction,
} from '../../shared/ui';
import { leaveEdit, type ComposerModel } from '../../widgets/composer';

async function showMoveMenu(
  context: AppContext,
  message: Message,
  onMoved: () => void,
): Promise<void> {
  const targets = (await context.database.read(listChatOverviews)).filter(
    ({ id }) => id !== message.chatId,
  );
  if (targets.length === 0) return showToast(strings.notes.noOtherChats);

  async function moveToChat(chatId: string, chatName: string) {
    await moveNote(context, message.id, chatId);
    onMoved();
    showToast(strings.notes.movedTo(chatName));
  }

  showMenu(
    strings.notes.move,
    targets.map((chat) => ({
      icon: <ChatBadge chat={chat} size={32} />,
      label: chat.name,
      onPress: () => runAction(context, moveToChat(chat.id, chat.name)),
    })),
  );
}

function listChecklistActions(context: AppContext, message: Message): MenuAction[] {
  if (!message.items.some((item) => item.done)) return [];

  async function removeTicked() {
    await removeTickedItems(context, message.id);
    showToast(strings.notes.tickedRemoved, {
      label: strings.common.undo,
      onPress: () => runAction(context, editNote(context, message.id, formatSource(message))),
    });
  }

  const actions: MenuAction[] = [
    {
      icon: 'checkboxOff',
      label: strings.notes.untickAll,
      onPress: () => runAction(context, untickAllItems(context, message.id)),
    },
  ];
  const hasOtherContent =
    message.body.trim() ||
    message.attachments.length > 0 ||
    message.items.some((item) => !item.done);
  if (hasOtherContent) {
    actions.push({
      icon: 'erase',
      label: strings.notes.removeTicked,
      onPress: () => runAction(context, removeTicked()),
    });
  }
  return actions;
}

function listSharingActions(context: AppContext, message: Message): MenuAction[] {
  const { attachments } = message;
  const text = formatPlainText(message);

  function copyText() {
    context.system.copyText(text);
    showToast(strings.notes.copied);
  }

  const actions: MenuAction[] = [];
  if (hasText(message)) {
    actions.push({ icon: 'copy', label: strings.notes.copy, onPress: copyText });
  }
  actions.push({
    icon: 'share',
    label: strings.common.share,
    onPress: () => runAction(context, shareContent(context, text, attachments)),
  });
  if (attachments.length > 1) {
    actions.push({
      icon: 'share',
      label: strings.attachments.shareFirst,
      onPress: () => runAction(context, shareContent(context, text, attachments, 'first-file')),
    });
  }
  return actions;
}

export function replyToNote(context: AppContext, composer: ComposerModel, messageId: string): void {
  leaveEdit(context, composer, () => composer.startReply(messageId));
}

export async function showNoteMenu(
  context: AppContext,
  composer: ComposerModel,
  messageId: string,
): Promise<void> {
  // Read afresh, so that the actions include a tick that the timeline has not read back yet.
  const message = await context.database.read((sql) => requireMessage(sql, messageId));
  const isPinned = message.pinnedAt !== null;
  const detachFromComposer = () => composer.detachMessage(messageId);
  const deleteMessage = () =>
    runAction(context, deleteNote(context, messageId).then(detachFromComposer));

  showMenu(strings.notes.actions, [
    {
      icon: 'reply',
      label: strings.notes.reply,
      onPress: () => replyToNote(context, composer, messageId),
    },
    {
      icon: 'edit',
      label: strings.common.edit,
      onPress: () => leaveEdit(context, composer, () => composer.startEdit(message)),
    },
    ...listSharingActions(context, message),
    {
      icon: 'pin',
      label: isPinned ? strings.notes.unpin : strings.notes.pin,
      onPress: () => runAction(context, setNotePinned(context, messageId, !isPinned)),
    },
    {
      icon: 'bell',
      label: strings.notes.setReminder,
      onPress: () => showReminderPicker(messageId, message.reminder),
    },
    {
      icon: 'move',
      label: strings.notes.move,
      onPress: () => runAction(context, showMoveMenu(context, message, detachFromComposer)),
    },
    ...listChecklistActions(context, message),
    {
      icon: 'trash',
      label: strings.common.delete,
      isDestructive: true,
      onPress: () =>
        confirmDeletion(strings.notes.deleteTitle, strings.notes.deleteBody, deleteMessage),
    },
  ]);
}
