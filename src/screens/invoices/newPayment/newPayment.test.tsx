import { screen } from '@testing-library/react-native';

import { buildPartner } from '../../../../test/factories/documents';
import {
  buildEarlierInvoice,
  buildInvoiceDetail,
  buildInvoiceWarning,
  buildWarningChange,
} from '../../../../test/factories/payments';
import { fillFields, pressButton } from '../../../../test/formActions';
import { createMockServer } from '../../../../test/mockServer';
import { renderApp } from '../../../../test/renderApp';
import { renderInvoiceDetail } from '../../../../test/renderInvoiceDetail';

const IBAN = 'CH9300762011623852957';
const RENT = {
  creditorName: 'Immobiliare Ceresiana SA',
  creditorTown: 'Lugano',
  iban: IBAN,
  amount: '1670.00',
};
const MANUAL = { isManual: true, documentId: null, document: null };

function createPaymentServer() {
  const server = createMockServer();
  const detail = buildInvoiceDetail({ ...RENT, ...MANUAL });
  server.respond('get', '/invoices/recently-paid', {
    items: [
      { ...RENT, id: 'invoice-0', currency: 'CHF', statusDate: '2027-01-04' },
    ],
  });
  server.respond('get', '/partners', {
    items: [buildPartner({ name: 'Annina Derungs', iban: null })],
  });
  server.respond('get', '/invoices/template', ({ query }) => ({
    values: query.sourceInvoiceId ? RENT : {},
  }));
  server.respond('post', '/invoices', detail);
  server.respond('get', '/invoices/{invoice_id}', detail);
  server.respondByDefault('/business-day', {
    isBusinessDay: true,
    earlierBusinessDay: null,
  });
  return server;
}

function renderPicker() {
  return renderApp({ server: createPaymentServer(), route: ['NewPayment'] });
}

describe('New payment', () => {
  it('creates the invoice from a recent payment and replaces the form with it', async () => {
    const { server } = await renderPicker();
    await pressButton('Immobiliare Ceresiana SA, CHF 1’670.00 · 04.01.2027');

    await pressButton('Continue');

    await screen.findByRole('button', { name: 'Pay CHF 1’670.00' });
    expect(
      screen.queryByText('New payment', { includeHiddenElements: true }),
    ).toBeNull();
    expect(server.getRequests('post', '/invoices')[0].body).toMatchObject({
      ...RENT,
      sourceInvoiceId: 'invoice-0',
      templateIban: IBAN,
    });
  });

  it('finds a recent creditor by its IBAN', async () => {
    await renderPicker();

    await fillFields({ 'Search a name or type an IBAN': 'CH93 0076' });

    expect(screen.getByText('Immobiliare Ceresiana SA')).toBeOnTheScreen();
    expect(screen.queryByText('Annina Derungs')).toBeNull();
  });

  it('carries a typed IBAN into the form', async () => {
    await renderPicker();
    await fillFields({
      'Search a name or type an IBAN': 'ch5604835012345678009',
    });

    await pressButton(/^Pay to a new IBAN/);

    expect(await screen.findByLabelText('IBAN / QR-IBAN')).toHaveDisplayValue(
      'CH56 0483 5012 3456 7800 9',
    );
  });

  it('sends nothing while a required field is empty', async () => {
    const { server } = await renderPicker();
    await pressButton(/^Pay to a new IBAN/);

    await pressButton('Continue');

    expect(await screen.findAllByText('Fill in this field')).toHaveLength(4);
    expect(server.getRequests('post', '/invoices')).toEqual([]);
  });

  it('repeats the client id after a lost response', async () => {
    const { server } = await renderPicker();
    server.timeOut('post', '/invoices');
    await pressButton(/^Immobiliare/);
    await pressButton('Continue');
    await screen.findByText(/too long/);

    await pressButton('Continue');

    const [first, second] = server.getRequests('post', '/invoices');
    expect(second.body).toEqual(first.body);
  });

  it.each([
    [['pay_invoices' as const], 1],
    [[], 0],
  ])(
    'is in the Add sheet with the permissions %j %i times',
    async (permissions, expectedCount) => {
      await renderApp({
        account: { permissions: ['change_content', ...permissions] },
      });

      await pressButton('Add');

      await screen.findByRole('button', { name: /^Scan,/ });
      expect(
        screen.queryAllByRole('button', { name: /^New payment/ }),
      ).toHaveLength(expectedCount);
    },
  );
});

describe('an invoice without a document', () => {
  it('opens from "Pay again" with the paid invoice’s values', async () => {
    await renderInvoiceDetail({
      server: createPaymentServer(),
      detail: buildInvoiceDetail(
        { status: 'paid', canEdit: false },
        { canPayAgain: true },
      ),
    });

    await pressButton('Pay again');

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue(
      '1’670.00',
    );
  });

  it('can be removed, with Undo', async () => {
    const { server } = await renderInvoiceDetail({
      detail: buildInvoiceDetail(MANUAL),
    });
    server.respond('post', '/invoices/{invoice_id}/dismiss');
    await pressButton('More actions');

    await pressButton('Remove invoice');

    expect(
      await screen.findByRole('button', { name: 'Undo' }),
    ).toBeOnTheScreen();
  });

  it('names once the member who entered its values', async () => {
    const changes = [
      buildWarningChange({
        field: 'iban',
        previousValue: null,
        newValue: IBAN,
      }),
      buildWarningChange({ previousValue: null }),
    ];
    const warnings = [buildInvoiceWarning('changed_details', { changes })];

    await renderInvoiceDetail({
      detail: buildInvoiceDetail(MANUAL, { warnings }),
    });

    expect(screen.getAllByText('Entered by Nadia Caflisch')).toHaveLength(1);
  });

  it('names the period as the cause of a repeat’s duplicate', async () => {
    const earlierInvoice = buildEarlierInvoice({ repeatInterval: 'monthly' });
    const warnings = [
      buildInvoiceWarning('possible_duplicate', { earlierInvoice }),
    ];

    await renderInvoiceDetail({
      detail: buildInvoiceDetail(MANUAL, { warnings }),
    });

    expect(screen.getByText(/covers the same period/)).toBeOnTheScreen();
  });
});
