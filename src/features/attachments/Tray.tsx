import { useQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { isVisualMedia, listDraftAttachments, type Attachment } from '../../entities/message';
import { queryKeys, useAppContext } from '../../shared/context';
import { strings } from '../../shared/strings';
import { sizes, useAppTheme } from '../../shared/theme';
import { Icon, ProgressBar, runAction, Text, Touchable } from '../../shared/ui';
import { useImportProgress } from './attachMenu';
import { removeFromTray, type ImportProgress } from './importFiles';
import { Thumbnail } from './Thumbnail';

export function useTray(chatId: string): Attachment[] {
  const { database } = useAppContext();
  const query = useQuery({
    queryKey: queryKeys.tray(chatId),
    queryFn: () => database.read((sql) => listDraftAttachments(sql, chatId)),
  });
  return query.data ?? [];
}

function TrayItem({ chatId, attachment }: { chatId: string; attachment: Attachment }) {
  const context = useAppContext();
  const { colors } = useAppTheme();
  const isVisual = isVisualMedia(attachment);
  return (
    <View
      style={
        isVisual ? styles.mediaItem : [styles.fileItem, { backgroundColor: colors.surfaceVariant }]
      }
    >
      {isVisual ? (
        <Thumbnail attachment={attachment} />
      ) : (
        <>
          <Icon name="file" />
          <Text variant="caption" numberOfLines={2}>
            {attachment.fileName}
          </Text>
        </>
      )}
      <Touchable
        aria-label={strings.attachments.remove(attachment.fileName)}
        feedback="fade"
        onPress={() => runAction(context, removeFromTray(context, chatId, attachment.id))}
        style={styles.removeTarget}
      >
        <View style={[styles.removeBadge, { backgroundColor: colors.primary }]}>
          <Icon name="close" size={16} tone="inverse" />
        </View>
      </Touchable>
    </View>
  );
}

function ImportStatus({ fileIndex, fileCount, fileFraction }: ImportProgress) {
  const label = strings.attachments.adding(fileIndex + 1, fileCount);
  return (
    <View style={styles.status}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <ProgressBar label={label} fraction={(fileIndex + fileFraction) / fileCount} />
    </View>
  );
}

export const Tray = memo(function Tray({ chatId }: { chatId: string }) {
  const attachments = useTray(chatId);
  const progress = useImportProgress(chatId);
  return (
    <View>
      {attachments.length > 0 && (
        <FlatList
          horizontal
          data={attachments}
          renderItem={({ item }) => <TrayItem chatId={chatId} attachment={item} />}
          initialNumToRender={6}
          windowSize={3}
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.listContent}
        />
      )}
      {progress && <ImportStatus {...progress} />}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  listContent: { paddingStart: sizes.chatGutter, paddingBottom: 8 },
  mediaItem: { width: 80, height: 80, marginEnd: 8 },
  fileItem: {
    width: 128,
    minHeight: 80,
    marginEnd: 8,
    padding: 8,
    justifyContent: 'space-between',
    borderRadius: sizes.controlRadius,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: 44,
    height: 44,
    padding: 4,
    alignItems: 'flex-end',
  },
  removeBadge: { padding: 4, borderRadius: 12 },
  status: { gap: 4, paddingHorizontal: sizes.chatGutter, paddingBottom: 8 },
});
