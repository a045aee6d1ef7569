import { useSyncExternalStore, type ChangeEvent } from 'react';

import type { LocalNotification } from '../../src/services/types';
import {
  BADGE_COUNT_KEY,
  NOTIFICATIONS_KEY,
  PRESSED_NOTIFICATION_KEY,
  SHARE_CHANNEL_NAME,
} from '../deviceEvents';
import { subscribeToSwitches } from '../deviceSwitches';

const shareChannel = new BroadcastChannel(SHARE_CHANNEL_NAME);

function useStoredValue(key: string): string | null {
  return useSyncExternalStore(subscribeToSwitches, () =>
    localStorage.getItem(key),
  );
}

function shareFiles({ target }: ChangeEvent<HTMLInputElement>) {
  shareChannel.postMessage(Array.from(target.files ?? []));
  target.value = '';
}

export function ShareInput() {
  return (
    <fieldset>
      <legend>Share into Couvert</legend>
      <input
        type="file"
        multiple
        aria-label="Share into Couvert"
        onChange={shareFiles}
      />
    </fieldset>
  );
}

export function NotificationList() {
  const notifications: LocalNotification[] = JSON.parse(
    useStoredValue(NOTIFICATIONS_KEY) ?? '[]',
  );
  const badgeCount = useStoredValue(BADGE_COUNT_KEY) ?? '0';

  return (
    <details>
      <summary>
        Notifications: {notifications.length} · Count on the icon: {badgeCount}
      </summary>
      {notifications.map(({ id, title, body, linkPath, timestamp }) => (
        <button
          key={id}
          onClick={() =>
            localStorage.setItem(PRESSED_NOTIFICATION_KEY, linkPath)
          }
        >
          {title}
          <small>
            {body} · {new Date(timestamp).toLocaleString('de-CH')}
          </small>
        </button>
      ))}
    </details>
  );
}
