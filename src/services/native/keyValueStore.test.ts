import { createMMKV } from 'react-native-mmkv';

import { createTestServices } from '../../../test/createTestServices';
import { createKeyValueStore } from './keyValueStore';

const mockClearAll = jest.fn();

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => ({ clearAll: mockClearAll })),
}));
jest.mock('react-native-keychain', () => ({
  ERROR_CODE: {
    AUTH_INTERACTION_NOT_ALLOWED: 'E_AUTH_INTERACTION_NOT_ALLOWED',
  },
}));
jest.mock('react-native-blob-util', () => ({ fs: { dirs: {} } }));

beforeEach(() => jest.clearAllMocks());

it('opens the stored data with the key from the keychain', async () => {
  const { secureStore, crashReporter } = createTestServices();
  await secureStore.setItem('storageKey', 'secret');

  await createKeyValueStore(secureStore, crashReporter);

  expect(createMMKV).toHaveBeenCalledWith(
    expect.objectContaining({ encryptionKey: 'secret' }),
  );
  expect(mockClearAll).not.toHaveBeenCalled();
});

it('starts empty with a new key when the keychain entry is unreadable', async () => {
  const { secureStore, crashReporter } = createTestServices();
  jest
    .spyOn(secureStore, 'getItem')
    .mockRejectedValueOnce(new Error('Decryption failed'));

  await createKeyValueStore(secureStore, crashReporter);

  expect(await secureStore.getItem('storageKey')).toHaveLength(32);
  expect(mockClearAll).toHaveBeenCalledTimes(1);
});

it('keeps the key while the phone is locked', async () => {
  const { secureStore, crashReporter } = createTestServices();
  await secureStore.setItem('storageKey', 'secret');
  const error = Object.assign(new Error('User interaction is not allowed.'), {
    code: 'E_AUTH_INTERACTION_NOT_ALLOWED',
  });
  jest.spyOn(secureStore, 'getItem').mockRejectedValueOnce(error);

  await expect(createKeyValueStore(secureStore, crashReporter)).rejects.toBe(
    error,
  );

  expect(await secureStore.getItem('storageKey')).toBe('secret');
});
