import { screen } from '@testing-library/react-native';

import { ACCOUNT_ID } from '../../../../test/factories/accounts';
import {
  buildInvoice,
  buildInvoiceDetail,
  buildPayment,
} from '../../../../test/factories/payments';
import {
  buildMatchTotals,
  buildTotal,
} from '../../../../test/factories/repeats';
import { fillFields, pressButton } from '../../../../test/formActions';
import { createMockServer } from '../../../../test/mockServer';
import { renderApp } from '../../../../test/renderApp';
import { renderInvoiceDetail } from '../../../../test/renderInvoiceDetail';
import type { InvoiceTotal } from '../../../api/invoiceTotals';
import type { Schemas } from '../../../api/types';

const PAID_INVOICES = ['2027-01-04', '2026-12-18', '2026-12-02'].map(
  statusDate => buildInvoice({ id: statusDate, status: 'paid', statusDate }),
);

function buildPaidYear(year: number, monthIndex: number, total: InvoiceTotal) {
  const months = Array.from({ length: 12 }, (_, index) =>
    index === monthIndex ? total : buildTotal(),
  );
  return { year, total, months };
}

function createTotalsServer() {
  const server = createMockServer();
  server.respond('get', '/invoices/totals', {
    scheduled: buildTotal(4, { CHF: '927.35', EUR: '354.00' }),
    paidYears: [
      buildPaidYear(2027, 0, buildTotal(1, { CHF: '495.85' })),
      buildPaidYear(2026, 11, buildTotal(2, { CHF: '472.60', EUR: '20.00' })),
    ],
  });
  server.respond('get', '/invoices', ({ query }) => ({
    items: PAID_INVOICES.filter(
      ({ status, id }) =>
        status === query.status && id.startsWith(`${query.year ?? ''}`),
    ),
    nextCursor: null,
  }));
  return server;
}

async function openSegment(name: string, server = createTotalsServer()) {
  const { user } = await renderApp({
    server,
    route: ['Tabs', { screen: 'Invoices' }],
  });
  await user.press(await screen.findByRole('tab', { name }));
}

async function searchWithTotals(totals: Partial<Schemas['MatchTotals']>) {
  const server = createMockServer();
  server.respond('post', '/search', { items: [], nextCursor: null });
  server.respond('post', '/search/invoice-totals', buildMatchTotals(totals));
  server.respond('get', '/recent-searches', { items: [] });
  server.respond('get', '/tax-returns', { currentYear: 2026, items: [] });
  server.respond('get', '/senders', { items: [] });
  await renderApp({ server, route: ['Tabs', { screen: 'Archive' }] });
  await fillFields({ 'Search all documents': 'rent' });
  return server;
}

describe('the segments', () => {
  it('show the scheduled total of each currency', async () => {
    await openSegment('Scheduled');

    expect(await screen.findByText('CHF 927.35')).toBeOnTheScreen();
    expect(screen.getByText('EUR 354.00')).toBeOnTheScreen();
  });

  it('start with the invoices of the latest paid year', async () => {
    await openSegment('Paid');

    expect(await screen.findByText('04.01.2027')).toBeOnTheScreen();
    expect(screen.queryByText('18.12.2026')).toBeNull();
  });

  it('show one heading and total for a month of the previous year', async () => {
    await openSegment('Paid');

    await pressButton('Previous year');

    expect(
      await screen.findAllByRole('heading', { name: 'December 2026' }),
    ).toHaveLength(1);
    expect(screen.getByText('CHF 472.60 + EUR 20.00')).toBeOnTheScreen();
  });

  it('list all paid invoices when the totals fail to load', async () => {
    const server = createTotalsServer();
    server.timeOut('get', '/invoices/totals');

    await openSegment('Paid', server);

    expect(await screen.findByText('18.12.2026')).toBeOnTheScreen();
  });
});

describe('a search', () => {
  it('names the slips that its totals omit', async () => {
    await searchWithTotals({ uncountedSlipCount: 2 });

    expect(
      await screen.findByText(/^2 unpaid slips are not added up/),
    ).toBeOnTheScreen();
  });

  it('sums its receipts', async () => {
    await searchWithTotals({ receipts: buildTotal(2, { CHF: '50.10' }) });

    expect(await screen.findByText('2 receipts · CHF 50.10')).toBeOnTheScreen();
  });

  it('exports invoices without a document when no document matches', async () => {
    const server = await searchWithTotals({
      paid: buildTotal(1),
      documentlessCount: 1,
    });
    server.respond('post', '/recent-searches');
    server.respond('post', '/exports', {
      documentCount: 0,
      sizeBytes: 0,
      unreadableTitles: [],
      downloadPath: '/exports/token',
      fileName: 'Couvert.zip',
    });

    await pressButton('Export');

    expect(await screen.findByText('0 documents')).toBeOnTheScreen();
  });

  it('shows what was paid in each year', async () => {
    await searchWithTotals({
      paid: buildTotal(3, { CHF: '1440.05' }),
      paidYears: [
        { year: 2027, total: buildTotal(1, { CHF: '495.85' }) },
        { year: 2026, total: buildTotal(2, { CHF: '944.20' }) },
      ],
    });

    expect(
      await screen.findByText('Paid in 2026: CHF 944.20'),
    ).toBeOnTheScreen();
  });

  it('updates its total when an invoice changes', async () => {
    const server = await searchWithTotals({
      unpaid: buildTotal(1, { CHF: '80.00' }),
    });
    await screen.findByText('1 invoice · CHF 80.00 unpaid');
    server.respond(
      'post',
      '/search/invoice-totals',
      buildMatchTotals({ paid: buildTotal(1, { CHF: '80.00' }) }),
    );

    await server.emitAccountEvent({
      type: 'invoice_changed',
      accountId: ACCOUNT_ID,
    });

    expect(
      await screen.findByText('1 invoice · CHF 80.00 paid'),
    ).toBeOnTheScreen();
  });

  it('leads to the matching invoices without a document', async () => {
    const server = await searchWithTotals({
      paid: buildTotal(1),
      documentlessCount: 1,
    });
    server.respond('post', '/search/documentless-invoices', {
      items: [buildInvoice({ creditorName: 'Annina Derungs' })],
      nextCursor: null,
    });

    await pressButton('Includes 1 without a document');

    expect(await screen.findByText('Annina Derungs')).toBeOnTheScreen();
  });
});

it('shows the bank’s date in the timeline when its report came later', async () => {
  const payment = buildPayment({
    status: 'executed',
    settledAt: '2027-01-02T08:00:00Z',
  });

  await renderInvoiceDetail({
    detail: buildInvoiceDetail(
      { status: 'paid', statusDate: '2026-12-31', canEdit: false },
      { payment },
    ),
  });

  expect(screen.getByText('31.12.2026')).toBeOnTheScreen();
});
