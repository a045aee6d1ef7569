import type { AppLock } from '../types';

function loadAppLock(nativeModule: object | null): AppLock {
  jest.resetModules();
  jest.doMock('./specs/NativeAppLock', () => ({
    __esModule: true,
    default: nativeModule,
  }));
  return jest.requireActual('./appLock').appLock;
}

it('uses the native clock on Android', () => {
  expect(loadAppLock({ getUptimeMs: () => 1234 }).getUptimeMs()).toBe(1234);
});

it('has Android hide the snapshot', () => {
  const setAppSwitcherCovered = jest.fn();

  loadAppLock({ setAppSwitcherCovered }).setAppSwitcherCovered(true);

  expect(setAppSwitcherCovered).toHaveBeenCalledWith(true);
});

it('uses the monotonic clock on iOS, which has no native module', () => {
  jest.spyOn(performance, 'now').mockReturnValueOnce(5678);

  expect(loadAppLock(null).getUptimeMs()).toBe(5678);
});
