import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { DeviceAuthentication } from '../types';
import { getErrorCode } from './errorCodes';
import { getKeychainService } from './secureStore';

const ITEM_NAME = 'userPresence';
const FAILED_AUTHENTICATION_CODE = /^E_(AUTH|BIOMETRIC)_/;

async function canAuthenticate(): Promise<boolean> {
  return (
    (await isPasscodeAuthAvailable()) ||
    (await getSupportedBiometryType()) !== null
  );
}

/**
 * Writes and reads a protected keychain item. Android prompts on the write and iOS on the read.
 * The item is created anew each time, because a change of biometrics or passcode invalidates it.
 */
export const deviceAuthentication: DeviceAuthentication = {
  async authenticateUser({ title, cancelLabel }) {
    if (!(await canAuthenticate())) {
      return true;
    }
    const service = getKeychainService(ITEM_NAME);
    const options = {
      service,
      accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
      authenticationPrompt: { title, cancel: cancelLabel },
    };
    await resetGenericPassword({ service });
    try {
      await setGenericPassword(ITEM_NAME, ITEM_NAME, {
        ...options,
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM,
      });
      return (await getGenericPassword(options)) !== false;
    } catch (error) {
      if (FAILED_AUTHENTICATION_CODE.test(getErrorCode(error))) {
        return false;
      }
      throw error;
    }
  },
};
