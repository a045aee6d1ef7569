import { screen } from '@testing-library/react-native';

import {
  buildInvoice,
  buildInvoiceDetail,
} from '../../../test/factories/payments';
import { pressButton } from '../../../test/formActions';
import { createMockServer } from '../../../test/mockServer';
import { renderComponent } from '../../../test/renderComponent';
import { DocumentInvoices } from './DocumentInvoices';

const LIST_PATH = '/documents/{document_id}/invoices';

it('restores a dismissed slip', async () => {
  const total = buildInvoice();
  const instalment = buildInvoice({ id: 'invoice-2', amount: '40.00' });
  const server = createMockServer();
  server.respond('get', LIST_PATH, {
    items: [total],
    dismissedItems: [{ ...instalment, canRestore: true }],
  });
  server.respond('post', '/invoices/{invoice_id}/restore', () => {
    server.respond('get', LIST_PATH, {
      items: [total, instalment],
      dismissedItems: [],
    });
    return buildInvoiceDetail(instalment);
  });
  await renderComponent(<DocumentInvoices documentId="document-1" />, {
    server,
  });

  await pressButton('Restore');

  expect(await screen.findByText('2 payment slips')).toBeOnTheScreen();
  expect(screen.queryByText('Removed slips')).not.toBeOnTheScreen();
});
