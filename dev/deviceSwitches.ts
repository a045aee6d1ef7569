/** The values of each simulated device state. The first value is the default. */
export const DEVICE_SWITCHES = {
  connectivity: ['online', 'offline', 'stale'],
  keychain: ['succeeds', 'fails'],
  cameraPermission: ['undetermined', 'granted', 'denied'],
  camera: ['present', 'missing', 'interrupted'],
  deviceAuthentication: ['succeeds', 'fails'],
  notificationPermission: ['undetermined', 'granted', 'denied'],
  appState: ['foreground', 'background'],
} as const;

/** The performance mark that each simulated biometric prompt leaves. */
export const AUTHENTICATION_MARK = 'device-authentication';

/** The performance mark that each haptic feedback leaves, with its kind as the detail. */
export const HAPTICS_MARK = 'haptic-feedback';

export type SwitchName = keyof typeof DEVICE_SWITCHES;
export type SwitchValue<Name extends SwitchName> =
  (typeof DEVICE_SWITCHES)[Name][number];

export function getSwitchKey(name: SwitchName): string {
  return `switch:${name}`;
}

export function getSwitch<Name extends SwitchName>(
  name: Name,
): SwitchValue<Name> {
  const values: readonly SwitchValue<Name>[] = DEVICE_SWITCHES[name];
  const storedValue = localStorage.getItem(getSwitchKey(name));
  return (
    values.find(value => value === storedValue) ?? DEVICE_SWITCHES[name][0]
  );
}

export function setSwitch<Name extends SwitchName>(
  name: Name,
  value: SwitchValue<Name>,
) {
  localStorage.setItem(getSwitchKey(name), value);
  // The browser sends `storage` to every document of the origin except this one.
  window.dispatchEvent(new StorageEvent('storage'));
}

export function subscribeToSwitches(listener: () => void) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
