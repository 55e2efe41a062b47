import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import type { Attachment } from '../../entities/message';
import type { Dimensions } from '../../shared/ports';
import { strings } from '../../shared/strings';
import { sizes } from '../../shared/theme';
import { IconButton, PlayerControls, Text } from '../../shared/ui';
import { MediaPage } from './MediaPage';
import { useVideoPlayback } from './useVideoPlayback';

interface MediaGalleryProps {
  media: Attachment[];
  index: number;
  onIndexChange(index: number): void;
}

export function MediaGallery({ media, index, onIndexChange }: MediaGalleryProps) {
  const galleryRef = useRef<GalleryRefType>(null);
  const [viewport, setViewport] = useState<Dimensions | null>(null);
  const video = useVideoPlayback();

  function changeIndex(newIndex: number) {
    if (newIndex === index) return;
    video.reset();
    onIndexChange(newIndex);
  }

  return (
    <>
      <View
        testID="gallery"
        style={styles.gallery}
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
      >
        {viewport && (
          <Gallery
            ref={galleryRef}
            data={media}
            keyExtractor={({ id }) => id}
            initialIndex={index}
            windowSize={3}
            onIndexChange={changeIndex}
            renderItem={(attachment, pageIndex) => (
              <MediaPage
                attachment={attachment}
                viewport={viewport}
                isCurrent={pageIndex === index}
                playerProps={video.playerProps}
              />
            )}
          />
        )}
      </View>
      {media.some(({ kind }) => kind === 'video') && (
        <View style={styles.controls}>
          {media[index]?.kind === 'video' && <PlayerControls {...video.controlProps} />}
        </View>
      )}
      {media.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="previous"
            label={strings.attachments.previous}
            disabled={index === 0}
            onPress={() => galleryRef.current?.setIndex(index - 1)}
          />
          <Text variant="secondary" tone="muted">
            {index + 1}/{media.length}
          </Text>
          <IconButton
            icon="next"
            label={strings.attachments.next}
            disabled={index === media.length - 1}
            onPress={() => galleryRef.current?.setIndex(index + 1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1, overflow: 'hidden' },
  controls: { height: 64, justifyContent: 'center', paddingHorizontal: sizes.gutter },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    paddingVertical: 4,
  },
});
