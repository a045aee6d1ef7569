import { encodeToBase64 } from 'pdf-lib';
import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore, SecureStore } from '../types';
import { PERMANENT_DIRECTORY } from './files';

// react-native-get-random-values installs this global and ships no types.
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const ENCRYPTION_KEY_NAME = 'storageKey';

/** 32 characters in base64, which is the longest key that MMKV accepts. */
const ENCRYPTION_KEY_BYTES = 24;

async function createEncryptionKey(secureStore: SecureStore): Promise<string> {
  const newKey = encodeToBase64(
    crypto.getRandomValues(new Uint8Array(ENCRYPTION_KEY_BYTES)),
  );
  await secureStore.setItem(ENCRYPTION_KEY_NAME, newKey);
  return newKey;
}

/**
 * Starts empty if the key is missing or lost; `recoverUploads` then rebuilds the queue.
 * Rejects, and leaves the stored data untouched, if the keychain fails.
 */
export async function createKeyValueStore(
  secureStore: SecureStore,
): Promise<KeyValueStore> {
  const storedKey = await secureStore.getItem(ENCRYPTION_KEY_NAME);
  const storage = createMMKV({
    id: 'couvert',
    path: PERMANENT_DIRECTORY,
    encryptionKey: storedKey || (await createEncryptionKey(secureStore)),
    encryptionType: 'AES-256',
  });
  if (!storedKey) {
    storage.clearAll();
  }
  return {
    getItem: key => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: key => storage.remove(key),
  };
}
