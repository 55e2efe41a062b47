export interface PickedFile {
  /** A path or content URI for `FileSystem.copyFile`. Valid until `FilePicker.releaseFile`. */
  source: string;
  /** Untrusted display name. */
  fileName: string;
  mimeType: string;
  /** Null when the provider does not report it. */
  sizeBytes: number | null;
  durationMs: number | null;
  width: number | null;
  height: number | null;
}

/**
 * Pickers resolve to an empty array when cancelled. The camera rejects with
 * `PermissionDeniedError` when access is refused.
 */
export interface FilePicker {
  takePhoto(): Promise<PickedFile[]>;
  recordVideo(): Promise<PickedFile[]>;
  pickFromGallery(): Promise<PickedFile[]>;
  pickFiles(options: { allowMultiple: boolean }): Promise<PickedFile[]>;
  /** Removes the picker's temporary copy, if it made one. Never touches the original. */
  releaseFile(file: PickedFile): Promise<void>;
  /** Shows the system's save dialog, proposing the file's own name. */
  saveFile(path: string, mimeType: string): Promise<'saved' | 'cancelled'>;
}

export interface Dimensions {
  width: number;
  height: number;
}

export interface ThumbnailRequest {
  kind: 'image' | 'video';
  sourcePath: string;
  targetPath: string;
  maxEdgePixels: number;
}

/** Both methods reject when the file cannot be decoded. */
export interface MediaDecoder {
  /** Writes an upright JPEG and resolves to its dimensions. */
  createThumbnail(request: ThumbnailRequest): Promise<Dimensions>;
  readAudioDurationMs(path: string): Promise<number>;
}

export interface RecordingProgress {
  durationMs: number;
  /** From -160 (silence) to 0 (full scale). */
  levelDb: number;
}

export interface AudioRecorder {
  readonly format: { extension: string; mimeType: string };
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Reports progress about every 100 ms. On iOS, an interruption stops `durationMs`. */
  start(path: string, onProgress: (progress: RecordingProgress) => void): Promise<void>;
  /** Finalises the file and releases the microphone. Call only after `start` has resolved. */
  stop(): Promise<void>;
}

export interface PlaybackListener {
  onProgress(positionMs: number, durationMs: number): void;
  onEnd(): void;
}

/** Plays one file at a time. The caller awaits each call before making the next. */
export interface AudioPlayer {
  start(path: string, listener: PlaybackListener): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  seek(positionMs: number): Promise<void>;
  /** Succeeds when nothing is playing. */
  stop(): Promise<void>;
}
