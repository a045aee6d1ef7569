import type { Notifications } from '../../src/services/types';
import {
  BADGE_COUNT_KEY,
  NOTIFICATIONS_KEY,
  PRESSED_NOTIFICATION_KEY,
} from '../deviceEvents';
import { getSwitch, setSwitch, subscribeToSwitches } from '../deviceSwitches';

/** Stores the notifications for the panel beside the phone, which lists and presses them. */
export const notifications: Notifications = {
  subscribeToPermission(listener) {
    const notifyListener = () => listener(getSwitch('notificationPermission'));
    notifyListener();
    return subscribeToSwitches(notifyListener);
  },
  requestPermission: async () => setSwitch('notificationPermission', 'granted'),
  async openSettings() {
    // eslint-disable-next-line no-alert -- The dialog stands in for the Settings app.
    const isAllowed = window.confirm('Settings: allow notifications?');
    setSwitch('notificationPermission', isAllowed ? 'granted' : 'denied');
  },
  replaceNotifications: async plannedNotifications =>
    localStorage.setItem(
      NOTIFICATIONS_KEY,
      JSON.stringify(plannedNotifications),
    ),
  setBadgeCount: async count =>
    localStorage.setItem(BADGE_COUNT_KEY, String(count)),
  subscribeToPresses(listener) {
    function deliverPress() {
      const linkPath = localStorage.getItem(PRESSED_NOTIFICATION_KEY);
      if (linkPath !== null) {
        localStorage.removeItem(PRESSED_NOTIFICATION_KEY);
        listener(linkPath);
      }
    }
    deliverPress();
    return subscribeToSwitches(deliverPress);
  },
};
