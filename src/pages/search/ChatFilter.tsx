import { memo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { formatChatTitle } from '../../entities/chat';
import type { ChatOverview } from '../../features/chats';
import { strings } from '../../shared/strings';
import { sizes } from '../../shared/theme';
import { Chip } from '../../shared/ui';

interface ChatFilterProps {
  chats: ChatOverview[];
  selectedId: string | null;
  onSelect(chatId: string | null): void;
}

export const ChatFilter = memo(function ChatFilter({
  chats,
  selectedId,
  onSelect,
}: ChatFilterProps) {
  // The chat that the search was opened from comes first, so that its chip is in view.
  const [initialId] = useState(selectedId);
  const orderedChats = [
    ...chats.filter(({ id }) => id === initialId),
    ...chats.filter(({ id }) => id !== initialId),
  ];
  const options = [
    { id: null, label: strings.search.allChats },
    ...orderedChats.map((chat) => ({ id: chat.id, label: formatChatTitle(chat) })),
  ];
  return (
    <View role="radiogroup">
      <FlatList
        horizontal
        data={options}
        keyExtractor={({ id }) => id ?? 'all'}
        renderItem={({ item }) => (
          <Chip
            label={item.label}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item.id)}
            style={styles.chip}
          />
        )}
        windowSize={5}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  listContent: { paddingStart: sizes.gutter, paddingVertical: 8 },
  chip: { marginEnd: 8 },
});
