import { focusManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera } from 'react-native-vision-camera';

import { createTestServices } from '../../../test/createTestServices';
import { ServicesContext } from '../../context/ServicesContext';
import type { CameraHandle } from '../types';
import { CameraView } from './CameraView';

const mockPhoto = { saveToFileAsync: jest.fn(), dispose: jest.fn() };
const mockCapturePhoto = jest.fn(async () => mockPhoto);

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  useCameraDevice: () => ({ hasTorch: true }),
  usePhotoOutput: () => ({ capturePhoto: mockCapturePhoto }),
}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: {}, exists: async () => false, mkdir: jest.fn() },
}));

function renderCamera() {
  const props = {
    ref: createRef<CameraHandle>(),
    onReady: jest.fn(),
    onInterruptionChange: jest.fn(),
    onUnavailable: jest.fn(),
  };
  render(
    <ServicesContext value={createTestServices()}>
      <CameraView isTorchOn={false} {...props} />
    </ServicesContext>,
  );
  return props;
}

function emitCameraEvent(name: string, argument?: unknown) {
  act(() => screen.UNSAFE_getByType(Camera).props[name](argument));
}

beforeEach(() => {
  jest.clearAllMocks();
  focusManager.setFocused(true);
});

it('is ready once the session has started', () => {
  const { onReady } = renderCamera();

  emitCameraEvent('onStarted');

  expect(onReady).toHaveBeenCalledWith({ hasTorch: true });
});

it('is unavailable after an error before the start', () => {
  const { onUnavailable } = renderCamera();

  emitCameraEvent('onError', new Error('Camera is disabled'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('reports the start and the end of an interruption', () => {
  const { onInterruptionChange } = renderCamera();
  emitCameraEvent('onStarted');

  emitCameraEvent(
    'onInterruptionStarted',
    'video-device-in-use-by-another-client',
  );
  emitCameraEvent('onInterruptionEnded');

  expect(onInterruptionChange.mock.calls).toEqual([[false], [true], [false]]);
});

it('reports a session that stops in the foreground as interrupted', () => {
  const { onInterruptionChange } = renderCamera();
  emitCameraEvent('onStarted');

  emitCameraEvent('onStopped');

  expect(onInterruptionChange).toHaveBeenLastCalledWith(true);
});

it('reports no interruption in the background', () => {
  const { onInterruptionChange } = renderCamera();
  emitCameraEvent('onStarted');
  act(() => focusManager.setFocused(false));

  emitCameraEvent(
    'onInterruptionStarted',
    'video-device-not-available-in-background',
  );

  expect(onInterruptionChange).not.toHaveBeenCalledWith(true);
});

it('captures without flash and shutter sound', async () => {
  await renderCamera().ref.current!.capturePhoto();

  expect(mockCapturePhoto).toHaveBeenCalledWith(
    { flashMode: 'off', enableShutterSound: false },
    {},
  );
});

it('releases a photo that cannot be saved', async () => {
  mockPhoto.saveToFileAsync.mockRejectedValueOnce(new Error('No space left'));

  await expect(renderCamera().ref.current!.capturePhoto()).rejects.toThrow(
    'No space left',
  );

  expect(mockPhoto.dispose).toHaveBeenCalledTimes(1);
});
