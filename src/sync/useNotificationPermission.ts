import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { NotificationPermissionStatus } from '../services/types';

/** Returns undefined until the phone has reported the status. */
export function useNotificationPermission():
  NotificationPermissionStatus | undefined {
  const { notifications } = useServices();
  const [status, setStatus] = useState<NotificationPermissionStatus>();

  useEffect(
    () => notifications.subscribeToPermission(setStatus),
    [notifications],
  );

  return status;
}
