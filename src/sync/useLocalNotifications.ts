import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { useAccounts } from '../api/accounts';
import { useUpcomingDates } from '../api/upcomingDates';
import { useIsInForeground } from '../api/useIsInForeground';
import { useIsContentHidden } from '../context/AppLockContext';
import { useServices } from '../context/ServicesContext';
import { useUserId } from '../context/SessionContext';
import { useAppSelector } from '../store/hooks';
import { selectUserUploads } from '../store/uploadQueueSlice';
import { planNotifications } from './notificationPlan';
import { useNotificationPermission } from './useNotificationPermission';

/** Keeps the signed-in user's notifications and the count on the app's icon current. */
export function useLocalNotifications(): void {
  const { t } = useTranslation();
  const { notifications, crashReporter } = useServices();
  const userId = useUserId();
  const permission = useNotificationPermission();
  const isContentHidden = useIsContentHidden();
  const isInForeground = useIsInForeground();
  const { data: accounts } = useAccounts();
  const { data: upcomingDates } = useUpcomingDates(
    permission === 'granted' || permission === 'undetermined',
  );
  const { dueDates, reminders, unreadCount, hasOpenInvoices } =
    upcomingDates ?? {};
  const uploadAccountIds = useAppSelector(
    state =>
      selectUserUploads(state, userId)
        .filter(({ nextAttemptAt }) => nextAttemptAt !== null)
        .map(({ accountId }) => accountId),
    shallowEqual,
  );
  const hasRequestedPermission = useRef(false);
  const isGranted = permission === 'granted';
  const shouldRequestPermission =
    permission === 'undetermined' &&
    Boolean(hasOpenInvoices || reminders?.length) &&
    !isContentHidden;

  // The prompt itself covers the app, and Android would show a second one after a denial.
  useEffect(() => {
    if (shouldRequestPermission && !hasRequestedPermission.current) {
      hasRequestedPermission.current = true;
      notifications.requestPermission().catch(crashReporter.recordError);
    }
  }, [shouldRequestPermission, notifications, crashReporter]);

  // `isInForeground` restarts the delay of the notice about uploads, which stop in the background.
  useEffect(() => {
    if (isGranted && accounts) {
      const plan = planNotifications({
        accounts,
        dates: { dueDates: dueDates ?? [], reminders: reminders ?? [] },
        uploadAccountIds,
        now: Date.now(),
        t,
      });
      notifications.replaceNotifications(plan).catch(crashReporter.recordError);
    }
  }, [
    isGranted,
    isInForeground,
    accounts,
    dueDates,
    reminders,
    uploadAccountIds,
    t,
    notifications,
    crashReporter,
  ]);

  useEffect(() => {
    if (isGranted && unreadCount !== undefined) {
      notifications.setBadgeCount(unreadCount).catch(crashReporter.recordError);
    }
  }, [isGranted, unreadCount, notifications, crashReporter]);
}
