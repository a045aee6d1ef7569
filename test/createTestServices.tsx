import { Buffer } from 'buffer';
import { Fragment, useEffect, useImperativeHandle, useState } from 'react';
import { Button, TextInput, View } from 'react-native';

import type {
  AuthenticationMethod,
  CameraPermissionStatus,
  CameraViewProps,
  CompressionOptions,
  DatePickerProps,
  DeviceServices,
  FilePath,
  HapticFeedback,
  PdfViewProps,
  PickerResult,
  StoredFile,
} from '../src/services/types';
import { createEmitter } from './createEmitter';
import { createMemoryFileStore } from './createMemoryFileStore';
import { createTestNotifications } from './createTestNotifications';

/** A white JPEG of 6 × 8 pixels. */
export const JPEG_BYTES = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////wAALCAAIAAYBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAABP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8Aa//Z',
  'base64',
);

const EMPTY_PICKER_RESULT: PickerResult = {
  files: [],
  unreadableFileNames: [],
};

function createKeyValueStore() {
  const values = new Map<string, string>();
  return {
    getItem: (key: string) => values.get(key) ?? null,
    setItem(key: string, value: string) {
      values.set(key, value);
    },
    removeItem(key: string) {
      values.delete(key);
    },
  };
}

function createSecureStore() {
  const store = createKeyValueStore();
  return {
    getItem: async (key: string) => store.getItem(key),
    setItem: async (key: string, value: string) => store.setItem(key, value),
    removeItem: async (key: string) => store.removeItem(key),
  };
}

function createConnectivity() {
  const emitter = createEmitter<boolean>();
  let isConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listener(isConnected);
      return emitter.subscribe(listener);
    },
    setConnected(value: boolean) {
      isConnected = value;
      emitter.emit(value);
    },
  };
}

function createCameraPermission() {
  const emitter = createEmitter<void>();
  let status: CameraPermissionStatus = 'granted';
  function setStatus(value: CameraPermissionStatus) {
    status = value;
    emitter.emit();
  }
  return {
    getStatus: () => status,
    requestPermission: jest.fn(async () => setStatus('granted')),
    subscribe: emitter.subscribe,
    setStatus,
  };
}

function createLinks() {
  const emitter = createEmitter<string>();
  return {
    prefix: 'couvert://',
    getInitialUrl: jest.fn(async (): Promise<string | null> => null),
    subscribe: emitter.subscribe,
    openInBrowser: jest.fn(async (_url: string) => {}),
    openSystemSettings: jest.fn(async () => {}),
    emitUrl: emitter.emit,
  };
}

function PdfView(props: PdfViewProps) {
  return <View testID="pdf-view" {...props} />;
}

function DatePicker({ title, value, onConfirm, onCancel }: DatePickerProps) {
  const [date, setDate] = useState(value);
  return (
    <View testID="date-picker">
      <TextInput aria-label={title} value={date} onChangeText={setDate} />
      <Button title="Cancel" aria-label="Cancel" onPress={onCancel} />
      <Button title="Done" aria-label="Done" onPress={() => onConfirm(date)} />
    </View>
  );
}

/** Creates in-memory device services. Reuse one instance to simulate a restart. */
export function createTestServices() {
  const files = createMemoryFileStore();
  const shares = createEmitter<void>();
  let imageCount = 0;

  async function writeImage(): Promise<StoredFile> {
    imageCount += 1;
    const path: FilePath = `temporary/image-${imageCount}.jpg`;
    await files.writeBytes(path, JPEG_BYTES);
    return { path, sizeBytes: JPEG_BYTES.length };
  }

  function CameraView({ ref, onReady, ...props }: CameraViewProps) {
    useImperativeHandle(ref, () => ({
      capturePhoto: async () => (await writeImage()).path,
    }));
    useEffect(() => onReady({ hasTorch: true }), [onReady]);
    return <View testID="camera-view" {...props} />;
  }

  return {
    apiUrl: 'https://api.couvert.test',
    deviceName: 'iPhone',
    secureStore: createSecureStore(),
    keyValueStore: createKeyValueStore(),
    files,
    connectivity: createConnectivity(),
    clipboard: { copyText: jest.fn((_text: string) => {}) },
    sharing: {
      shareFile: jest.fn(async (_path: FilePath, _mimeType: string) => {}),
    },
    links: createLinks(),
    locale: { getPreferredLanguages: jest.fn(() => ['en']) },
    deviceAuthentication: {
      getMethod: jest.fn(async (): Promise<AuthenticationMethod> => 'faceId'),
      authenticateUser: jest.fn(async () => true),
    },
    appLock: {
      getUptimeMs: jest.fn(() => 0),
      setAppSwitcherCovered: jest.fn((_isCovered: boolean) => {}),
    },
    notifications: createTestNotifications(),
    sharedFiles: { subscribe: shares.subscribe, emitShare: shares.emit },
    haptics: { playFeedback: jest.fn((_feedback: HapticFeedback) => {}) },
    crashReporter: { recordError: jest.fn((_error: unknown) => {}) },
    pickers: {
      pickPhotos: jest.fn(async () => EMPTY_PICKER_RESULT),
      pickFiles: jest.fn(async () => EMPTY_PICKER_RESULT),
    },
    cameraPermission: createCameraPermission(),
    imageCompressor: {
      compressImage: jest.fn(
        (_source: FilePath, _options: CompressionOptions) => writeImage(),
      ),
    },
    CameraView,
    PdfView,
    DatePicker,
    WindowOverlay: Fragment,
  } satisfies DeviceServices;
}

export type TestServices = ReturnType<typeof createTestServices>;
