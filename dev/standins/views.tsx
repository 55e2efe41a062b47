import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { DateTimePickerProps, VideoPlayerProps, WebPageProps } from '../../src/shared/ports';
import { strings } from '../../src/shared/strings';
import { Button } from '../../src/shared/ui';
import { pageFetcher } from './cannedPages';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;

export function VideoPlayer({
  uri,
  paused,
  seekRequest,
  onProgress,
  onEnd,
  onError,
}: VideoPlayerProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (paused) videoRef.current?.pause();
    else videoRef.current?.play().catch(console.info);
  }, [paused]);
  useEffect(() => {
    if (seekRequest && videoRef.current) {
      videoRef.current.currentTime = seekRequest.positionMs / 1000;
    }
  }, [seekRequest]);

  return (
    <video
      ref={videoRef}
      src={uri}
      style={FILL_STYLE}
      onTimeUpdate={({ currentTarget }) =>
        onProgress(currentTarget.currentTime * 1000, currentTarget.duration * 1000)
      }
      onEnded={onEnd}
      onError={({ currentTarget }) => onError(new Error(currentTarget.error?.message))}
    />
  );
}

export function WebPage({ url, onProgress, onError }: WebPageProps) {
  const [html, setHtml] = useState<string | null>(null);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    pageFetcher.fetchPage(url).then(
      (page) => setHtml(page.html),
      (error: Error) => reportError(error),
    );
  }, [url]);
  return (
    html && (
      <iframe
        title={url}
        srcDoc={html}
        style={{ ...FILL_STYLE, background: 'white' }}
        onLoad={() => onProgress(1)}
      />
    )
  );
}

export function DateTimePicker({ initialTime, onConfirm }: DateTimePickerProps) {
  const [value, setValue] = useState(dayjs(initialTime).format('YYYY-MM-DDTHH:mm'));
  return (
    <div style={{ display: 'grid', gap: 12, padding: '8px 20px' }}>
      <input
        type="datetime-local"
        aria-label="Date and time"
        value={value}
        onChange={({ target }) => setValue(target.value)}
        style={{ font: 'inherit', padding: 12 }}
      />
      <Button
        label={strings.reminders.confirmTime}
        onPress={() => value && onConfirm(dayjs(value).valueOf())}
      />
    </div>
  );
}
