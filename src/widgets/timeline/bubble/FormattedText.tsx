import { useMemo } from 'react';
import { StyleSheet, Text as NativeText, type StyleProp, type TextStyle } from 'react-native';
import { isRightToLeft } from '../../../shared/lib';
import { parseInline, type Span } from '../../../shared/markup';
import { inlineStyles, useAppTheme } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import { useNoteHandlers } from '../noteHandlers';

interface FormattedTextProps {
  messageId: string;
  /** One line of inline Markdown. */
  source: string;
  isDone?: boolean;
  style?: StyleProp<TextStyle>;
}

export function FormattedText({ messageId, source, isDone = false, style }: FormattedTextProps) {
  const { colors } = useAppTheme();
  const handlers = useNoteHandlers();
  const spans = useMemo(() => parseInline(source), [source]);

  function renderSpan({ text, styles: spanStyles, isLink, sourceStart }: Span) {
    if (!isLink && spanStyles.length === 0) return text;
    const textStyles = spanStyles.map((name) =>
      name === 'monospace' ? { backgroundColor: colors.secondaryContainer } : inlineStyles[name],
    );
    if (!isLink) {
      return (
        <NativeText key={sourceStart} style={textStyles}>
          {text}
        </NativeText>
      );
    }
    return (
      <NativeText
        key={sourceStart}
        role="link"
        onPress={() => handlers.openLink(text)}
        onLongPress={() => handlers.showActions(messageId)}
        style={[styles.link, textStyles]}
      >
        {text}
      </NativeText>
    );
  }

  return (
    <Text
      tone={isDone ? 'muted' : 'normal'}
      style={[
        isRightToLeft(source) && styles.rightToLeft,
        isDone && inlineStyles.strikethrough,
        style,
      ]}
    >
      {spans.length > 0 ? spans.map(renderSpan) : ' '}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
});
