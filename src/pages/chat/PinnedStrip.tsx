import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { getPinCount } from '../../entities/chat';
import { describeMessage, findPinnedMessage } from '../../entities/message';
import { queryKeys, useAppContext } from '../../shared/context';
import type { SqlExecutor } from '../../shared/db';
import { strings } from '../../shared/strings';
import { sizes, useAppTheme } from '../../shared/theme';
import { Icon, Text, Touchable } from '../../shared/ui';

const MIN_HEIGHT_ABOVE_KEYBOARD = 420;

/** True when the keyboard leaves too little height for both the strip and the newest note. */
function useIsShortOfHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return keyboardHeight > 0 && height - keyboardHeight < MIN_HEIGHT_ABOVE_KEYBOARD * fontScale;
}

/** Starts again from the newest pin when `requestedIndex` is past the last one. */
async function readPin(sql: SqlExecutor, chatId: string, requestedIndex: number) {
  const count = await getPinCount(sql, chatId);
  const index = requestedIndex < count ? requestedIndex : 0;
  const message = await findPinnedMessage(sql, chatId, index);
  return message && { index, count, messageId: message.id, description: describeMessage(message) };
}

export function PinnedStrip({
  chatId,
  onJump,
}: {
  chatId: string;
  onJump(messageId: string): void;
}) {
  const { database, changes } = useAppContext();
  const { colors } = useAppTheme();
  const isShortOfHeight = useIsShortOfHeight();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const { data: pin } = useQuery({
    queryKey: [...queryKeys.notes(chatId), 'pin', requestedIndex],
    queryFn: () => database.read((sql) => readPin(sql, chatId, requestedIndex)),
    placeholderData: keepPreviousData,
  });

  useEffect(
    () =>
      changes.subscribe(({ type }) => {
        if (type === 'pins-changed') setRequestedIndex(0);
      }),
    [changes],
  );

  if (!pin || isShortOfHeight) return null;
  const position = strings.notes.pinPosition(pin.index + 1, pin.count);
  return (
    <Touchable
      aria-label={`${position}, ${pin.description}`}
      feedback="fade"
      onPress={() => {
        onJump(pin.messageId);
        setRequestedIndex((pin.index + 1) % pin.count);
      }}
      style={[styles.strip, { backgroundColor: colors.surfaceVariant }]}
    >
      <Icon name="pin" />
      <View style={styles.texts}>
        <Text variant="caption" tone="muted">
          {position}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {pin.description}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: sizes.chatGutter,
    marginBottom: 4,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: sizes.controlRadius,
  },
  texts: { flex: 1 },
});
