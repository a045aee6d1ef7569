import { AppState } from 'react-native';
import {
  VisionCamera,
  type PermissionStatus,
} from 'react-native-vision-camera';

import type { CameraPermission, CameraPermissionStatus } from '../types';

const STATUSES: Record<PermissionStatus, CameraPermissionStatus> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

const listeners = new Set<() => void>();

export const cameraPermission: CameraPermission = {
  getStatus: () => STATUSES[VisionCamera.cameraPermissionStatus],
  async requestPermission() {
    await VisionCamera.requestCameraPermission();
    listeners.forEach(listener => listener());
  },
  subscribe(listener) {
    listeners.add(listener);
    // The user may have changed the permission in the system settings.
    const subscription = AppState.addEventListener('change', listener);
    return () => {
      listeners.delete(listener);
      subscription.remove();
    };
  },
};
