import { screen, waitFor } from '@testing-library/react-native';

import {
  DEBTOR_IBAN,
  PAYMENT_FILE,
  QR_BILL_FILE,
} from '../../../../test/factories/paymentFiles';
import {
  buildInvoiceDetail,
  buildInvoiceWarning,
} from '../../../../test/factories/payments';
import { fillFields, pressButton } from '../../../../test/formActions';
import { renderInvoiceDetail } from '../../../../test/renderInvoiceDetail';

const QR_BILL_OPTION = /^Share QR-bill/;

async function openSheet(
  detail = buildInvoiceDetail(),
  debtorIban: string | null = null,
) {
  const context = await renderInvoiceDetail({ detail, bankAccounts: [] });
  context.server.respond('get', '/payment-files/defaults', { debtorIban });
  context.server.respond('post', '/payment-files', PAYMENT_FILE);
  context.server.respond('post', '/payment-files/qr-bills', QR_BILL_FILE);
  await pressButton(/^Pay in your own e-banking/);
  return context;
}

async function exportFile(iban: string) {
  await pressButton(/^Export payment file/);
  await fillFields({ 'Your IBAN': iban });
  await pressButton('Export and share');
}

it('shares the QR-bill as a PDF', async () => {
  const { services } = await openSheet();

  await pressButton(QR_BILL_OPTION);

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/\/Couvert\.pdf$/),
      'application/pdf',
    ),
  );
});

it('confirms the version, date and warnings that were shown', async () => {
  const warnings = [buildInvoiceWarning('first_payment')];
  const { server } = await openSheet(buildInvoiceDetail({}, { warnings }));

  await exportFile('ch56 0483 5012 3456 7800 9');

  await screen.findByText('The payment file is ready');
  expect(server.getRequests('post', '/payment-files')[0].body).toEqual({
    clientId: expect.any(String),
    invoiceIds: ['invoice-1'],
    debtorIban: DEBTOR_IBAN,
    confirmations: {
      'invoice-1': {
        invoiceVersion: 1,
        executionDate: '2099-01-15',
        confirmedWarnings: ['first_payment'],
      },
    },
  });
});

it('starts with the remembered IBAN', async () => {
  await openSheet(buildInvoiceDetail(), DEBTOR_IBAN);

  await pressButton(/^Export payment file/);

  expect(
    await screen.findByDisplayValue('CH56 0483 5012 3456 7800 9'),
  ).toBeOnTheScreen();
});

it("shows the server's refusal of the IBAN on its field", async () => {
  const { server } = await openSheet();
  server.fail('post', '/payment-files', 422, 'invalid_input', {
    debtorIban: 'debtor_iban_not_swiss',
  });

  await exportFile('DE89370400440532013000');

  expect(
    await screen.findByText('Enter a Swiss or Liechtenstein IBAN'),
  ).toBeOnTheScreen();
});

it('repeats the client id after a lost response', async () => {
  const { server } = await openSheet();
  server.timeOut('post', '/payment-files');
  await exportFile(DEBTOR_IBAN);
  await screen.findByText(/taking too long to answer/);
  server.respond('post', '/payment-files', PAYMENT_FILE);

  await pressButton('Export and share');

  await screen.findByText('The payment file is ready');
  const [first, second] = server.getRequests('post', '/payment-files');
  expect(second.body).toEqual(first.body);
});

it('creates no second file after a failed download', async () => {
  const { server, services } = await openSheet();
  services.files.downloadFile.mockRejectedValueOnce(new Error('Reset'));
  await pressButton(QR_BILL_OPTION);
  await screen.findByText(/You're offline/);

  await pressButton('Share the same file again');

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  expect(server.getRequests('post', '/payment-files/qr-bills')).toHaveLength(1);
});

it('says that a foreign IBAN has no QR-bill', async () => {
  await openSheet(
    buildInvoiceDetail({}, { qrBillError: 'qr_bill_swiss_iban_only' }),
  );

  expect(
    await screen.findByRole('button', { name: /foreign IBAN has no QR-bill/ }),
  ).toBeDisabled();
});

it('offers the formats only after a duplicate warning is confirmed', async () => {
  const warnings = [buildInvoiceWarning('possible_duplicate')];
  const { user } = await openSheet(buildInvoiceDetail({}, { warnings }));
  const checkbox = await screen.findByRole('checkbox', { disabled: false });
  expect(screen.getByRole('button', { name: QR_BILL_OPTION })).toBeDisabled();

  await user.press(checkbox);

  await pressButton(QR_BILL_OPTION);
  expect(await screen.findByText('The QR-bill is ready')).toBeOnTheScreen();
});

it('opens the form for invalid details', async () => {
  await openSheet(
    buildInvoiceDetail(
      { creditorTown: null },
      { fieldErrors: { creditorTown: 'required' } },
    ),
  );

  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
});

it('leads to Mark as paid', async () => {
  await openSheet();

  await pressButton('Mark as paid');

  expect(await screen.findByLabelText('Paid on')).toBeOnTheScreen();
});
