import type { Unsubscribe } from './system';

export type NotificationPermissionStatus =
  'undetermined' | 'granted' | 'denied';

export interface LocalNotification {
  /** Identifies one delivery. */
  id: string;
  title: string;
  body: string;
  /** The link that a press opens, without `Links.prefix`. */
  linkPath: string;
  /** Epoch milliseconds. */
  timestamp: number;
}

export interface Notifications {
  /** Calls `listener` with the current status, then whenever it may have changed. */
  subscribeToPermission(
    listener: (status: NotificationPermissionStatus) => void,
  ): Unsubscribe;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /**
   * Schedules those of `notifications` that lie in the future, and withdraws every pending or
   * displayed notification that is not among them.
   */
  replaceNotifications(notifications: LocalNotification[]): Promise<void>;
  /** Has no effect on Android, whose launchers count the displayed notifications. */
  setBadgeCount(count: number): Promise<void>;
  /** Calls `listener` for the press that started the app, and for each later one. */
  subscribeToPresses(listener: (linkPath: string) => void): Unsubscribe;
}
