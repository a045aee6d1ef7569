import notifee, {
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';

import type { CrashReporter, Unsubscribe } from '../types';

const pressedIds = new Set<string | undefined>();
let pressListener: ((linkPath: string) => void) | undefined;
let pendingLinkPath: string | undefined;

function deliverPendingPress() {
  if (pressListener && pendingLinkPath !== undefined) {
    pressListener(pendingLinkPath);
    pendingLinkPath = undefined;
  }
}

/** The press that starts the app can arrive both as an event and as the initial notification. */
function handlePress(notification: Notification | undefined) {
  const linkPath = notification?.data?.linkPath;
  if (typeof linkPath === 'string' && !pressedIds.has(notification?.id)) {
    pressedIds.add(notification?.id);
    pendingLinkPath = linkPath;
    deliverPendingPress();
  }
}

/** The library reports a press as a background event until the app is active. */
export async function handleNotificationEvent({ type, detail }: Event) {
  if (type === EventType.PRESS) {
    handlePress(detail.notification);
  }
}

export function subscribeToPresses(
  listener: (linkPath: string) => void,
  crashReporter: CrashReporter,
): Unsubscribe {
  pressListener = listener;
  deliverPendingPress();
  const unsubscribe = notifee.onForegroundEvent(handleNotificationEvent);
  notifee
    .getInitialNotification()
    .then(
      initial => handlePress(initial?.notification),
      crashReporter.recordError,
    );
  return () => {
    pressListener = undefined;
    unsubscribe();
  };
}
