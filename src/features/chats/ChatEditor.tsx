import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import {
  chatFieldsSchema,
  findEmojis,
  MAX_CHAT_NAME_LENGTH,
  type ChatFields,
} from '../../entities/chat';
import { CHAT_COLORS } from '../../shared/colors';
import { useAppContext } from '../../shared/context';
import { strings } from '../../shared/strings';
import { sizes } from '../../shared/theme';
import {
  Button,
  ChatBadge,
  SectionHeading,
  showFailure,
  showSheet,
  Text,
  TextField,
} from '../../shared/ui';
import { addChat, editChat } from './chatCommands';
import { ColorOptions } from './ColorOptions';
import { EmojiOptions, SUGGESTED_EMOJIS } from './EmojiOptions';

type ExistingChat = ChatFields & { id: string };

const NEW_CHAT_FIELDS: ChatFields = {
  name: '',
  emoji: SUGGESTED_EMOJIS[0],
  color: CHAT_COLORS.green,
};

function ChatEditor({ chat, onSaved }: { chat?: ExistingChat; onSaved(): void }) {
  const context = useAppContext();
  const [fields, setFields] = useState<ChatFields>(chat ?? NEW_CHAT_FIELDS);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isSaving = useRef(false);

  const updateFields = (update: Partial<ChatFields>) =>
    setFields((current) => ({ ...current, ...update }));
  const { error } = chatFieldsSchema.safeParse(fields);

  function renderError(field: keyof ChatFields) {
    const message = error?.issues.find(({ path }) => path[0] === field)?.message;
    if (!message || (!hasSubmitted && !fields[field].trim())) return null;
    return (
      <Text role="alert" variant="secondary" tone="danger" style={styles.error}>
        {message}
      </Text>
    );
  }

  function saveChat() {
    setHasSubmitted(true);
    if (error || isSaving.current) return;
    isSaving.current = true;
    const saving = chat ? editChat(context, chat.id, fields) : addChat(context, fields);
    saving.then(onSaved, (saveError: unknown) => {
      isSaving.current = false;
      showFailure(context, saveError);
    });
  }

  return (
    <>
      <View style={styles.nameRow}>
        <ChatBadge
          chat={{ color: fields.color, emoji: findEmojis(fields.emoji)[0] ?? '' }}
          size={56}
        />
        <TextField
          label={strings.chatEditor.name}
          placeholder={strings.chatEditor.name}
          value={fields.name}
          onChangeText={(name) => updateFields({ name })}
          returnKeyType="done"
          trailing={
            <Text variant="caption" tone="muted" style={styles.counter}>
              {countGraphemes(fields.name.trim())}/{MAX_CHAT_NAME_LENGTH}
            </Text>
          }
        />
      </View>
      {renderError('name')}
      <SectionHeading>{strings.chatEditor.emoji}</SectionHeading>
      <EmojiOptions value={fields.emoji} onChange={(emoji) => updateFields({ emoji })} />
      {renderError('emoji')}
      <SectionHeading>{strings.chatEditor.color}</SectionHeading>
      <ColorOptions value={fields.color} onChange={(color) => updateFields({ color })} />
      <Button label={strings.chatEditor.save} onPress={saveChat} style={styles.save} />
    </>
  );
}

/** Edits `chat`, or creates a chat when it is omitted. */
export function showChatEditor(chat?: ExistingChat): void {
  showSheet(chat ? strings.chats.edit : strings.chats.create, (close) => (
    <ChatEditor chat={chat} onSaved={close} />
  ));
}

const styles = StyleSheet.create({
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: sizes.gutter,
    marginTop: 8,
  },
  counter: { marginEnd: 12 },
  error: { marginHorizontal: sizes.gutter, marginTop: 8 },
  save: { marginHorizontal: sizes.gutter, marginTop: 20 },
});
