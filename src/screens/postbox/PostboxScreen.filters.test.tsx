import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createDocumentServer } from '../../../test/documentServer';
import { ACCOUNT_ID } from '../../../test/factories/accounts';
import { buildDocument } from '../../../test/factories/documents';
import { pressButton } from '../../../test/formActions';
import { renderComponent } from '../../../test/renderComponent';
import type { DocumentDetail } from '../../api/documents';
import { PostboxScreen } from './PostboxScreen';

const REMINDER = {
  dueDate: '2099-09-15',
  note: null,
  repeatsYearly: false,
  lastDueDate: null,
};
const policy = buildDocument({ id: 'policy' });
const bill = buildDocument({ id: 'bill', title: 'Bill', isUnread: true });

async function renderPostbox(
  documents: DocumentDetail[],
  assignedCount: number | null = null,
) {
  const server = createDocumentServer({ documents });
  server.respond('get', '/documents/unread-count', { count: 1, assignedCount });
  const context = await renderComponent(<PostboxScreen />, { server });
  await screen.findByText('Household policy');
  return context;
}

async function selectFilter(name: RegExp) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

it('shows only unread documents under Unread', async () => {
  await renderPostbox([policy, bill]);

  await selectFilter(/Unread, 1/);

  expect(await screen.findByText('Bill')).toBeOnTheScreen();
  expect(screen.queryByText('Household policy')).not.toBeOnTheScreen();
});

it('omits For me in an account with one member', async () => {
  await renderPostbox([policy]);

  await screen.findByRole('checkbox', { name: 'Unread, 1' });

  expect(screen.queryByText('For me')).not.toBeOnTheScreen();
});

it('shows the assigned documents under For me', async () => {
  await renderPostbox([policy, { ...bill, isAssignedToMe: true }], 1);

  await selectFilter(/For me, 1/);

  expect(await screen.findByText('Bill')).toBeOnTheScreen();
  expect(screen.queryByText('Household policy')).not.toBeOnTheScreen();
});

it('lists an archived document under Reminders', async () => {
  await renderPostbox([
    policy,
    { ...bill, status: 'archived', reminder: REMINDER },
  ]);

  await selectFilter(/Reminders/);

  expect(
    await screen.findByRole('button', {
      name: /Bill.*Reminder on 15\.09\.2099, Archived/,
    }),
  ).toBeOnTheScreen();
});

it('shows the note of a reminder that came due', async () => {
  const reminder = { ...REMINDER, note: 'Cancel', lastDueDate: '2099-09-15' };

  await renderPostbox([{ ...policy, reminder }]);

  expect(screen.getByText('Cancel')).toBeOnTheScreen();
});

it('leads from an empty filter back to all mail', async () => {
  await renderPostbox([policy]);
  await selectFilter(/Reminders/);
  await screen.findByText('No reminders');

  await pressButton('Show all mail');

  expect(await screen.findByText('Household policy')).toBeOnTheScreen();
});

it('opens Unread offline from the cached postbox', async () => {
  const { services } = await renderPostbox([policy, bill]);
  act(() => services.connectivity.setConnected(false));

  await selectFilter(/Unread/);

  expect(await screen.findByText('Bill')).toBeOnTheScreen();
  expect(screen.queryByText('Household policy')).not.toBeOnTheScreen();
});

it('removes a document from Unread when another phone opens it', async () => {
  const { server } = await renderPostbox([policy, bill]);
  await selectFilter(/Unread/);
  await waitFor(() =>
    expect(server.getRequests('get', '/documents').at(-1)?.query.view).toBe(
      'unread',
    ),
  );
  server.respond('get', '/documents/{document_id}', {
    ...bill,
    isUnread: false,
  });

  await server.emitAccountEvent({
    type: 'document_changed',
    accountId: ACCOUNT_ID,
    resourceId: 'bill',
  });

  expect(await screen.findByText('You have read everything')).toBeOnTheScreen();
});

it('opens Reminders offline without having opened it before', async () => {
  const { services } = await renderPostbox([
    policy,
    { ...bill, status: 'archived', reminder: REMINDER },
  ]);
  act(() => services.connectivity.setConnected(false));

  await selectFilter(/Reminders/);

  expect(await screen.findByText('Bill')).toBeOnTheScreen();
});
