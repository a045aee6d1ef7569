import {
  authenticateWithOptions,
  isSensorAvailable,
} from '@sbaiahmed1/react-native-biometrics';

import type { DeviceAuthentication } from '../types';
import { getErrorCode } from './errorCodes';

const CANCELLATION_CODES = [
  // iOS
  'USER_CANCEL',
  'SYSTEM_CANCEL',
  // Android
  'USER_CANCELED',
  'SYSTEM_CANCELED',
];

export const deviceAuthentication: DeviceAuthentication = {
  async getMethod() {
    const { available, biometryType, isDeviceSecure } =
      await isSensorAvailable();
    if (!available) {
      return isDeviceSecure ? 'passcode' : 'none';
    }
    switch (biometryType) {
      case 'FaceID':
        return 'faceId';
      case 'TouchID':
        return 'touchId';
      default:
        return 'biometrics';
    }
  },

  async authenticateUser({ title, cancelLabel }) {
    const { isDeviceSecure } = await isSensorAvailable();
    if (!isDeviceSecure) {
      return true;
    }
    try {
      const { success } = await authenticateWithOptions({
        title,
        // Android's default subtitle is in English.
        subtitle: '',
        cancelLabel,
        allowDeviceCredentials: true,
      });
      return success;
    } catch (error) {
      if (CANCELLATION_CODES.includes(getErrorCode(error))) {
        return false;
      }
      throw error;
    }
  },
};
