import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { findEmojis } from '../../entities/chat';
import { strings } from '../../shared/strings';
import { sizes, textVariants, useAppTheme } from '../../shared/theme';
import { Text, TextField, Touchable } from '../../shared/ui';

export const SUGGESTED_EMOJIS = ['📝', '💼', '🛒', '💡', '🏠'] as const;
const FIELD_WIDTH = 92;

export function EmojiOptions({
  value,
  onChange,
}: {
  value: string;
  onChange(emoji: string): void;
}) {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const [fieldText, setFieldText] = useState(value === SUGGESTED_EMOJIS[0] ? '' : value);

  function selectText(text: string) {
    setFieldText(text);
    onChange(text);
  }

  /** A newly typed emoji replaces the previous one, on whichever side the caret was. */
  function handleChangeText(text: string) {
    const emojis = findEmojis(text);
    selectText(
      emojis.filter((emoji) => emoji !== fieldText).at(-1) ??
        (emojis.length > 1 ? fieldText : text),
    );
  }

  return (
    <View style={styles.row}>
      {SUGGESTED_EMOJIS.map((emoji) => (
        <Touchable
          key={emoji}
          onPress={() => selectText(emoji)}
          style={[
            styles.suggestion,
            emoji === value && { backgroundColor: colors.secondaryContainer },
          ]}
        >
          <Text allowFontScaling={false} style={styles.emoji}>
            {emoji}
          </Text>
        </Touchable>
      ))}
      <TextField
        label={strings.chatEditor.emoji}
        placeholder={strings.chatEditor.emojiPlaceholder}
        value={fieldText}
        onChangeText={handleChangeText}
        selectTextOnFocus
        containerStyle={{ flexBasis: FIELD_WIDTH * fontScale }}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 2,
    rowGap: 8,
    paddingHorizontal: sizes.gutter,
  },
  suggestion: {
    flexGrow: 1,
    minWidth: 44,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.fieldRadius,
  },
  emoji: { fontSize: 24, lineHeight: 32 },
  field: { fontSize: textVariants.secondary.fontSize, textAlign: 'center' },
});
