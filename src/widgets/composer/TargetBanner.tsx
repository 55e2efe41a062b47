import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { describeMessage, useMessage } from '../../entities/message';
import { useAppContext } from '../../shared/context';
import { strings } from '../../shared/strings';
import { sizes } from '../../shared/theme';
import { Icon, IconButton, Text } from '../../shared/ui';
import type { ComposerModel } from './composerModel';
import { leaveEdit } from './leaveEdit';

/** Names the note that is being edited or replied to. */
export const TargetBanner = memo(function TargetBanner({ model }: { model: ComposerModel }) {
  const context = useAppContext();
  const isFocused = useIsFocused();
  const isEditing = useStore(model.store, ({ edit }) => edit !== null);
  const targetId = useStore(model.store, ({ edit, replyToId }) => edit?.messageId ?? replyToId);
  const { data: target } = useMessage(model.chatId, targetId);
  const description = useMemo(() => (target ? describeMessage(target) : ' '), [target]);

  useEffect(() => {
    if (isEditing && isFocused) {
      return context.system.subscribeToBackButton(() => leaveEdit(context, model));
    }
  }, [context, model, isEditing, isFocused]);

  if (targetId === null) return null;
  return (
    <View style={styles.banner}>
      <Icon name={isEditing ? 'edit' : 'reply'} tone="muted" />
      <View accessible style={styles.texts}>
        <Text variant="caption" tone="muted">
          {isEditing ? strings.composer.editing : strings.composer.replying}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {target === null ? strings.notes.parentDeleted : description}
        </Text>
      </View>
      <IconButton
        icon="close"
        label={isEditing ? strings.composer.cancelEdit : strings.composer.cancelReply}
        onPress={() => (isEditing ? leaveEdit(context, model) : model.cancelReply())}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingStart: sizes.gutter,
    paddingEnd: sizes.chatGutter,
    paddingBottom: 4,
  },
  texts: { flex: 1 },
});
