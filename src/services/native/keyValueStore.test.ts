import { createMMKV } from 'react-native-mmkv';

import { createTestServices } from '../../../test/createTestServices';
import { createKeyValueStore } from './keyValueStore';

const mockClearAll = jest.fn();

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => ({ clearAll: mockClearAll })),
}));
jest.mock('react-native-blob-util', () => ({ fs: { dirs: {} } }));

beforeEach(() => jest.clearAllMocks());

it('opens the stored data with the key from the keychain', async () => {
  const { secureStore } = createTestServices();
  await secureStore.setItem('storageKey', 'secret');

  await createKeyValueStore(secureStore);

  expect(createMMKV).toHaveBeenCalledWith(
    expect.objectContaining({ encryptionKey: 'secret' }),
  );
  expect(mockClearAll).not.toHaveBeenCalled();
});

it('starts empty with a new key when the keychain has none', async () => {
  const { secureStore } = createTestServices();

  await createKeyValueStore(secureStore);

  expect(await secureStore.getItem('storageKey')).toHaveLength(32);
  expect(mockClearAll).toHaveBeenCalledTimes(1);
});

it('keeps the key and the stored data when the keychain fails', async () => {
  const { secureStore } = createTestServices();
  await secureStore.setItem('storageKey', 'secret');
  jest
    .spyOn(secureStore, 'getItem')
    .mockRejectedValueOnce(new Error('I/O error.'));

  await expect(createKeyValueStore(secureStore)).rejects.toThrow('I/O error.');

  expect(await secureStore.getItem('storageKey')).toBe('secret');
  expect(createMMKV).not.toHaveBeenCalled();
});
