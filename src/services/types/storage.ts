/** Holds secrets, such as the session token, in the keychain. */
export interface SecureStore {
  /** Resolves to null if the entry is missing or unrecoverable. Rejects if a retry may succeed. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Encrypted storage. A value survives a process kill once `setItem` returns. */
export interface KeyValueStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

/**
 * `uploads` is permanent. The operating system may purge `offline`,
 * `shared` and `temporary`. No area is part of a device backup.
 */
export type FileArea = 'uploads' | 'offline' | 'shared' | 'temporary';

/** Relative, because iOS moves the app's container on every update. */
export type FilePath = FileArea | `${FileArea}/${string}`;

export interface StoredFile {
  path: FilePath;
  sizeBytes: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  destination: FilePath;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

export interface DownloadResponse {
  status: number;
  /** On iOS they come in an event of their own, and are absent if the download ends before it. */
  headers?: object;
}

export interface NamedFile {
  path: FilePath;
  fileName: string;
  mimeType: string;
}

/** Functions that write a file create its directories and replace an existing file. */
export interface FileStore {
  /** Returns a URI for `Image` and `PdfView`. Persist the path, never the URI. */
  getUri(path: FilePath): string;
  hasFile(path: FilePath): Promise<boolean>;
  /** Lists the files directly inside `directory`, which need not exist. */
  listFiles(directory: FilePath): Promise<FilePath[]>;
  getSizeBytes(path: FilePath): Promise<number>;
  readText(path: FilePath): Promise<string>;
  readFirstBytes(path: FilePath, byteCount: number): Promise<Uint8Array>;
  writeBytes(path: FilePath, bytes: Uint8Array): Promise<void>;
  /** Appends `text` in UTF-8 to the existing file `path`. */
  appendText(path: FilePath, text: string): Promise<void>;
  /** Appends `source` to the existing file `destination`. Its bytes do not pass through JavaScript. */
  appendFile(source: FilePath, destination: FilePath): Promise<void>;
  copyFile(source: FilePath, destination: FilePath): Promise<void>;
  moveFile(source: FilePath, destination: FilePath): Promise<void>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  deletePath(path: FilePath): Promise<void>;
  /**
   * Streams the body of a GET response to `destination`, whatever its status.
   * Rejects on a network error and on abort.
   */
  downloadFile(request: DownloadRequest): Promise<DownloadResponse>;
  appendToForm(form: FormData, fieldName: string, file: NamedFile): void;
}
