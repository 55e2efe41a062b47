import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Chat } from '../../entities/chat';
import { useAppContext, type DataChange } from '../../shared/context';
import type { JumpRequest } from '../../shared/navigation';
import { strings } from '../../shared/strings';
import { sizes, useAppTheme } from '../../shared/theme';
import { IconButton, Notice, QueryFallback } from '../../shared/ui';
import { MessageList, type MessageListHandle } from './MessageList';
import { NoteHandlersContext, type NoteHandlers } from './noteHandlers';
import { useMessageWindow } from './useMessageWindow';
import { getMaxWindowSize, getPageSize, isNewestRange } from './windowRanges';

interface TimelineProps {
  chat: Chat;
  jumpRequest: JumpRequest | undefined;
  editedMessageId: string | null;
  handlers: NoteHandlers;
}

export function Timeline({ chat, jumpRequest, editedMessageId, handlers }: TimelineProps) {
  const { changes } = useAppContext();
  const { colors } = useAppTheme();
  const pageSize = getPageSize(useWindowDimensions().height);
  const { query, pendingJump, setPendingJump, loadNewest, loadPage } = useMessageWindow(
    chat.id,
    pageSize,
    jumpRequest,
  );
  const messageWindow = query.data;
  const listRef = useRef<MessageListHandle>(null);
  const [isScrolledAway, setIsScrolledAway] = useState(false);
  const finishJump = useCallback(() => setPendingJump(null), [setPendingJump]);

  function showNewest() {
    loadNewest();
    setIsScrolledAway(false);
    if (!messageWindow?.hasNewer) listRef.current?.scrollToNewest();
  }

  const handleChange = useEffectEvent((change: DataChange) => {
    if (change.type === 'note-added' && change.chatId === chat.id) showNewest();
  });
  useEffect(() => changes.subscribe((change) => handleChange(change)), [changes]);

  // The list holds its position when a row is added, which would leave a new note out of sight.
  const newestId =
    messageWindow && isNewestRange(messageWindow.range) ? messageWindow.messages[0]?.id : undefined;
  useEffect(() => {
    if (!newestId) return;
    const frame = requestAnimationFrame(() => listRef.current?.scrollToNewest());
    return () => cancelAnimationFrame(frame);
  }, [newestId]);

  if (!messageWindow) return <QueryFallback query={query} />;
  if (messageWindow.messages.length === 0) {
    return <Notice icon="chat" title={strings.notes.emptyTitle} body={strings.notes.emptyBody} />;
  }
  return (
    <View style={styles.timeline}>
      <NoteHandlersContext value={handlers}>
        <MessageList
          key={messageWindow.generation}
          ref={listRef}
          messageWindow={messageWindow}
          maxRowCount={getMaxWindowSize(pageSize)}
          chatColor={chat.color}
          editedMessageId={editedMessageId}
          pendingJump={pendingJump}
          onJumpDone={finishJump}
          onNearEnd={loadPage}
          onScrolledAwayChange={setIsScrolledAway}
        />
      </NoteHandlersContext>
      {(isScrolledAway || messageWindow.hasNewer) && (
        <IconButton
          icon="down"
          label={strings.notes.jumpToNewest}
          feedback="fade"
          onPress={showNewest}
          style={[
            styles.newestButton,
            { backgroundColor: colors.background, borderColor: colors.outline },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1 },
  newestButton: {
    position: 'absolute',
    start: sizes.chatGutter,
    bottom: 4,
    borderWidth: sizes.outline,
  },
});
