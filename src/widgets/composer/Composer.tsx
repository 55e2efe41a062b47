import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { MAX_NOTE_LENGTH, measureSourceLength, useMessage } from '../../entities/message';
import { showAttachMenu, Tray, useIsImporting, useTray } from '../../features/attachments';
import { RecordButton, RecordingStatus, useRecording } from '../../features/voice';
import { useAppContext } from '../../shared/context';
import { strings } from '../../shared/strings';
import { sizes } from '../../shared/theme';
import { IconButton, TextField } from '../../shared/ui';
import { getFieldText, type ComposerModel } from './composerModel';
import { FormattingBar } from './FormattingBar';
import { LengthCounter } from './LengthCounter';
import { TargetBanner } from './TargetBanner';

export const Composer = memo(function Composer({ model }: { model: ComposerModel }) {
  const context = useAppContext();
  const { chatId } = model;
  const state = useStore(model.store);
  const { edit, requestedSelection, focusRequestCount } = state;
  const inputRef = useRef<TextInput>(null);
  const [isTyping, setIsTyping] = useState(false);

  const tray = useTray(chatId);
  const isImporting = useIsImporting(chatId);
  const { data: editedMessage } = useMessage(chatId, edit?.messageId ?? null);
  const recording = useRecording(chatId, state.replyToId, model.cancelReply);

  useEffect(() => {
    if (focusRequestCount > 0) inputRef.current?.focus();
  }, [focusRequestCount]);
  useEffect(() => {
    if (!requestedSelection) return;
    const frame = requestAnimationFrame(model.releaseSelection);
    return () => cancelAnimationFrame(frame);
  }, [model, requestedSelection]);
  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', () => setIsTyping(true)),
      KeyboardEvents.addListener('keyboardWillHide', () => setIsTyping(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  const text = getFieldText(state);
  const length = useMemo(() => measureSourceLength(text), [text]);
  const attachments = edit ? (editedMessage?.attachments ?? []) : tray;
  const canSend =
    (length > 0 || attachments.length > 0) && length <= MAX_NOTE_LENGTH && !isImporting;
  const isEmpty = text === '' && !edit && tray.length === 0 && !isImporting;

  return (
    <View style={styles.composer}>
      <TargetBanner model={model} />
      {!edit && <Tray chatId={chatId} />}
      <LengthCounter length={length} />
      <View style={styles.row}>
        <View style={styles.fieldArea}>
          <TextField
            ref={inputRef}
            hasPrompt
            multiline
            label={strings.composer.field}
            placeholder={strings.composer.placeholder}
            value={text}
            selection={requestedSelection}
            onChangeText={model.changeText}
            onSelectionChange={({ nativeEvent }) => model.changeSelection(nativeEvent.selection)}
            onFocus={() => setIsTyping(true)}
            style={styles.input}
            trailing={
              !edit && (
                <IconButton
                  icon="attach"
                  label={strings.attachments.attach}
                  disabled={isImporting}
                  onPress={() => showAttachMenu(context, chatId)}
                  style={styles.attach}
                />
              )
            }
          />
          <RecordingStatus recording={recording} />
        </View>
        {isEmpty || recording.active ? (
          <RecordButton recording={recording} />
        ) : (
          <IconButton
            isFilled
            icon={edit ? 'check' : 'send'}
            label={strings.composer.send}
            disabled={!canSend}
            onPress={() => void model.submit()}
          />
        )}
      </View>
      {(isTyping || text !== '') && <FormattingBar model={model} />}
    </View>
  );
});

const styles = StyleSheet.create({
  // The field shrinks when a keyboard leaves too little height, so the buttons stay in view.
  composer: { flexShrink: 1, paddingTop: 8 },
  row: {
    flexShrink: 1,
    minHeight: sizes.touchTarget + 12,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    paddingHorizontal: sizes.chatGutter,
    paddingBottom: 12,
  },
  fieldArea: { flex: 1, alignSelf: 'stretch', flexDirection: 'row' },
  input: { alignSelf: 'stretch', maxHeight: 158 },
  attach: { alignSelf: 'flex-end' },
});
