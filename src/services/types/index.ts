import type { ComponentType } from 'react';

import type {
  CameraPermission,
  ImageCompressor,
  Pickers,
  SharedFiles,
  Sharing,
} from './media';
import type { Notifications } from './notifications';
import type { FileStore, KeyValueStore, SecureStore } from './storage';
import type {
  AppLock,
  Clipboard,
  Connectivity,
  CrashReporter,
  DeviceAuthentication,
  Haptics,
  Links,
  Locale,
} from './system';
import type {
  CameraViewProps,
  DatePickerProps,
  PdfViewProps,
  WindowOverlayProps,
} from './views';

export type * from './media';
export type * from './notifications';
export type * from './storage';
export type * from './system';
export type * from './views';

/** Everything that the app needs from the device. The entry point provides it. */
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
