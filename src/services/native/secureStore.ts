import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStore } from '../types';

/** Android's Keystore has replaced the key of the entry, or iOS reports `errSecDecode`. */
const LOST_ENTRY_MESSAGE =
  /Authentication tag verification failed|Unable to decode the provided data/;

function getKeychainService(key: string): string {
  return `ch.couvert.app.${key}`;
}

/** The library gives transient and permanent errors the same codes, so the message decides. */
function isEntryLost(error: unknown): boolean {
  return error instanceof Error && LOST_ENTRY_MESSAGE.test(error.message);
}

export const secureStore: SecureStore = {
  async getItem(key) {
    try {
      const credentials = await getGenericPassword({
        service: getKeychainService(key),
      });
      return credentials ? credentials.password : null;
    } catch (error) {
      if (isEntryLost(error)) {
        return null;
      }
      throw error;
    }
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
