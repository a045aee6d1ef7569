/** The BroadcastChannel that takes a `File[]`, as another app's share. */
export const SHARE_CHANNEL_NAME = 'shared-files';

/** The localStorage key of the app's `LocalNotification[]`, as JSON. */
export const NOTIFICATIONS_KEY = 'device:notifications';

/** The localStorage key of the count on the app's icon. */
export const BADGE_COUNT_KEY = 'device:badgeCount';

/** The localStorage key that takes the `linkPath` of a notification, as a press on it. */
export const PRESSED_NOTIFICATION_KEY = 'device:pressedNotification';
