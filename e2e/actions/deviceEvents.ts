import type { Page } from '@playwright/test';
import {
  BADGE_COUNT_KEY,
  NOTIFICATIONS_KEY,
  PRESSED_NOTIFICATION_KEY,
  SHARE_CHANNEL_NAME,
} from '../../dev/deviceEvents';
import type { LocalNotification } from '../../src/services/types';
import { setDeviceSwitch } from './device';

function readStoredValue(page: Page, key: string) {
  return page.evaluate(storageKey => localStorage.getItem(storageKey), key);
}

/** Shares text files into the app, as another app does. */
export async function shareFiles(
  page: Page,
  contentsByName: Record<string, string>,
) {
  await page.evaluate(
    ([channelName, entries]) =>
      new BroadcastChannel(channelName).postMessage(
        entries.map(([name, content]) => new File([content], name)),
      ),
    [SHARE_CHANNEL_NAME, Object.entries(contentsByName)] as const,
  );
}

export async function listNotifications(
  page: Page,
): Promise<LocalNotification[]> {
  return JSON.parse((await readStoredValue(page, NOTIFICATIONS_KEY)) ?? '[]');
}

export async function getBadgeCount(page: Page) {
  return Number(await readStoredValue(page, BADGE_COUNT_KEY));
}

/** Restarts the app by a press on `notification`. */
export async function launchFromNotification(
  page: Page,
  notification: LocalNotification,
) {
  await page.addInitScript(
    ([key, linkPath]) => localStorage.setItem(key, linkPath),
    [PRESSED_NOTIFICATION_KEY, notification.linkPath],
  );
  await page.reload();
}

export async function leaveAndReopenApp(page: Page) {
  await setDeviceSwitch(page, 'appState', 'background');
  await setDeviceSwitch(page, 'appState', 'foreground');
}
