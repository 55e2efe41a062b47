import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  hasText,
  isVisualMedia,
  useMessage,
  type Attachment,
  type Message,
} from '../../entities/message';
import { shareContent } from '../../features/attachments';
import { deleteNoteAttachment } from '../../features/notes';
import { useAppContext, type AppContext } from '../../shared/context';
import type { RouteProps } from '../../shared/navigation';
import { strings } from '../../shared/strings';
import {
  confirmDeletion,
  Header,
  IconButton,
  QueryFallback,
  runAction,
  Screen,
  Text,
} from '../../shared/ui';
import { MediaGallery } from './MediaGallery';

function confirmAttachmentDeletion(
  context: AppContext,
  message: Message,
  attachment: Attachment,
): void {
  const deletesNote = !hasText(message) && message.attachments.length === 1;
  const body = deletesNote ? strings.attachments.deleteLastBody : strings.attachments.deleteBody;
  confirmDeletion(strings.attachments.deleteTitle, body, () =>
    runAction(context, deleteNoteAttachment(context, message.id, attachment.id)),
  );
}

export function ViewerScreen({ navigation, route }: RouteProps<'Viewer'>) {
  const { chatId, messageId, mediaIndex } = route.params;
  const context = useAppContext();
  const query = useMessage(chatId, messageId);
  const message = query.data;
  const media = message?.attachments.filter(isVisualMedia) ?? [];

  const [selectedIndex, setSelectedIndex] = useState(mediaIndex);
  const index = Math.min(selectedIndex, media.length - 1);
  const attachment = media[index];

  const isEmpty = query.isSuccess && media.length === 0;
  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);

  if (!message || !attachment) {
    return (
      <Screen>
        <Header onBack={navigation.goBack} />
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header onBack={navigation.goBack}>
        <Text
          role="heading"
          variant="secondary"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.fileName}
        >
          {attachment.fileName}
        </Text>
        <IconButton
          icon="share"
          label={strings.common.share}
          onPress={() => runAction(context, shareContent(context, '', [attachment]))}
        />
        <IconButton
          icon="trash"
          label={strings.attachments.delete}
          onPress={() => confirmAttachmentDeletion(context, message, attachment)}
        />
      </Header>
      <MediaGallery
        key={media.length}
        media={media}
        index={index}
        onIndexChange={setSelectedIndex}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ fileName: { flex: 1, marginHorizontal: 4 } });
