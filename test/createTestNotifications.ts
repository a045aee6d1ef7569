import type {
  LocalNotification,
  NotificationPermissionStatus,
} from '../src/services/types';
import { createEmitter } from './createEmitter';

export function createTestNotifications() {
  const permissionChanges = createEmitter<NotificationPermissionStatus>();
  const presses = createEmitter<string>();
  let permission: NotificationPermissionStatus = 'undetermined';
  let notifications: LocalNotification[] = [];
  let badgeCount = 0;
  let initialLinkPath: string | undefined;

  function setPermission(status: NotificationPermissionStatus) {
    permission = status;
    permissionChanges.emit(status);
  }

  return {
    subscribeToPermission(
      listener: (status: NotificationPermissionStatus) => void,
    ) {
      listener(permission);
      return permissionChanges.subscribe(listener);
    },
    requestPermission: jest.fn(async () => setPermission('granted')),
    openSettings: jest.fn(async () => {}),
    async replaceNotifications(newNotifications: LocalNotification[]) {
      notifications = newNotifications;
    },
    async setBadgeCount(count: number) {
      badgeCount = count;
    },
    subscribeToPresses(listener: (linkPath: string) => void) {
      if (initialLinkPath) {
        listener(initialLinkPath);
      }
      return presses.subscribe(listener);
    },
    setPermission,
    getNotifications: () => notifications,
    getBadgeCount: () => badgeCount,
    emitPress: presses.emit,
    setInitialPress(linkPath: string) {
      initialLinkPath = linkPath;
    },
  };
}
