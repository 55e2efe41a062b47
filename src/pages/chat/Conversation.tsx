import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import type { Chat } from '../../entities/chat';
import type { Draft } from '../../entities/message';
import { stopPlayback } from '../../features/voice';
import { useAppContext } from '../../shared/context';
import type { RouteProps } from '../../shared/navigation';
import { runAction, showFailure } from '../../shared/ui';
import { Composer, createComposerModel } from '../../widgets/composer';
import { Timeline, type NoteHandlers } from '../../widgets/timeline';
import { replyToNote, showNoteMenu } from './noteMenu';
import { PinnedStrip } from './PinnedStrip';

interface ConversationProps extends RouteProps<'Chat'> {
  chat: Chat;
  initialDraft: Draft;
}

export function Conversation({ navigation, route, chat, initialDraft }: ConversationProps) {
  const context = useAppContext();
  const [composer] = useState(() =>
    createComposerModel(context, chat.id, initialDraft, (error, message) =>
      showFailure(context, error, message),
    ),
  );
  const editedMessageId = useStore(composer.store, ({ edit }) => edit?.messageId ?? null);

  const handlers = useMemo<NoteHandlers>(
    () => ({
      showActions(messageId) {
        context.system.triggerHaptic();
        runAction(context, showNoteMenu(context, composer, messageId));
      },
      startReply(messageId) {
        context.system.triggerHaptic();
        replyToNote(context, composer, messageId);
      },
      jumpToNote: (messageId) => navigation.setParams({ jumpRequest: { messageId } }),
      openLink(url) {
        Keyboard.dismiss();
        navigation.navigate('Browser', { url });
      },
      openMedia({ chatId, id }, mediaIndex) {
        Keyboard.dismiss();
        stopPlayback(context).catch(context.logError);
        navigation.navigate('Viewer', { chatId, messageId: id, mediaIndex });
      },
    }),
    [context, composer, navigation],
  );

  return (
    <>
      <PinnedStrip chatId={chat.id} onJump={handlers.jumpToNote} />
      <Timeline
        chat={chat}
        jumpRequest={route.params.jumpRequest}
        editedMessageId={editedMessageId}
        handlers={handlers}
      />
      <Composer model={composer} />
    </>
  );
}
