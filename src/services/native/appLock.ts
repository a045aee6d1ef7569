import type { AppLock } from '../types';
import NativeAppLock from './specs/NativeAppLock';

// React Native provides this global, but its TypeScript types omit it.
declare const performance: { now(): number };

/**
 * iOS needs no native module: its monotonic clock runs during sleep, and it takes the app
 * switcher's snapshot after the app has rendered its own cover.
 */
export const appLock: AppLock = {
  getUptimeMs: () => NativeAppLock?.getUptimeMs() ?? performance.now(),
  setAppSwitcherCovered: isCovered =>
    NativeAppLock?.setAppSwitcherCovered(isCovered),
};
