import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useLocalNotifications } from '../sync/useLocalNotifications';

function NotificationScheduler() {
  useLocalNotifications();
  return null;
}

/** Schedules notifications during a session, and withdraws them when it ends. */
export function SessionNotifications() {
  const { notifications, crashReporter } = useServices();
  const { session } = useSession();

  // This also runs on a signed-out start, which completes an interrupted sign-out.
  useEffect(() => {
    if (!session) {
      notifications.replaceNotifications([]).catch(crashReporter.recordError);
      notifications.setBadgeCount(0).catch(crashReporter.recordError);
    }
  }, [session, notifications, crashReporter]);

  return session && <NotificationScheduler />;
}
