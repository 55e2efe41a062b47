import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { getAbsolutePath, type Attachment } from '../../entities/message';
import { useAppContext } from '../../shared/context';
import type { Dimensions, VideoPlayerProps } from '../../shared/ports';
import { strings } from '../../shared/strings';
import { Notice } from '../../shared/ui';

interface MediaPageProps {
  attachment: Attachment;
  viewport: Dimensions;
  isCurrent: boolean;
  playerProps: Omit<VideoPlayerProps, 'uri' | 'onError'>;
}

/** Only the current page loads the original; its neighbours show their thumbnails. */
export function MediaPage({ attachment, viewport, isCurrent, playerProps }: MediaPageProps) {
  const { files, VideoPlayer, logError } = useAppContext();
  const [hasFailed, setHasFailed] = useState(false);
  const { kind, path, thumbnailPath, fileName, width, height } = attachment;
  const size = width && height ? fitContainer(width / height, viewport) : viewport;
  const getUri = (relativePath: string) => files.toUri(getAbsolutePath(files, relativePath));

  function handleVideoError(error: Error) {
    logError(error);
    setHasFailed(true);
  }

  if (hasFailed) {
    return (
      <View style={viewport}>
        <Notice
          icon="alert"
          title={strings.attachments.unavailable}
          body={strings.attachments.missing}
        />
      </View>
    );
  }
  return (
    <View style={size} aria-hidden={!isCurrent}>
      {thumbnailPath !== null && (
        <Image source={{ uri: getUri(thumbnailPath) }} style={[StyleSheet.absoluteFill, size]} />
      )}
      {isCurrent && kind === 'image' && (
        <Image
          accessible
          aria-label={fileName}
          source={{ uri: getUri(path) }}
          resizeMode="contain"
          // "resize" would decode at screen size on Android and blur when zoomed.
          resizeMethod="scale"
          onError={() => setHasFailed(true)}
          style={size}
        />
      )}
      {isCurrent && kind === 'video' && (
        <VideoPlayer {...playerProps} uri={getUri(path)} onError={handleVideoError} />
      )}
    </View>
  );
}
