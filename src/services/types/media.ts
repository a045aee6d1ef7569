import type { FilePath, StoredFile } from './storage';
import type { Unsubscribe } from './system';

export interface Sharing {
  /**
   * Opens the share sheet for a file in the `temporary` area, under the last
   * segment of `path` as its name. Also resolves when the user cancels.
   */
  shareFile(path: FilePath, mimeType: string): Promise<void>;
}

export interface SharedFiles {
  /** Calls `listener` after another app's files were stored for `listSharedFiles`. */
  subscribe(listener: () => void): Unsubscribe;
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
