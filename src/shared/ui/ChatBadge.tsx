import { StyleSheet, Text, View } from 'react-native';

interface ChatBadgeProps {
  chat: { emoji: string; color: string };
  size?: number;
}

export function ChatBadge({ chat, size = 48 }: ChatBadgeProps) {
  return (
    <View
      testID="chat-badge"
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: chat.color }]}
    >
      <Text allowFontScaling={false} style={[styles.emoji, { fontSize: size / 2 }]}>
        {chat.emoji}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
  // Android applies the text colour's alpha to emoji, and its default colour is translucent.
  emoji: { color: 'black' },
});
