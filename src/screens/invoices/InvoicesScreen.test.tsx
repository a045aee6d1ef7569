import { screen } from '@testing-library/react-native';

import { ACCOUNT_ID } from '../../../test/factories/accounts';
import {
  buildInvoice,
  buildInvoiceSummary,
} from '../../../test/factories/payments';
import { pressButton } from '../../../test/formActions';
import { createMockServer } from '../../../test/mockServer';
import { renderComponent } from '../../../test/renderComponent';
import type { Invoice, InvoiceSummary } from '../../api/invoices';
import { addCalendarDays, getToday } from '../../utils/dates';
import { InvoicesScreen } from './InvoicesScreen';

function createInvoiceServer(
  invoices: Invoice[],
  summary: Partial<InvoiceSummary> = {},
) {
  const server = createMockServer();
  server.respond('get', '/invoices/summary', buildInvoiceSummary(summary));
  server.respond('get', '/invoices/totals', {
    scheduled: { invoiceCount: 0, sums: [] },
    paidYears: [],
  });
  server.respond('get', '/invoices', ({ query }) => ({
    items: invoices.filter(invoice => invoice.status === query.status),
    nextCursor: null,
  }));
  return server;
}

function renderInvoices(
  invoices: Invoice[],
  summary?: Partial<InvoiceSummary>,
) {
  return renderComponent(<InvoicesScreen />, {
    server: createInvoiceServer(invoices, summary),
  });
}

it('shows the creditor, amount and due date of an invoice', async () => {
  await renderInvoices([buildInvoice({ amount: '1234.50' })]);

  expect(
    await screen.findByRole('button', {
      name: 'Aarlicht Energie AG, CHF 1’234.50, Due 15.01.2099',
    }),
  ).toBeOnTheScreen();
});

it.each<[string, Partial<Invoice>]>([
  ['Overdue', { isOverdue: true, needsCheck: true }],
  ['Check details', { needsCheck: true }],
  ['Today', { dueDate: getToday() }],
  ['In 3 days', { dueDate: addCalendarDays(getToday(), 3) }],
  ['No due date', { dueDate: null }],
  ['No amount', { amount: null }],
  ['Possible copy', { unpaidCopyId: 'invoice-2', isOverdue: true }],
  ['Slip 2 of 3 · Electricity', { slipNumber: 2, slipCount: 3 }],
])('labels a row with "%s"', async (expectedText, overrides) => {
  await renderInvoices([buildInvoice(overrides)]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the EUR total apart from the CHF total', async () => {
  await renderInvoices([], {
    openCount: 2,
    openChf: '2700.05',
    openEur: '354.00',
  });

  expect(await screen.findByText('CHF 2’700.05')).toBeOnTheScreen();
  expect(screen.getByText('EUR 354.00')).toBeOnTheScreen();
});

it('names the slips that the open total omits', async () => {
  await renderInvoices([], { openCount: 3, uncountedSlipCount: 2 });

  expect(
    await screen.findByText(/^2 unpaid slips are not added up/),
  ).toBeOnTheScreen();
});

it('describes the chart to a screen reader', async () => {
  await renderInvoices([], {
    openCount: 2,
    openChf: '266.40',
    periodTotals: [
      { period: 'overdue', amountChf: '186.40' },
      { period: 'next_week', amountChf: '80.00' },
    ],
  });

  expect(
    await screen.findByLabelText('Overdue CHF 186.40, Next week CHF 80.00'),
  ).toBeOnTheScreen();
});

it('lists the invoices of the selected segment only', async () => {
  const failedInvoice = buildInvoice({
    id: 'invoice-2',
    status: 'failed',
    creditorName: 'Seeholm AG',
  });
  const { user } = await renderInvoices([buildInvoice(), failedInvoice], {
    failedCount: 1,
  });

  await user.press(await screen.findByRole('tab', { name: 'Failed, 1' }));

  expect(await screen.findByText('Seeholm AG')).toBeOnTheScreen();
  expect(screen.queryByText('Aarlicht Energie AG')).not.toBeOnTheScreen();
});

it.each([
  ['Open', 'No open invoices'],
  ['Scheduled', 'No scheduled payments'],
  ['Paid', 'No paid invoices yet'],
  ['Failed', 'No failed payments'],
])(
  'has an empty message for the segment %s',
  async (segment, expectedTitle) => {
    const { user } = await renderInvoices([]);

    await user.press(await screen.findByRole('tab', { name: segment }));

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);

it('loads the list with "Try again" after a timeout', async () => {
  const server = createInvoiceServer([]);
  server.timeOut('get', '/invoices');
  await renderComponent(<InvoicesScreen />, { server });
  await screen.findByText('This is taking too long');
  server.respond('get', '/invoices', {
    items: [buildInvoice()],
    nextCursor: null,
  });

  await pressButton('Try again');

  expect(await screen.findByText('Aarlicht Energie AG')).toBeOnTheScreen();
});

it('claims no saved version of a segment that was never loaded', async () => {
  const { server, user } = await renderInvoices([buildInvoice()]);
  await screen.findByText('Aarlicht Energie AG');
  server.timeOut('get', '/invoices');
  server.timeOut('get', '/invoices/summary');
  await server.emitAccountEvent({
    type: 'invoice_changed',
    accountId: ACCOUNT_ID,
  });
  await screen.findByText(/You see the saved version/);

  await user.press(screen.getByRole('tab', { name: 'Paid' }));

  await screen.findByText('This is taking too long');
  expect(screen.queryByText(/You see the saved version/)).toBeNull();
});
