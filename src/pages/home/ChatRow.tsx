import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeSummary } from '../../entities/message';
import { removeChat, showChatEditor, type ChatOverview } from '../../features/chats';
import { useAppContext, useTimeFormat, type AppContext } from '../../shared/context';
import { collapseWhitespace, formatListTime, splitLines } from '../../shared/lib';
import { joinSpanText, parseInline, parseListLine } from '../../shared/markup';
import { strings } from '../../shared/strings';
import { sizes } from '../../shared/theme';
import {
  ChatBadge,
  confirmDeletion,
  Icon,
  runAction,
  runWithProgress,
  showMenu,
  Text,
  Touchable,
  type MenuAction,
} from '../../shared/ui';

function describeDraft({ draftText, draftAttachmentCount }: ChatOverview): string {
  const lines = splitLines(draftText).map((line) =>
    joinSpanText(parseInline(parseListLine(line).text)),
  );
  const text = collapseWhitespace(lines.join(' ')).trim();
  return (
    text || (draftAttachmentCount > 0 ? strings.attachments.counts.mixed(draftAttachmentCount) : '')
  );
}

function listChatActions(context: AppContext, chat: ChatOverview): MenuAction[] {
  const deleteChat = () =>
    runAction(
      context,
      runWithProgress(strings.chats.deleting, () => removeChat(context, chat.id)),
    );
  return [
    { icon: 'edit', label: strings.common.edit, onPress: () => showChatEditor(chat) },
    {
      icon: 'trash',
      label: strings.common.delete,
      isDestructive: true,
      onPress: () =>
        confirmDeletion(strings.chats.deleteTitle, strings.chats.deleteBody(chat.name), deleteChat),
    },
  ];
}

export const ChatRow = memo(function ChatRow({
  chat,
  onOpen,
}: {
  chat: ChatOverview;
  onOpen(chatId: string): void;
}) {
  const context = useAppContext();
  const { today, uses24Hours } = useTimeFormat();
  const { lastSummary, lastMessageAt, pinCount } = chat;
  const actions = listChatActions(context, chat);

  const draft = describeDraft(chat);
  const preview = draft || (lastSummary ? describeSummary(lastSummary) : strings.chats.noNotes);
  const progress =
    !draft && lastSummary?.itemCount ? `${lastSummary.doneCount}/${lastSummary.itemCount}` : '';
  const time = lastMessageAt === null ? '' : formatListTime(lastMessageAt, today, uses24Hours);
  const labelParts = [
    chat.name,
    time,
    draft && strings.chats.draft,
    preview,
    progress,
    pinCount > 0 && strings.chats.pinCount(pinCount),
  ];

  function showActions() {
    context.system.triggerHaptic();
    showMenu(chat.name, actions);
  }

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onOpen(chat.id)}
      onLongPress={showActions}
      accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
      }
      style={styles.row}
    >
      <ChatBadge chat={chat} />
      <View style={styles.texts}>
        <View style={[styles.line, styles.titleLine]}>
          <Text variant="strong" numberOfLines={1} style={styles.name}>
            {chat.name}
          </Text>
          <Text variant="caption" tone="muted">
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="secondary" tone="muted" numberOfLines={1} style={styles.preview}>
            {draft !== '' && (
              <Text variant="secondary" style={styles.draftLabel}>
                {strings.chats.draft}:{' '}
              </Text>
            )}
            {preview}
          </Text>
          {progress !== '' && (
            <Text variant="secondary" tone="muted" style={styles.progress}>{` · ${progress}`}</Text>
          )}
          {pinCount > 0 && (
            <View style={styles.pins}>
              <Icon name="pin" size={16} tone="muted" />
              <Text variant="caption" tone="muted">
                {pinCount}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  // With large text, the time wraps below the name instead of squeezing it.
  titleLine: { flexWrap: 'wrap', columnGap: 8 },
  name: { flexGrow: 1, width: '58%' },
  preview: { flexShrink: 1 },
  progress: { flexShrink: 0 },
  draftLabel: { fontWeight: '700' },
  pins: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginStart: 'auto',
    paddingStart: 8,
  },
});
