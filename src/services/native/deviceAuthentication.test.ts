import {
  authenticateWithOptions,
  isSensorAvailable,
} from '@sbaiahmed1/react-native-biometrics';

import { deviceAuthentication } from './deviceAuthentication';

jest.mock('@sbaiahmed1/react-native-biometrics', () => ({
  isSensorAvailable: jest.fn(async () => ({
    available: true,
    isDeviceSecure: true,
  })),
  authenticateWithOptions: jest.fn(async () => ({ success: true })),
}));

const PROMPT = { title: 'Confirm payment', cancelLabel: 'Cancel' };

function rejectPrompt(code: string) {
  jest
    .mocked(authenticateWithOptions)
    .mockRejectedValueOnce(Object.assign(new Error(), { code }));
}

beforeEach(() => jest.clearAllMocks());

it('succeeds when the user passes the prompt', async () => {
  expect(await deviceAuthentication.authenticateUser(PROMPT)).toBe(true);
  expect(authenticateWithOptions).toHaveBeenCalledTimes(1);
});

it('asks for the passcode on a phone without biometrics', async () => {
  jest
    .mocked(isSensorAvailable)
    .mockResolvedValueOnce({ available: false, isDeviceSecure: true });

  await deviceAuthentication.authenticateUser(PROMPT);

  expect(authenticateWithOptions).toHaveBeenCalledWith({
    title: 'Confirm payment',
    subtitle: '',
    cancelLabel: 'Cancel',
    allowDeviceCredentials: true,
  });
});

it.each(['USER_CANCEL', 'SYSTEM_CANCEL', 'USER_CANCELED', 'SYSTEM_CANCELED'])(
  'resolves to false after the cancellation %s',
  async code => {
    rejectPrompt(code);

    expect(await deviceAuthentication.authenticateUser(PROMPT)).toBe(false);
  },
);

it.each([
  'BIOMETRIC_LOCKOUT',
  'BIOMETRIC_UNAVAILABLE',
  'AUTHENTICATION_FAILED',
])('rejects after the failure %s', async code => {
  rejectPrompt(code);

  await expect(
    deviceAuthentication.authenticateUser(PROMPT),
  ).rejects.toMatchObject({ code });
});

it('succeeds without a prompt on a phone without a screen lock', async () => {
  jest
    .mocked(isSensorAvailable)
    .mockResolvedValueOnce({ available: false, isDeviceSecure: false });

  expect(await deviceAuthentication.authenticateUser(PROMPT)).toBe(true);
  expect(authenticateWithOptions).not.toHaveBeenCalled();
});

it.each([
  ['faceId', { available: true, biometryType: 'FaceID', isDeviceSecure: true }],
  [
    'touchId',
    { available: true, biometryType: 'TouchID', isDeviceSecure: true },
  ],
  [
    'biometrics',
    { available: true, biometryType: 'Biometrics', isDeviceSecure: true },
  ],
  [
    'passcode',
    { available: false, biometryType: 'None', isDeviceSecure: true },
  ],
  ['none', { available: false, isDeviceSecure: false }],
] as const)('reports the method %s', async (expectedMethod, sensor) => {
  jest.mocked(isSensorAvailable).mockResolvedValueOnce(sensor);

  expect(await deviceAuthentication.getMethod()).toBe(expectedMethod);
});
