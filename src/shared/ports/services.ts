import type { ComponentType } from 'react';
import type { AudioPlayer, AudioRecorder, FilePicker, MediaDecoder } from './media';
import type { ReminderScheduler } from './reminders';
import type { DatabaseFile, FileSystem, KeyValueStore, ZipArchiver } from './storage';
import type {
  Clock,
  CrashReporter,
  OperatingSystem,
  PageFetcher,
  ShareSheet,
  UncaughtErrorListener,
} from './system';
import type { DateTimePickerProps, VideoPlayerProps, WebPageProps } from './views';

/** Everything the app needs from its platform. An entry point passes it to `createApp`. */
export interface Services {
  databaseFile: DatabaseFile;
  keyValueStore: KeyValueStore;
  files: FileSystem;
  archiver: ZipArchiver;
  scheduler: ReminderScheduler;
  picker: FilePicker;
  mediaDecoder: MediaDecoder;
  recorder: AudioRecorder;
  player: AudioPlayer;
  shareSheet: ShareSheet;
  pageFetcher: PageFetcher;
  clock: Clock;
  system: OperatingSystem;
  crashReporter?: CrashReporter;
  /** Called once. The listener runs before the platform's own handler. */
  setUncaughtErrorListener(listener: UncaughtErrorListener): void;
  /** Fills its parent and has no controls of its own. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
  /** Fills its parent. */
  WebPage: ComponentType<WebPageProps>;
  /** Shows the system picker while mounted, inline or as a dialog. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
