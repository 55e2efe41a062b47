import { StyleSheet, View } from 'react-native';
import { listContentLines, type ContentLine, type Message } from '../../../entities/message';
import { isRightToLeft } from '../../../shared/lib';
import { Text } from '../../../shared/ui';
import { ChecklistRow } from './ChecklistRow';
import { FormattedText } from './FormattedText';

export function BubbleContent({
  message,
  isBeingEdited,
}: {
  message: Message;
  isBeingEdited: boolean;
}) {
  function renderLine({ text, bulletPrefix, item }: ContentLine, index: number) {
    // Saving an edit writes the ticks in the composer's text, which would undo a tick made here.
    if (item) {
      return (
        <ChecklistRow
          key={item.id}
          messageId={message.id}
          itemId={item.id}
          source={text}
          isStoredDone={item.done}
          isDisabled={isBeingEdited}
        />
      );
    }
    if (!bulletPrefix) return <FormattedText key={index} messageId={message.id} source={text} />;
    return (
      <View key={index} style={[styles.bullet, isRightToLeft(text) && styles.reversed]}>
        <Text>{bulletPrefix.replace(/\S $/, '•')}</Text>
        <FormattedText messageId={message.id} source={text} style={styles.bulletText} />
      </View>
    );
  }

  const lines = listContentLines(message);
  return lines.length > 0 && <View>{lines.map(renderLine)}</View>;
}

const styles = StyleSheet.create({
  bullet: { flexDirection: 'row', gap: 8 },
  reversed: { flexDirection: 'row-reverse' },
  bulletText: { flexShrink: 1 },
});
