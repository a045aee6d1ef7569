import i18next from 'i18next';

import { buildAccount } from '../../test/factories/accounts';
import { initializeI18n } from '../i18n/initializeI18n';
import { planNotifications } from './notificationPlan';

const NOW = new Date(2027, 0, 11, 12).getTime();
const ACCOUNT = buildAccount({ id: 'a1', name: 'Anna Keller' });
const DUE_DATE = {
  accountId: 'a1',
  dueDate: '2027-01-31',
  invoiceCount: 1,
  invoiceId: 'i1',
};

type PlanInput = Parameters<typeof planNotifications>[0];

function createPlan(
  dates: Partial<PlanInput['dates']>,
  uploadAccountIds: string[] = [],
) {
  return planNotifications({
    accounts: [ACCOUNT],
    dates: { dueDates: [], reminders: [], ...dates },
    uploadAccountIds,
    now: NOW,
    t: i18next.t,
  });
}

beforeAll(() => initializeI18n('en'));

it('notifies at 9:00, three days before a due date and on it', () => {
  const shared = { body: 'Anna Keller', linkPath: 'accounts/a1/invoices/i1' };

  expect(createPlan({ dueDates: [DUE_DATE] })).toMatchObject([
    {
      ...shared,
      title: 'An invoice is due in three days',
      timestamp: new Date(2027, 0, 28, 9).getTime(),
    },
    {
      ...shared,
      title: 'An invoice is due today',
      timestamp: new Date(2027, 0, 31, 9).getTime(),
    },
  ]);
});

it('links several invoices of one day to their list', () => {
  const dueDates = [{ ...DUE_DATE, invoiceCount: 3, invoiceId: null }];

  expect(createPlan({ dueDates }).at(-1)).toMatchObject({
    title: '3 invoices are due today',
    linkPath: 'accounts/a1/invoices',
  });
});

it('notifies of the waiting uploads of an account after 30 minutes', () => {
  expect(createPlan({}, ['a1', 'a1'])).toMatchObject([
    {
      title: 'Open Couvert to send 2 waiting documents',
      linkPath: 'accounts/a1/postbox',
      timestamp: new Date(2027, 0, 11, 12, 30).getTime(),
    },
  ]);
});

it('omits an account that the user can no longer open', () => {
  const dueDates = [{ ...DUE_DATE, accountId: 'revoked' }];

  expect(createPlan({ dueDates }, ['revoked'])).toEqual([]);
});

it('keeps the 64 earliest pending notifications, and a delivered one', () => {
  const reminders = Array.from({ length: 70 }, (_, index) => ({
    accountId: 'a1',
    documentId: `d${index}`,
    dueDate: `${2027 + index}-01-11`,
  })).reverse();

  const plan = createPlan({ reminders });

  expect([plan.length, plan[0].linkPath, plan[64].linkPath]).toEqual([
    65,
    'accounts/a1/documents/d0',
    'accounts/a1/documents/d64',
  ]);
});
