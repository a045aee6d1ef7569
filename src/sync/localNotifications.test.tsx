import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../test/createTestServices';
import { createDocumentServer } from '../../test/documentServer';
import {
  ACCOUNT_ID,
  buildAccount,
  buildBusinessAccount,
  buildProfile,
  BUSINESS_ACCOUNT_ID,
} from '../../test/factories/accounts';
import { buildDocument, DOCUMENT_ID } from '../../test/factories/documents';
import { storeQueuedScan } from '../../test/factories/uploads';
import { pressButton } from '../../test/formActions';
import { waitForLiveUpdates } from '../../test/liveUpdates';
import { createMockServer } from '../../test/mockServer';
import { NO_UPCOMING_DATES } from '../../test/prepareApp';
import { renderApp, type RenderAppOptions } from '../../test/renderApp';
import { navigationRef } from '../navigation/navigationRef';
import type { NotificationPermissionStatus } from '../services/types';

const ONE_BILL = {
  dueDates: [
    {
      accountId: BUSINESS_ACCOUNT_ID,
      dueDate: '2099-01-31',
      invoiceCount: 1,
      invoiceId: 'invoice-1',
    },
  ],
  reminders: [],
  unreadCount: 3,
  hasOpenInvoices: true,
};

/** Starts the app in the private account, with a bill in the business account. */
async function renderWithBill(
  permission: NotificationPermissionStatus = 'granted',
  options: RenderAppOptions = {},
) {
  const services = createTestServices();
  const { notifications } = services;
  notifications.setPermission(permission);
  const server = createMockServer();
  server.respond('get', '/me/upcoming-dates', ONE_BILL);
  const context = await renderApp({
    ...options,
    services,
    server,
    accounts: [buildAccount(), buildBusinessAccount()],
  });

  const waitForCount = (expectedCount: number) =>
    waitFor(() =>
      expect(notifications.getNotifications()).toHaveLength(expectedCount),
    );
  if (permission === 'granted') {
    await waitForCount(2);
  }
  return { ...context, notifications, waitForCount };
}

it('asks for the permission when the first bill arrives', async () => {
  const { server, services } = await renderApp();
  await waitForLiveUpdates(server);
  expect(services.notifications.requestPermission).not.toHaveBeenCalled();
  server.respond('get', '/me/upcoming-dates', ONE_BILL);

  await server.emitAccountEvent({
    type: 'invoice_changed',
    accountId: ACCOUNT_ID,
  });

  await waitFor(() =>
    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1),
  );
});

it('neither asks nor schedules after a denial', async () => {
  const { server, notifications } = await renderWithBill('denied');

  await waitForLiveUpdates(server);

  expect(notifications.requestPermission).not.toHaveBeenCalled();
  expect(notifications.getNotifications()).toEqual([]);
});

it('schedules once the user allows notifications in the system settings', async () => {
  const { notifications, waitForCount } = await renderWithBill('denied');

  await act(async () => notifications.setPermission('granted'));

  await waitForCount(2);
});

it('shows the unread count on the icon', async () => {
  const { notifications } = await renderWithBill();

  await waitFor(() => expect(notifications.getBadgeCount()).toBe(3));
});

it('withdraws the notifications of a paid bill', async () => {
  const { server, waitForCount } = await renderWithBill();
  server.respond('get', '/me/upcoming-dates', NO_UPCOMING_DATES);

  await server.emitAccountEvent({
    type: 'invoice_changed',
    accountId: BUSINESS_ACCOUNT_ID,
  });

  await waitForCount(0);
});

it('does not read the dates after a denial', async () => {
  const { server } = await renderWithBill('denied');

  await waitForLiveUpdates(server);

  expect(server.getRequests('get', '/me/upcoming-dates')).toEqual([]);
});

it('updates the count on the icon without a live event when the user reads a document', async () => {
  const services = createTestServices();
  services.notifications.setPermission('granted');
  const server = createDocumentServer({
    documents: [buildDocument({ isUnread: true })],
  });
  server.respond('get', '/me/upcoming-dates', ONE_BILL);
  server.respond('post', '/documents/{document_id}/read', undefined);
  await renderApp({ services, server });
  await waitFor(() => expect(services.notifications.getBadgeCount()).toBe(3));
  server.respond('get', '/me/upcoming-dates', { ...ONE_BILL, unreadCount: 2 });

  await act(async () =>
    navigationRef.navigate('DocumentDetail', { documentId: DOCUMENT_ID }),
  );

  await waitFor(() => expect(services.notifications.getBadgeCount()).toBe(2));
});

it('withdraws the notifications of an account whose access is lost', async () => {
  const { server, waitForCount } = await renderWithBill();
  server.respond('get', '/accounts', { items: [buildAccount()] });

  await server.emitAccountEvent({
    type: 'membership_revoked',
    accountId: BUSINESS_ACCOUNT_ID,
  });

  await waitForCount(0);
});

it('withdraws the notifications of a kind that is switched off', async () => {
  const { server, user, waitForCount } = await renderWithBill('granted', {
    route: ['Notifications'],
  });
  server.respond('patch', '/me/notifications', buildProfile());
  server.respond('get', '/me/upcoming-dates', NO_UPCOMING_DATES);

  await user.press(
    await screen.findByRole('switch', { name: 'Invoice due soon' }),
  );

  await waitForCount(0);
});

it('withdraws everything at sign-out', async () => {
  const { notifications, waitForCount } = await renderWithBill('granted', {
    activeAccountId: null,
  });

  await pressButton('Sign out');

  await waitForCount(0);
  expect(notifications.getBadgeCount()).toBe(0);
});

it('schedules a notification for an upload that waits offline', async () => {
  const services = createTestServices();
  services.notifications.setPermission('granted');
  await storeQueuedScan(services);
  const server = createMockServer();
  server.hold('post', '/documents');

  await renderApp({ services, server });

  await waitFor(() =>
    expect(services.notifications.getNotifications()).toMatchObject([
      { title: 'Open Couvert to send a waiting document' },
    ]),
  );
});

it('schedules no notification for an upload that will not be sent again', async () => {
  const services = createTestServices();
  services.notifications.setPermission('granted');
  await storeQueuedScan(services, {
    errorCode: 'recovered',
    nextAttemptAt: null,
  });

  const { server } = await renderApp({ services });
  await waitForLiveUpdates(server);

  expect(services.notifications.getNotifications()).toEqual([]);
});

it('opens the document of a press that started the app', async () => {
  const services = createTestServices();
  services.notifications.setInitialPress(
    `accounts/${ACCOUNT_ID}/documents/${DOCUMENT_ID}`,
  );

  await renderApp({
    services,
    server: createDocumentServer({ documents: [buildDocument()] }),
  });

  expect(await screen.findByText('History')).toBeOnTheScreen();
});

it.each([
  ['invoices/invoice-1', 'InvoiceDetail'],
  ['invoices', 'Invoices'],
  ['postbox', 'Postbox'],
  ['bank-accounts', 'BankAccounts'],
])('opens %s after a press', async (path, expectedRouteName) => {
  const { server, notifications } = await renderWithBill('granted', {
    route: ['Notifications'],
  });
  server.hold('get', '/invoices');
  server.hold('get', '/invoices/{invoice_id}');
  server.hold('get', '/transaction-account');

  await act(async () =>
    notifications.emitPress(`accounts/${ACCOUNT_ID}/${path}`),
  );

  expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRouteName);
});

it('leads from a denied permission to the system settings', async () => {
  const { notifications, user } = await renderWithBill('denied', {
    route: ['Notifications'],
  });
  await screen.findByText('Off for this phone');

  await user.press(screen.getByText('Open settings'));

  expect(notifications.openSettings).toHaveBeenCalledTimes(1);
});

it('asks for the permission from the Notifications screen', async () => {
  const { user } = await renderApp({ route: ['Notifications'] });

  await user.press(await screen.findByText('Allow notifications'));

  expect(await screen.findByText('On for this phone')).toBeOnTheScreen();
});
