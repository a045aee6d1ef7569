import { screen, waitFor } from '@testing-library/react-native';

import { createDocumentServer } from '../../../test/documentServer';
import { buildDocument } from '../../../test/factories/documents';
import { pressButton } from '../../../test/formActions';
import { renderComponent } from '../../../test/renderComponent';
import type { DocumentSummary } from '../../api/documents';
import { DeleteDocumentsSheet } from './DeleteDocumentsSheet';

const flyer = buildDocument({ id: 'flyer', title: 'Flyer' });
const rent = buildDocument({
  id: 'rent',
  title: 'Rent',
  hasScheduledPayment: true,
});

function renderSheet(documents: DocumentSummary[]) {
  const server = createDocumentServer();
  server.hold('post', '/trash');
  return renderComponent(
    <DeleteDocumentsSheet
      documents={documents}
      onClose={jest.fn()}
      onConfirmed={jest.fn()}
    />,
    { server },
  );
}

it('names the document that has a scheduled payment', async () => {
  await renderSheet([flyer, rent]);

  expect(
    await screen.findByText('Kept: a payment is scheduled'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Rent')).toBeOnTheScreen();
});

it('deletes only the other documents', async () => {
  const { server } = await renderSheet([flyer, rent]);

  await pressButton('Move to trash');

  await waitFor(() =>
    expect(server.getRequests('post', '/trash')[0]?.body).toEqual({
      documentIds: ['flyer'],
    }),
  );
});

it('offers no deletion when the member may delete none of the documents', async () => {
  await renderSheet([buildDocument({ mayDelete: false })]);

  await screen.findByText('Kept: your rights do not allow deletion');

  expect(screen.queryByRole('button', { name: 'Move to trash' })).toBeNull();
});
