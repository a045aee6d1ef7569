export type Unsubscribe = () => void;

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface Links {
  /** The start of every link into the app, such as `couvert://`. */
  prefix: string;
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  openInBrowser(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface Locale {
  /** Returns ISO 639-1 codes in the user's order of preference. */
  getPreferredLanguages(): string[];
}

/** `none` is a phone without a screen lock. */
export type AuthenticationMethod =
  'faceId' | 'touchId' | 'biometrics' | 'passcode' | 'none';

export interface DeviceAuthentication {
  getMethod(): Promise<AuthenticationMethod>;
  /**
   * Asks for biometrics or the device passcode. Resolves to false when the user
   * cancels, and to true without a prompt on a phone that has no screen lock.
   * Rejects on any other failure, such as a lockout.
   */
  authenticateUser(prompt: {
    title: string;
    cancelLabel: string;
  }): Promise<boolean>;
}

export type HapticFeedback = 'capture' | 'selection' | 'reorder' | 'success';

export interface Haptics {
  /** Does nothing on a phone that has no haptics or has them turned off. */
  playFeedback(feedback: HapticFeedback): void;
}

export interface AppLock {
  /** Reads a clock that the user cannot set. */
  getUptimeMs(): number;
  /** Has the system hide the app's content in the app switcher, where it can. */
  setAppSwitcherCovered(isCovered: boolean): void;
}

export interface CrashReporter {
  /** Reports the type and stack of `error`, never its message. */
  recordError(error: unknown): void;
}
