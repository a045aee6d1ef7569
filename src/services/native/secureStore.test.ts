import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { secureStore } from './secureStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

function rejectRead(code: string, message: string) {
  jest
    .mocked(getGenericPassword)
    .mockRejectedValueOnce(Object.assign(new Error(message), { code }));
}

it('stores an entry for this device only, without a prompt', async () => {
  await secureStore.setItem('storageKey', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith('storageKey', 'secret', {
    service: 'ch.couvert.app.storageKey',
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('returns null for a missing entry', async () => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce(false);

  expect(await secureStore.getItem('storageKey')).toBeNull();
});

it.each([
  [
    'Android',
    'E_INTERNAL_ERROR',
    'Decryption failed: Authentication tag verification failed.',
  ],
  ['iOS', 'E_STORAGE_ACCESS_ERROR', 'Unable to decode the provided data.'],
])(
  'returns null for an entry that %s can never decrypt',
  async (_, code, message) => {
    rejectRead(code, message);

    expect(await secureStore.getItem('storageKey')).toBeNull();
  },
);

it.each([
  ['E_AUTH_INTERACTION_NOT_ALLOWED', 'User interaction is not allowed.'],
  ['E_STORAGE_ACCESS_ERROR', 'I/O error.'],
  [
    'E_INVALID_PARAMETERS',
    "Internal error when a required entitlement isn't present.",
  ],
  ['E_INTERNAL_ERROR', 'Empty key extracted!'],
])('rejects on the transient error %s', async (code, message) => {
  rejectRead(code, message);

  await expect(secureStore.getItem('storageKey')).rejects.toThrow(message);
});
