import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { toggleList, toggleStyle } from '../../shared/markup';
import { strings } from '../../shared/strings';
import { inlineStyles, sizes } from '../../shared/theme';
import { IconButton, Text, Touchable } from '../../shared/ui';
import type { ComposerModel } from './composerModel';

const LETTER_STYLES = ['bold', 'italic', 'strikethrough'] as const;

export const FormattingBar = memo(function FormattingBar({ model }: { model: ComposerModel }) {
  const { formats } = strings.composer;
  return (
    <View role="toolbar" style={styles.bar}>
      {LETTER_STYLES.map((style) => (
        <Touchable
          key={style}
          aria-label={formats[style]}
          onPress={() => model.applyCommand((state) => toggleStyle(state, style))}
          style={styles.letterButton}
        >
          <Text style={inlineStyles[style]}>{formats[style].charAt(0)}</Text>
        </Touchable>
      ))}
      <IconButton
        icon="code"
        label={formats.monospace}
        onPress={() => model.applyCommand((state) => toggleStyle(state, 'monospace'))}
      />
      <IconButton
        icon="bullets"
        label={formats.bullet}
        onPress={() => model.applyCommand((state) => toggleList(state, 'bullet'))}
      />
      <IconButton
        icon="checkboxOn"
        label={formats.checklist}
        onPress={() => model.applyCommand((state) => toggleList(state, 'checklist'))}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', marginTop: -4, paddingHorizontal: sizes.chatGutter },
  letterButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
