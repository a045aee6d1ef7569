import { screen } from '@testing-library/react-native';

import { createDocumentServer } from '../../../test/documentServer';
import { buildDocument } from '../../../test/factories/documents';
import { pressButton } from '../../../test/formActions';
import { renderComponent } from '../../../test/renderComponent';
import { ArchiveScreen } from './ArchiveScreen';

const lease = buildDocument({
  id: 'lease',
  title: 'Lease',
  status: 'archived',
  archivedAt: '2027-01-09T08:00:00Z',
});
const payslip = buildDocument({ id: 'payslip', title: 'Payslip' });

async function renderArchive() {
  const server = createDocumentServer({ documents: [lease, payslip] });
  server.respond('patch', '/documents', { undoChanges: [] });
  const context = await renderComponent(<ArchiveScreen />, { server });
  await screen.findByText('Lease');
  return context;
}

async function selectSearchResults() {
  const context = await renderArchive();
  await context.user.paste(screen.getByRole('searchbox'), 'rent');
  await screen.findByText('Payslip');
  await pressButton('Select');
  await context.user.press(screen.getByRole('checkbox', { name: /Lease/ }));
  await context.user.press(screen.getByRole('checkbox', { name: /Payslip/ }));
  return context;
}

it('moves a selection from the archive to the postbox', async () => {
  const { user, server } = await renderArchive();

  await user.longPress(screen.getByText('Lease'));
  await pressButton('Move to postbox');

  await screen.findByText('Moved to the postbox');
  expect(server.getRequests('patch', '/documents')[0].body).toEqual({
    changes: [{ documentId: 'lease', status: 'new' }],
  });
});

it('marks only the new search results as processed', async () => {
  const { server } = await selectSearchResults();

  await pressButton('Mark processed');

  await screen.findByText('Marked as processed');
  expect(server.getRequests('patch', '/documents')[0].body).toEqual({
    changes: [{ documentId: 'payslip', status: 'processed' }],
  });
});

it('keeps the search when the selection is closed', async () => {
  await selectSearchResults();

  await pressButton('Close');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('rent');
});
