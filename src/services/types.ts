import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

/** Holds secrets, such as the session token, in the keychain. */
export interface SecureStore {
  /** Resolves to null if the entry is missing or lost for good. Rejects if a retry may succeed. */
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

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface Sharing {
  /**
   * Opens the share sheet for a file in the `temporary` area, under the last
   * segment of `path` as its name. Also resolves when the user cancels.
   */
  shareFile(path: FilePath, mimeType: string): Promise<void>;
}

export interface Links {
  /** The start of every link into the app, such as `couvert://`. */
  prefix: string;
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  openInBrowser(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface Locale {
  /** Returns ISO 639-1 codes in the user's order of preference. */
  getPreferredLanguages(): string[];
}

/** `none` is a phone without a screen lock. */
export type AuthenticationMethod =
  'faceId' | 'touchId' | 'biometrics' | 'passcode' | 'none';

export interface DeviceAuthentication {
  getMethod(): Promise<AuthenticationMethod>;
  /**
   * Asks for biometrics or the device passcode. Resolves to false when the user
   * cancels, and to true without a prompt on a phone that has no screen lock.
   * Rejects on any other failure, such as a lockout.
   */
  authenticateUser(prompt: {
    title: string;
    cancelLabel: string;
  }): Promise<boolean>;
}

export type HapticFeedback = 'capture' | 'selection' | 'reorder' | 'success';

export interface Haptics {
  /** Does nothing on a phone that has no haptics or has them turned off. */
  playFeedback(feedback: HapticFeedback): void;
}

export interface AppLock {
  /** Reads a clock that the user cannot set. */
  getUptimeMs(): number;
  /** Has the system hide the app's content in the app switcher, where it can. */
  setAppSwitcherCovered(isCovered: boolean): void;
}

export interface SharedFiles {
  /** Calls `listener` after another app's files were stored for `listSharedFiles`. */
  subscribe(listener: () => void): Unsubscribe;
}

export type NotificationPermissionStatus =
  'undetermined' | 'granted' | 'denied';

export interface LocalNotification {
  /** Identifies one delivery. */
  id: string;
  title: string;
  body: string;
  /** The link that a press opens, without `Links.prefix`. */
  linkPath: string;
  /** Epoch milliseconds. */
  timestamp: number;
}

export interface Notifications {
  /** Calls `listener` with the current status, then whenever it may have changed. */
  subscribeToPermission(
    listener: (status: NotificationPermissionStatus) => void,
  ): Unsubscribe;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /**
   * Schedules those of `notifications` that lie in the future, and withdraws every pending or
   * displayed notification that is not among them.
   */
  replaceNotifications(notifications: LocalNotification[]): Promise<void>;
  /** Has no effect on Android, whose launchers count the displayed notifications. */
  setBadgeCount(count: number): Promise<void>;
  /** Calls `listener` for the press that started the app, and for each later one. */
  subscribeToPresses(listener: (linkPath: string) => void): Unsubscribe;
}

export interface CrashReporter {
  /** Reports the type and stack of `error`, never its message. */
  recordError(error: unknown): void;
}

/** A private copy, in the `temporary` area, of a file that the user picked. */
export interface PickedFile extends StoredFile {
  fileName: string;
  mimeType: string | null;
}

export interface PickerResult {
  files: PickedFile[];
  /** Files that the system could not deliver, such as cloud files while offline. */
  unreadableFileNames: string[];
}

/** Both functions resolve to an empty result when the user cancels. */
export interface Pickers {
  pickPhotos(): Promise<PickerResult>;
  pickFiles(): Promise<PickerResult>;
}

export type CameraPermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface CameraPermission {
  getStatus(): CameraPermissionStatus;
  requestPermission(): Promise<void>;
  /** Calls `listener` whenever the status may have changed. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface CompressionOptions {
  maxEdgePixels: number;
  /** JPEG quality from 0 to 100. */
  quality: number;
}

export interface ImageCompressor {
  /** Writes an upright JPEG without metadata to the `temporary` area. */
  compressImage(
    source: FilePath,
    options: CompressionOptions,
  ): Promise<StoredFile>;
}

export interface CameraHandle {
  /** Writes a full-resolution JPEG to the `temporary` area. */
  capturePhoto(): Promise<FilePath>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  style?: StyleProp<ViewStyle>;
  onReady(capabilities: { hasTorch: boolean }): void;
  /** The camera has paused or resumed, for example because another app uses it. */
  onInterruptionChange(isInterrupted: boolean): void;
  /** The phone has no back camera, or the camera failed to start. */
  onUnavailable(): void;
}

export interface PdfViewProps {
  /** A URI from `FileStore.getUri`. */
  uri: string;
  /** `paged` swipes horizontally through whole pages; `zoomable` scrolls vertically. */
  layout: 'paged' | 'zoomable';
  /** Page numbers start at 1. */
  initialPageNumber?: number;
  /** `backgroundColor` is the colour around the pages. */
  style?: StyleProp<ViewStyle>;
  onLoad?(pageCount: number): void;
  onPageChange?(pageNumber: number): void;
  onPress?(): void;
  /** Receives the address of a link as the PDF states it. */
  onLinkPress?(url: string): void;
  onError?(): void;
}

/** A modal dialog that is open while it is mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

/** Everything that the app needs from the device. The entry point provides it. */
export interface WindowOverlayProps {
  children: ReactNode;
}

export interface DeviceServices {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  /** The name of this phone in the list of signed-in devices. */
  deviceName: string;
  secureStore: SecureStore;
  keyValueStore: KeyValueStore;
  files: FileStore;
  connectivity: Connectivity;
  clipboard: Clipboard;
  sharing: Sharing;
  links: Links;
  locale: Locale;
  deviceAuthentication: DeviceAuthentication;
  appLock: AppLock;
  notifications: Notifications;
  sharedFiles: SharedFiles;
  haptics: Haptics;
  crashReporter: CrashReporter;
  pickers: Pickers;
  cameraPermission: CameraPermission;
  imageCompressor: ImageCompressor;
  CameraView: ComponentType<CameraViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Renders its children above the app, and above a picker or share sheet that is open. */
  WindowOverlay: ComponentType<WindowOverlayProps>;
}
