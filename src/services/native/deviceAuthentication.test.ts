import {
  getGenericPassword,
  isPasscodeAuthAvailable,
  setGenericPassword,
} from 'react-native-keychain';

import { deviceAuthentication } from './deviceAuthentication';

jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: {
    BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode',
  },
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  isPasscodeAuthAvailable: jest.fn(async () => true),
  getSupportedBiometryType: async () => null,
  getGenericPassword: jest.fn(async () => ({ password: 'userPresence' })),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const PROMPT = { title: 'Confirm payment', cancelLabel: 'Cancel' };

beforeEach(() => jest.clearAllMocks());

it('succeeds by reading an item that requires biometrics or the passcode', async () => {
  expect(await deviceAuthentication.authenticateUser(PROMPT)).toBe(true);
  expect(getGenericPassword).toHaveBeenCalledWith({
    service: 'ch.couvert.app.userPresence',
    accessControl: 'BiometryAnyOrDevicePasscode',
    authenticationPrompt: { title: 'Confirm payment', cancel: 'Cancel' },
  });
});

it.each([
  ['the read, as on iOS', getGenericPassword],
  ['the write, as on Android', setGenericPassword],
])(
  'fails when the user cancels the prompt of %s',
  async (_step, keychainFunction) => {
    jest
      .mocked(keychainFunction)
      .mockRejectedValueOnce(
        Object.assign(new Error(), { code: 'E_AUTH_CANCELED' }),
      );

    expect(await deviceAuthentication.authenticateUser(PROMPT)).toBe(false);
  },
);

it('succeeds without a prompt on a phone without a screen lock', async () => {
  jest.mocked(isPasscodeAuthAvailable).mockResolvedValueOnce(false);

  expect(await deviceAuthentication.authenticateUser(PROMPT)).toBe(true);
  expect(setGenericPassword).not.toHaveBeenCalled();
});
