export interface VideoPlayerProps {
  uri: string;
  paused: boolean;
  /** Each new object requests one seek. */
  seekRequest: { positionMs: number } | null;
  onProgress(positionMs: number, durationMs: number): void;
  onEnd(): void;
  onError(error: Error): void;
}

export interface WebPageProps {
  /** An http(s) URL. The component refuses navigation to every other scheme. */
  url: string;
  onUrlChange(url: string): void;
  onProgress(fraction: number): void;
  onError(error: Error): void;
}

export interface DateTimePickerProps {
  initialTime: number;
  minimumTime: number;
  onConfirm(time: number): void;
  onCancel(): void;
}
