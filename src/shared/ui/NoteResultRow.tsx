import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../theme';
import { ChatBadge } from './ChatBadge';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface NoteResultRowProps extends TouchableProps {
  chat: { name: string; emoji: string; color: string };
  time: string;
  isMuted?: boolean;
  children: ReactNode;
}

/** A note shown outside its chat, with the chat's name and a time. */
export function NoteResultRow({
  chat,
  time,
  isMuted = false,
  children,
  style,
  ...props
}: NoteResultRowProps) {
  return (
    <Touchable style={[styles.row, style]} {...props}>
      <ChatBadge chat={chat} size={36} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="caption" tone="muted" numberOfLines={1} style={styles.chatName}>
            {chat.name}
          </Text>
          <Text variant="caption" tone="muted">
            {time}
          </Text>
        </View>
        <Text tone={isMuted ? 'muted' : 'normal'} numberOfLines={3}>
          {children}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  chatName: { maxWidth: '100%' },
});
