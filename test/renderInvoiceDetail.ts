import { screen, waitFor } from '@testing-library/react-native';

import type { BankAccount } from '../src/api/bankAccounts';
import type { InvoiceDetail } from '../src/api/invoices';
import { ACCOUNT_ID } from './factories/accounts';
import { buildDocument } from './factories/documents';
import { buildBankAccount, buildInvoiceDetail } from './factories/payments';
import { createMockServer } from './mockServer';
import type { AppOptions } from './prepareApp';
import { renderApp } from './renderApp';

interface InvoiceDetailOptions extends AppOptions {
  detail?: InvoiceDetail;
  bankAccounts?: BankAccount[];
}

/** Opens Invoice Detail in the whole app and waits until it has loaded. */
export async function renderInvoiceDetail({
  detail = buildInvoiceDetail(),
  bankAccounts = [buildBankAccount()],
  server = createMockServer(),
  ...options
}: InvoiceDetailOptions = {}) {
  /** Serves `nextDetail` from now on, and returns it as the response of a mutation. */
  function storeDetail(nextDetail: InvoiceDetail) {
    server.respond('get', '/invoices/{invoice_id}', nextDetail);
    return nextDetail;
  }

  async function emitChange(nextDetail: InvoiceDetail) {
    storeDetail(nextDetail);
    await server.emitAccountEvent({
      type: 'invoice_changed',
      accountId: ACCOUNT_ID,
    });
  }

  storeDetail(detail);
  server.respond('get', '/documents/{document_id}', buildDocument());
  server.respond('get', '/bank-accounts', { items: bankAccounts });
  server.respondByDefault('/business-day', {
    isBusinessDay: true,
    earlierBusinessDay: null,
  });
  const context = await renderApp({
    ...options,
    server,
    route: ['InvoiceDetail', { invoiceId: detail.invoice.id }],
  });
  await screen.findByRole('button', { name: 'More actions' });
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return { ...context, storeDetail, emitChange };
}
