export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs one statement with positional `?` parameters. Rejects with SQLite's error message. */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  /** Opens the file, creating it and its directory when missing. */
  open(): Promise<SqlConnection>;
  /** Resolves to null when the file does not exist. */
  getSize(): Promise<number | null>;
  /** Copies the raw file, and its write-ahead log if present. Resolves to the copies' paths. */
  copyTo(directory: string): Promise<string[]>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** All paths are absolute and not URI-encoded. */
export interface FileSystem {
  /** Persistent and excluded from cloud backup. Can change between launches on iOS. */
  readonly dataDirectory: string;
  /** Holds temporary files only. The app empties it at start-up. */
  readonly cacheDirectory: string;
  /** Returns the URI that image and video components load. */
  toUri(path: string): string;
  /** Resolves to null when the file does not exist. */
  getSize(path: string): Promise<number | null>;
  getFreeSpace(): Promise<number>;
  /** Creates missing parents too. Succeeds when the directory exists. */
  makeDirectory(path: string): Promise<void>;
  /** Resolves to entry names, or to an empty array when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /**
   * Copies natively. `source` is a path or a `PickedFile.source`. The target's directory must
   * exist. A failure can leave a partial file at `targetPath`, and nowhere else.
   */
  copyFile(source: string, targetPath: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes recursively. Succeeds when the path does not exist. */
  remove(path: string): Promise<void>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
}

export interface ZipArchiver {
  /** Entry names are relative to `directory`. */
  createArchive(
    directory: string,
    archivePath: string,
    onProgress: ProgressListener,
  ): Promise<void>;
  /** Rejects on an invalid archive, a checksum mismatch or an entry outside `directory`. */
  extractArchive(
    archivePath: string,
    directory: string,
    onProgress: ProgressListener,
  ): Promise<void>;
  /** Rejects when the file is not a readable ZIP archive. */
  getUncompressedSize(archivePath: string): Promise<number>;
}
