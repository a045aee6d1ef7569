import i18next from 'i18next';
import { AppState, Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';

import type {
  CrashReporter,
  LocalNotification,
  NotificationPermissionStatus,
  Notifications,
} from '../types';
import { subscribeToPresses } from './notificationPresses';

const CHANNEL_ID = 'reminders';

const STATUSES: Record<AuthorizationStatus, NotificationPermissionStatus> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

async function getPermissionStatus(): Promise<NotificationPermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  // Android also lets the user switch off the one channel.
  return (await notifee.isChannelBlocked(CHANNEL_ID))
    ? 'denied'
    : STATUSES[authorizationStatus];
}

async function scheduleNotification({
  id,
  title,
  body,
  linkPath,
  timestamp,
}: LocalNotification) {
  await notifee.createTriggerNotification(
    {
      id,
      title,
      // Android reads a notification's texts as HTML, and `body` names an account.
      body: Platform.OS === 'android' ? escapeHtml(body) : body,
      data: { linkPath },
      android: { channelId: CHANNEL_ID, smallIcon: 'ic_notification' },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // The default is an exact alarm, which needs a permission of its own.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

async function replaceNotifications(notifications: LocalNotification[]) {
  const existingIds = [
    ...(await notifee.getTriggerNotificationIds()),
    ...(await notifee.getDisplayedNotifications()).flatMap(
      ({ notification }) => notification.id ?? [],
    ),
  ];
  const obsoleteIds = existingIds.filter(existingId =>
    notifications.every(({ id }) => id !== existingId),
  );
  if (obsoleteIds.length > 0) {
    await notifee.cancelAllNotifications(obsoleteIds);
  }
  if (notifications.length > 0) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: i18next.t('notifications.channel'),
    });
  }
  for (const notification of notifications) {
    // The library throws on a timestamp that has passed.
    if (notification.timestamp > Date.now()) {
      await scheduleNotification(notification);
    }
  }
}

export function createNotifications(
  crashReporter: CrashReporter,
): Notifications {
  const permissionChecks = new Set<() => void>();
  let lastReplacement: Promise<unknown> = Promise.resolve();

  return {
    subscribeToPermission(listener) {
      const checkPermission = () =>
        getPermissionStatus().then(listener, crashReporter.recordError);
      checkPermission();
      permissionChecks.add(checkPermission);
      // The user may have changed the permission in the system settings.
      const subscription = AppState.addEventListener('change', checkPermission);
      return () => {
        permissionChecks.delete(checkPermission);
        subscription.remove();
      };
    },
    async requestPermission() {
      await notifee.requestPermission();
      permissionChecks.forEach(checkPermission => checkPermission());
    },
    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    replaceNotifications(notifications) {
      // Replacements run in sequence, so that none outlasts the one of a sign-out.
      const replacement = lastReplacement.then(() =>
        replaceNotifications(notifications),
      );
      lastReplacement = Promise.allSettled([replacement]);
      return replacement;
    },
    async setBadgeCount(count) {
      // iOS rejects a count without the permission.
      if ((await getPermissionStatus()) === 'granted') {
        await notifee.setBadgeCount(count);
      }
    },
    subscribeToPresses: listener => subscribeToPresses(listener, crashReporter),
  };
}
