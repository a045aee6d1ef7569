import type { ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { FilePath } from './storage';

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

export interface WindowOverlayProps {
  children: ReactNode;
}
