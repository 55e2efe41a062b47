export type Unsubscribe = () => void;

export class PermissionDeniedError extends Error {
  override name = 'PermissionDeniedError';
}

export interface SharedFile {
  /** Inside `FileSystem.cacheDirectory`. The receiving app sees the path's base name. */
  path: string;
  mimeType: string;
}

/** Dismissing the sheet is not an error. */
export interface ShareSheet {
  /** `text` can be empty when there are files. */
  share(text: string, files: SharedFile[]): Promise<void>;
  /** Opens the system's viewer, or the share sheet when no app can display the type. */
  openFile(file: SharedFile): Promise<void>;
}

export interface FetchedPage {
  /** The address after redirects. */
  url: string;
  html: string;
}

export interface PageFetcher {
  /** Reads at most 200 KB, without cookies. Rejects after 8 s, on an error status or on non-HTML. */
  fetchPage(url: string): Promise<FetchedPage>;
}

/** Colours are `#RRGGBB`. */
export interface ColorPair {
  background: string;
  text: string;
}

export interface Palette {
  light: ColorPair;
  dark: ColorPair;
}

export interface Clock {
  now(): number;
  uses24HourFormat(): boolean;
}

export type LifecycleState = 'foreground' | 'background';

export interface OperatingSystem {
  /** Returns null where dynamic colour is not supported. */
  getPalette(): Palette | null;
  /** Makes native views, such as the keyboard and pickers, follow the app's theme. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
  copyText(text: string): void;
  triggerHaptic(): void;
  openAppSettings(): Promise<void>;
  subscribeToLifecycle(listener: (state: LifecycleState) => void): Unsubscribe;
  /** The most recently subscribed listener consumes Android's Back. */
  subscribeToBackButton(listener: () => void): Unsubscribe;
}

/** Has no error message, because a message can quote a note. */
export interface CrashReport {
  errorName: string;
  stackFrames: string[];
  isFatal: boolean;
}

export interface CrashReporter {
  report(crash: CrashReport): void;
}

export type UncaughtErrorListener = (error: unknown, isFatal: boolean) => void;
