import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import type { VideoPlayerProps } from '../../shared/ports';

export function VideoPlayer({
  uri,
  paused,
  seekRequest,
  onProgress,
  onEnd,
  onError,
}: VideoPlayerProps) {
  const videoRef = useRef<VideoRef>(null);

  useEffect(() => {
    if (seekRequest) {
      videoRef.current?.seek(seekRequest.positionMs / 1000);
    }
  }, [seekRequest]);

  return (
    <Video
      ref={videoRef}
      source={{ uri }}
      paused={paused}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      style={StyleSheet.absoluteFill}
      // A paused video reports no progress, so its duration comes from the load event.
      onLoad={({ currentTime, duration }) => onProgress(currentTime * 1000, duration * 1000)}
      onProgress={({ currentTime, seekableDuration }) =>
        onProgress(currentTime * 1000, seekableDuration * 1000)
      }
      onEnd={onEnd}
      onError={({ error }) => onError(new Error(`Video playback failed: ${JSON.stringify(error)}`))}
    />
  );
}
