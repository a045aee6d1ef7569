import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStore } from '../types';

function getKeychainService(key: string): string {
  return `ch.couvert.app.${key}`;
}

export const secureStore: SecureStore = {
  async getItem(key) {
    const credentials = await getGenericPassword({
      service: getKeychainService(key),
    });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: getKeychainService(key),
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeItem(key) {
    await resetGenericPassword({ service: getKeychainService(key) });
  },
};
