import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { getAbsolutePath, type Attachment } from '../../entities/message';
import { useAppContext } from '../../shared/context';
import { formatDuration } from '../../shared/lib';
import { strings } from '../../shared/strings';
import { sizes, useAppTheme } from '../../shared/theme';
import { Icon, Text } from '../../shared/ui';

/** Fills its parent with a photo's or video's small copy. */
export function Thumbnail({ attachment }: { attachment: Attachment }) {
  const { files } = useAppContext();
  const { colors } = useAppTheme();
  const [hasFailed, setHasFailed] = useState(false);
  const { kind, durationMs } = attachment;
  // Android cannot make a thumbnail of a GIF or BMP, but can downsample one while decoding it.
  const path = attachment.thumbnailPath ?? (kind === 'image' ? attachment.path : null);

  const hasPreview = path !== null && !hasFailed;
  const labelParts = [
    strings.attachments.kinds[kind === 'video' ? 'video' : 'image'],
    attachment.fileName,
    durationMs !== null && formatDuration(durationMs),
    !hasPreview && strings.attachments.noPreview,
  ];

  return (
    <View
      role="img"
      aria-label={labelParts.filter(Boolean).join(' ')}
      style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}
    >
      {hasPreview ? (
        <Image
          source={{ uri: files.toUri(getAbsolutePath(files, path)) }}
          resizeMethod="resize"
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <Icon name="alert" tone="muted" />
          <Text variant="caption" tone="muted" numberOfLines={2} style={styles.placeholder}>
            {strings.attachments.noPreview}
          </Text>
        </>
      )}
      {kind === 'video' && (
        <View style={[styles.videoLabel, { backgroundColor: colors.inverseSurface }]}>
          <Icon name="play" size={16} tone="overMedia" />
          {durationMs !== null && (
            <Text variant="caption" tone="overMedia">
              {formatDuration(durationMs)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.controlRadius,
    overflow: 'hidden',
  },
  placeholder: { textAlign: 'center' },
  videoLabel: {
    position: 'absolute',
    start: 4,
    bottom: 4,
    maxWidth: '90%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: 4,
  },
});
