import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAbsolutePath, type Attachment } from '../../../entities/message';
import { openAttachment } from '../../../features/attachments';
import { AudioRow } from '../../../features/voice';
import { queryKeys, useAppContext } from '../../../shared/context';
import { formatByteSize } from '../../../shared/lib';
import { strings } from '../../../shared/strings';
import { Icon, runAction, Text, Touchable } from '../../../shared/ui';
import { useNoteHandlers } from '../noteHandlers';
import { ShowMoreButton } from './ShowMoreButton';

const INITIAL_FILE_COUNT = 10;

function FileRow({ messageId, attachment }: { messageId: string; attachment: Attachment }) {
  const context = useAppContext();
  const handlers = useNoteHandlers();
  const { data: sizeOnDisk } = useQuery({
    queryKey: [...queryKeys.fileSizes, attachment.path],
    queryFn: () => context.files.getSize(getAbsolutePath(context.files, attachment.path)),
  });
  const isMissing = sizeOnDisk === null;

  if (attachment.kind === 'audio' && !isMissing) return <AudioRow attachment={attachment} />;
  return (
    <Touchable
      feedback="fade"
      onPress={() => runAction(context, openAttachment(context, attachment))}
      onLongPress={() => handlers.showActions(messageId)}
      style={styles.row}
    >
      <Icon name={isMissing ? 'alert' : 'file'} size={32} />
      <View style={styles.texts}>
        <Text numberOfLines={3}>{attachment.fileName}</Text>
        <Text variant="caption" tone="muted">
          {isMissing ? strings.attachments.unavailable : formatByteSize(attachment.sizeBytes)}
        </Text>
      </View>
    </Touchable>
  );
}

export function FileList({ messageId, files }: { messageId: string; files: Attachment[] }) {
  const [shownCount, setShownCount] = useState(INITIAL_FILE_COUNT);
  return (
    <>
      {files.slice(0, shownCount).map((attachment) => (
        <FileRow key={attachment.id} messageId={messageId} attachment={attachment} />
      ))}
      <ShowMoreButton shownCount={shownCount} totalCount={files.length} onChange={setShownCount} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flexShrink: 1 },
});
