export interface StoredFile {
  path: string;
  bytes: number;
}

/**
 * Durable storage that backups exclude. Every `path` is relative to it, because the absolute
 * location changes between app versions on iOS. A user's files are in a directory named by their id.
 */
export interface FileStore {
  /** Moves a picked temporary file in, creating the parent directories of `path`. */
  importFile: (temporaryUri: string, path: string) => Promise<void>;
  /** Resolves to null when the file is missing. */
  getFileSize: (path: string) => Promise<number | null>;
  calculateSha256: (path: string) => Promise<string>;
  /** A URI for `Image`. */
  getUri: (path: string) => string;
  /** Opens a video or document in the system's viewer. */
  openFile: (path: string, mime: string) => Promise<void>;
  /** Lists the files directly in `directory`; none when it is missing. */
  listFiles: (directory: string) => Promise<StoredFile[]>;
  /** Deletes a file or a whole directory. A missing one is not an error. */
  deletePath: (path: string) => Promise<void>;
  /** Deletes what pickers and uploads left in the cache. */
  deleteTemporaryFiles: () => Promise<void>;
  getFreeBytes: () => Promise<number>;
}
