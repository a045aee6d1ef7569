import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';
import type { TFunction } from 'i18next';

import type { Account } from '../api/accounts';
import type { UpcomingDates } from '../api/upcomingDates';
import type { LocalNotification } from '../services/types';

/** iOS silently drops an app's further pending notifications. */
const MAX_PENDING_COUNT = 64;
const DELIVERY_HOUR = 9;
const UPLOAD_NOTICE_DELAY_MS = 30 * 60 * 1000;
const DUE_NOTICES = [
  { name: 'dueSoon', daysBefore: 3 },
  { name: 'dueToday', daysBefore: 0 },
] as const;

interface PlanInput {
  accounts: Account[];
  dates: Pick<UpcomingDates, 'dueDates' | 'reminders'>;
  /** The account id of each upload that waits on this phone. */
  uploadAccountIds: string[];
  now: number;
  t: TFunction;
}

function getDeliveryTime(isoDate: string, daysBefore = 0): number {
  const day = subDays(parseISO(isoDate), daysBefore);
  return setHours(day, DELIVERY_HOUR).getTime();
}

function planAccountNotifications(
  account: Account,
  { dates, uploadAccountIds, now, t }: PlanInput,
): LocalNotification[] {
  const isOfAccount = ({ accountId }: { accountId: string }) =>
    accountId === account.id;

  function createNotification(title: string, path: string, timestamp: number) {
    const linkPath = `accounts/${account.id}/${path}`;
    return { title, body: account.name, linkPath, timestamp };
  }

  const dueNotifications = dates.dueDates
    .filter(isOfAccount)
    .flatMap(({ dueDate, invoiceCount, invoiceId }) =>
      DUE_NOTICES.map(({ name, daysBefore }) => ({
        id: `${name}:${invoiceId ?? account.id}:${dueDate}`,
        ...createNotification(
          t(`notifications.titles.${name}`, { count: invoiceCount }),
          invoiceId ? `invoices/${invoiceId}` : 'invoices',
          getDeliveryTime(dueDate, daysBefore),
        ),
      })),
    );
  const reminderNotifications = dates.reminders
    .filter(isOfAccount)
    .map(({ documentId, dueDate }) => ({
      id: `reminder:${documentId}:${dueDate}`,
      ...createNotification(
        t('notifications.titles.reminder'),
        `documents/${documentId}`,
        getDeliveryTime(dueDate),
      ),
    }));
  const uploadCount = uploadAccountIds.filter(id => id === account.id).length;
  const uploadNotification = {
    id: `uploads:${account.id}:${now}`,
    ...createNotification(
      t('notifications.titles.uploads', { count: uploadCount }),
      'postbox',
      now + UPLOAD_NOTICE_DELAY_MS,
    ),
  };

  return [
    ...dueNotifications,
    ...reminderNotifications,
    ...(uploadCount > 0 ? [uploadNotification] : []),
  ];
}

/**
 * Returns the earliest notifications after `now`, and the past ones that still apply. They name
 * the account and nothing of a document.
 */
export function planNotifications(input: PlanInput): LocalNotification[] {
  const notifications = input.accounts
    .flatMap(account => planAccountNotifications(account, input))
    .sort((left, right) => left.timestamp - right.timestamp);
  const pastCount = notifications.filter(
    ({ timestamp }) => timestamp <= input.now,
  ).length;
  return notifications.slice(0, pastCount + MAX_PENDING_COUNT);
}
