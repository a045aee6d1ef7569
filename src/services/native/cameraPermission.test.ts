import { AppState } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import { cameraPermission } from './cameraPermission';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: async () => false },
}));

it.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('reports the status %s as %s', (cameraPermissionStatus, expected) => {
  Object.assign(VisionCamera, { cameraPermissionStatus });

  expect(cameraPermission.getStatus()).toBe(expected);
});

it('notifies its listeners after a denied request', async () => {
  const listener = jest.fn();
  cameraPermission.subscribe(listener);

  await cameraPermission.requestPermission();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('notifies its listeners on return from the system settings', () => {
  const listener = jest.fn();
  cameraPermission.subscribe(listener);
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock
    .lastCall!;

  emitAppState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});
