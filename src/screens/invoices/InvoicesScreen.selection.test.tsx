import { screen, userEvent } from '@testing-library/react-native';

import { ACCOUNT_ID } from '../../../test/factories/accounts';
import {
  buildPaymentReview,
  ELECTRICITY,
  HOTEL,
  PHONE,
} from '../../../test/factories/paymentReviews';
import { buildInvoiceSummary } from '../../../test/factories/payments';
import { fillFields, pressButton } from '../../../test/formActions';
import { createMockServer } from '../../../test/mockServer';
import type { AppOptions } from '../../../test/prepareApp';
import { renderComponent } from '../../../test/renderComponent';
import { InvoicesScreen } from './InvoicesScreen';

const INVOICES = [ELECTRICITY, PHONE, HOTEL];

/** The list has loaded the first two of three open invoices. */
async function renderInvoices(options: AppOptions = {}) {
  const server = createMockServer();
  server.respond(
    'get',
    '/invoices/summary',
    buildInvoiceSummary({ openCount: 3 }),
  );
  server.respond('get', '/invoices', {
    items: [ELECTRICITY, PHONE],
    nextCursor: null,
  });
  server.respond('get', '/invoices/selection', {
    invoiceIds: INVOICES.map(({ id }) => id),
    alternativeSlipCount: 0,
  });
  server.respond('post', '/payments/review', ({ body }) => {
    const { invoiceIds } = body as { invoiceIds: string[] };
    return buildPaymentReview(
      INVOICES.filter(({ id }) => invoiceIds.includes(id)),
    );
  });
  const context = await renderComponent(<InvoicesScreen />, {
    ...options,
    server,
  });
  await screen.findByText('Fonaris Telecom AG');
  return context;
}

async function selectAll() {
  await pressButton('Select');
  await pressButton('Select all');
}

it('selects the invoices of all pages, and totals each currency', async () => {
  await renderInvoices();

  await selectAll();

  expect(
    await screen.findByText('Review 3 payments · CHF 99.95'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Plus EUR 354.00')).toBeOnTheScreen();
});

it('starts a selection with a long press', async () => {
  await renderInvoices();

  await userEvent.longPress(screen.getByRole('button', { name: /Fonaris/ }));

  expect(
    await screen.findByText('Review 1 payment · CHF 19.95'),
  ).toBeOnTheScreen();
});

it('counts only what can be paid now', async () => {
  const { server } = await renderInvoices();
  server.respond(
    'post',
    '/payments/review',
    buildPaymentReview([ELECTRICITY, HOTEL], {
      excluded: [{ invoice: PHONE, reason: 'needs_check' }],
    }),
  );

  await selectAll();

  expect(
    await screen.findByText('Review 2 payments · CHF 80.00'),
  ).toBeOnTheScreen();
  expect(screen.getByText('1 needs a check first')).toBeOnTheScreen();
});

it('reports the excluded alternative slips', async () => {
  const { server } = await renderInvoices();
  server.respond('get', '/invoices/selection', {
    invoiceIds: [ELECTRICITY.id],
    alternativeSlipCount: 2,
  });

  await selectAll();

  expect(await screen.findByText(/2 slips were left out/)).toBeOnTheScreen();
});

it('keeps a slip that the user has selected before "Select all"', async () => {
  const { server } = await renderInvoices();
  server.respond('get', '/invoices/selection', {
    invoiceIds: [HOTEL.id],
    alternativeSlipCount: 2,
  });
  await userEvent.longPress(screen.getByRole('button', { name: /Fonaris/ }));

  await pressButton('Select all');

  expect(await screen.findByText('2 of 3 selected')).toBeOnTheScreen();
});

it('marks the selection as paid, without what a colleague has paid since', async () => {
  const { server } = await renderInvoices();
  server.respond('post', '/invoices/mark-paid', undefined);
  await selectAll();
  server.respond(
    'post',
    '/payments/review',
    buildPaymentReview([PHONE, HOTEL], {
      unavailableInvoiceIds: [ELECTRICITY.id],
    }),
  );
  await server.emitAccountEvent({
    type: 'invoice_changed',
    accountId: ACCOUNT_ID,
  });
  await screen.findByText('2 of 3 selected');

  await pressButton('Mark as paid');
  await fillFields({ 'Paid on': '18.12.2025' });
  await pressButton('Save');

  await screen.findByText('2 invoices marked as paid');
  expect(server.getRequests('post', '/invoices/mark-paid')[0].body).toEqual({
    invoiceIds: ['invoice-2', 'invoice-3'],
    paidDate: '2025-12-18',
  });
});

it('offers no selection to a member who may not pay', async () => {
  await renderInvoices({ account: { permissions: [] } });

  expect(screen.queryByRole('button', { name: 'Select' })).toBeNull();
});
