import { screen } from '@testing-library/react-native';

import { createDocumentServer } from '../../../test/documentServer';
import {
  ACCOUNT_ID,
  buildAccount,
  buildBusinessAccount,
  FULL_ACCESS_PERMISSIONS,
} from '../../../test/factories/accounts';
import { buildDocument, DOCUMENT_ID } from '../../../test/factories/documents';
import { pressButton } from '../../../test/formActions';
import { renderComponent } from '../../../test/renderComponent';
import { getOfflinePdfPath } from '../../api/offlineDocuments';
import { addCalendarDays, getToday } from '../../utils/dates';
import { TrashScreen } from './TrashScreen';

function renderTrash(account = buildAccount()) {
  const purgeAt = `${addCalendarDays(getToday(), 12)}T12:00:00Z`;
  const document = buildDocument({
    status: 'archived',
    deletedAt: '2026-12-22T12:00:00Z',
    purgeAt,
  });
  return renderComponent(<TrashScreen />, {
    server: createDocumentServer({ documents: [document] }),
    accounts: [account],
  });
}

it('shows how long a document can still be restored', async () => {
  await renderTrash();

  expect(await screen.findByText(/^12 days left/)).toBeOnTheScreen();
});

it('names the list to which a document was restored', async () => {
  const { server } = await renderTrash();
  server.respond('post', '/trash/restore');

  await pressButton('Restore Household policy');

  expect(await screen.findByText('Restored to the archive')).toBeOnTheScreen();
});

it('deletes a document permanently after a confirmation', async () => {
  const { server } = await renderTrash();
  server.respond('delete', '/trash/{document_id}');

  await pressButton('Delete now: Household policy');
  await pressButton('Delete for good');

  expect(await screen.findByText('Deleted for good')).toBeOnTheScreen();
});

it('erases the offline copy of a permanently deleted document', async () => {
  const { server, services } = await renderTrash();
  const pdfPath = getOfflinePdfPath(ACCOUNT_ID, {
    id: DOCUMENT_ID,
    renditionVersion: 1,
  });
  await services.files.writeBytes(pdfPath, new Uint8Array(1));
  server.respond('delete', '/trash/{document_id}');

  await pressButton('Delete now: Household policy');
  await pressButton('Delete for good');

  await screen.findByText('Deleted for good');
  expect(await services.files.hasFile(pdfPath)).toBe(false);
});

it('reports success when a lost response has already deleted the document', async () => {
  const { server } = await renderTrash();
  server.fail('delete', '/trash/{document_id}', 404, 'document_not_found');

  await pressButton('Delete now: Household policy');
  await pressButton('Delete for good');

  expect(await screen.findByText('Deleted for good')).toBeOnTheScreen();
});

it('reminds a business of its duty to keep records', async () => {
  await renderTrash(buildBusinessAccount());

  await pressButton('Delete now: Household policy');

  expect(await screen.findByText(/for ten years/)).toBeOnTheScreen();
});

it('offers a member no "Delete now"', async () => {
  await renderTrash(
    buildBusinessAccount({
      role: 'member',
      permissions: FULL_ACCESS_PERMISSIONS,
    }),
  );

  await screen.findByText('Household policy');

  expect(screen.queryByRole('button', { name: /Delete now/ })).toBeNull();
});

describe('selection', () => {
  async function selectTwoDocuments(account = buildAccount()) {
    const documents = ['Lease', 'Receipt', 'Payslip'].map(title =>
      buildDocument({ id: title, title, deletedAt: '2026-12-22T12:00:00Z' }),
    );
    const context = await renderComponent(<TrashScreen />, {
      server: createDocumentServer({ documents }),
      accounts: [account],
    });
    await pressButton('Select');
    await context.user.press(screen.getByRole('checkbox', { name: /Lease/ }));
    await context.user.press(screen.getByRole('checkbox', { name: /Payslip/ }));
    return context;
  }

  it('restores the selected documents', async () => {
    const { server } = await selectTwoDocuments();
    server.respond('post', '/trash/restore');

    await pressButton('Restore');

    await screen.findByText('2 documents restored');
    expect(server.getRequests('post', '/trash/restore')[0].body).toEqual({
      documentIds: ['Lease', 'Payslip'],
    });
  });

  it('deletes the selected documents permanently', async () => {
    const { server } = await selectTwoDocuments();
    server.respond('delete', '/trash/{document_id}');

    await pressButton('Delete now');
    await pressButton('Delete for good');

    await screen.findByText('Deleted for good');
    expect(
      server
        .getRequests('delete', '/trash/{document_id}')
        .map(({ path }) => path),
    ).toEqual(['/trash/Lease', '/trash/Payslip']);
  });

  it('offers no permanent deletion without the permission', async () => {
    await selectTwoDocuments(
      buildBusinessAccount({ permissions: FULL_ACCESS_PERMISSIONS }),
    );

    expect(screen.queryByRole('button', { name: 'Delete now' })).toBeNull();
  });
});
