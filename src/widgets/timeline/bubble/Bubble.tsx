import { useMemo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { isVisualMedia, type Message } from '../../../entities/message';
import { getBubbleColor } from '../../../shared/colors';
import type { JumpRequest } from '../../../shared/navigation';
import { sizes, useAppTheme } from '../../../shared/theme';
import { useNoteHandlers } from '../noteHandlers';
import { BubbleContent } from './BubbleContent';
import { BubbleFooter } from './BubbleFooter';
import { FileList } from './FileList';
import { Highlight } from './Highlight';
import { LinkPreviewCard, ParentQuote } from './InsetCards';
import { MediaGrid } from './MediaGrid';

export interface BubbleProps {
  message: Message;
  chatColor: string;
  isBeingEdited: boolean;
  highlight: JumpRequest | null;
}

export function Bubble({ message, chatColor, isBeingEdited, highlight }: BubbleProps) {
  const { background } = useAppTheme().colors;
  const handlers = useNoteHandlers();
  const backgroundColor = useMemo(
    () => getBubbleColor(background, chatColor),
    [background, chatColor],
  );
  const media = message.attachments.filter(isVisualMedia);
  const files = message.attachments.filter((attachment) => !isVisualMedia(attachment));
  const hasFixedWidth = message.attachments.some(({ kind }) => kind !== 'file');

  // Not one accessibility element, which would hide its checkboxes: the footer offers the actions.
  return (
    <Pressable
      testID="note"
      accessible={false}
      tabIndex={-1}
      onLongPress={() => handlers.showActions(message.id)}
      style={[styles.bubble, hasFixedWidth && styles.fixedWidth, { backgroundColor }]}
    >
      {highlight && <Highlight request={highlight} color={chatColor} style={styles.corners} />}
      {message.replyToId !== null && (
        <ParentQuote message={message} parentId={message.replyToId} chatColor={chatColor} />
      )}
      {media.length > 0 && <MediaGrid message={message} media={media} />}
      {files.length > 0 && <FileList messageId={message.id} files={files} />}
      <BubbleContent message={message} isBeingEdited={isBeingEdited} />
      {message.linkUrl !== null && (
        <LinkPreviewCard message={message} url={message.linkUrl} chatColor={chatColor} />
      )}
      <BubbleFooter message={message} />
    </Pressable>
  );
}

const corners = { borderRadius: sizes.fieldRadius, borderBottomEndRadius: 2 };

const styles = StyleSheet.create({
  corners,
  fixedWidth: { width: 280, maxWidth: '100%' },
  bubble: { ...corners, gap: 4, paddingHorizontal: 12, paddingVertical: 8 },
});
